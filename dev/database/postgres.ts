import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client } from 'pg';

/** The PostgreSQL server on which development and tests make databases of their own. */
export function postgresUrl(): string {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return (
    process.env.DATABASE_URL ||
    `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432`
  );
}

export function databaseUrl(
  serverUrl: string,
  database: string,
  login: { user?: string; password?: string } = {},
): string {
  const url = new URL(serverUrl);
  url.pathname = `/${database}`;
  Object.entries(login).forEach(([name, value]) =>
    url.searchParams.set(name, value),
  );
  return url.href;
}

function advice(cause: NodeJS.ErrnoException): Error {
  return new Error(
    [
      `PostgreSQL did not let Aulario in: ${cause.message || cause.code}`,
      'Start PostgreSQL 15 or later, and name a user with CREATEDB and CREATEROLE in .env:',
      '  DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/postgres',
      'To make such a user: sudo -u postgres createuser --createdb --createrole --pwprompt USER',
    ].join('\n'),
  );
}

/** Runs one statement on the server itself, outside any of Aulario's databases. */
export async function administer<Row extends object>(
  serverUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(databaseUrl(serverUrl, 'postgres'));
  try {
    await client
      .connect()
      .catch((cause: Error) => Promise.reject(advice(cause)));
    const { rows } = await client
      .query<Row>(text, values)
      .catch((cause: NodeJS.ErrnoException) =>
        Promise.reject(cause.code === '42501' ? advice(cause) : cause),
      );
    return rows;
  } finally {
    await client.end();
  }
}
