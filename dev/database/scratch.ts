import { randomBytes } from 'node:crypto';
import {
  readSettings,
  type Settings,
} from '../../server/src/platform/settings';
import { administer, databaseUrl, postgresUrl } from './postgres';

/** An ordinary owner, as in production, and the throwaway databases named after it. */
export interface Scratch {
  name: string;
  url: string;
  secret: string;
}

function randomName(prefix: string): string {
  return `${prefix}_${randomBytes(4).toString('hex')}`;
}

export async function createScratch(purpose: string): Promise<Scratch> {
  const name = randomName(`aulario_${purpose}`);
  const secret = randomBytes(32).toString('hex');
  await administer(
    postgresUrl(),
    `create role ${name} login createdb createrole password '${secret}'`,
  );
  const url = databaseUrl(postgresUrl(), name, {
    user: name,
    password: secret,
  });
  await administer(url, `create database ${name}`);
  return { name, url, secret };
}

/** Copies the scratch database, and returns the copy's name. */
export async function copyScratch({ name, url }: Scratch): Promise<string> {
  const copy = randomName(name);
  await administer(url, `create database ${copy} template ${name}`);
  return copy;
}

export async function dropScratch({ name, url }: Scratch): Promise<void> {
  const databases = await administer<{ datname: string }>(
    url,
    'select datname from pg_database where datname ^@ $1',
    [name],
  );
  for (const { datname } of databases) {
    await administer(url, `drop database ${datname}`);
  }
  await administer(url, `drop role if exists ${name}_requests`);
  await administer(postgresUrl(), `drop role ${name}`);
}

export function scratchSettings(
  scratch: Scratch,
  overrides: Record<string, string> = {},
): Settings {
  return readSettings({
    DATABASE_URL: scratch.url,
    DATABASE_REQUEST_ROLE: `${scratch.name}_requests`,
    APP_SECRET: scratch.secret,
    SMTP_URL: 'smtp://127.0.0.1:0',
    MAIL_FROM: 'Aulario <aulario@university.example>',
    PUBLIC_URL: 'https://aulario.university.example',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...overrides,
  });
}
