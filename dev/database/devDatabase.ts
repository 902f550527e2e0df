import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { administer, databaseUrl, postgresUrl } from './postgres';

export interface DevDatabase {
  url: string;
  secret: string;
  isLoaded: boolean;
  markLoaded(): Promise<unknown>;
}

const LOADED = 'loaded';
const SECRET_FILE = 'build/dev-secret';

// Random, since the request role's password derives from it.
function devSecret(): string {
  if (!existsSync(SECRET_FILE)) {
    mkdirSync(dirname(SECRET_FILE), { recursive: true });
    writeFileSync(SECRET_FILE, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFileSync(SECRET_FILE, 'utf8');
}

/** Makes the database unless it exists. One whose loading was cut short starts again. */
export async function openDevDatabase(
  name: string,
  reset: boolean,
): Promise<DevDatabase> {
  const server = postgresUrl();
  const marked = await administer(
    server,
    `select from pg_database where datname = $1 and shobj_description(oid, 'pg_database') = $2`,
    [name, LOADED],
  );
  const isLoaded = marked.length > 0 && !reset;
  if (!isLoaded) {
    await administer(server, `drop database if exists ${name}`);
    await administer(server, `create database ${name}`);
  }
  return {
    url: databaseUrl(server, name),
    secret: devSecret(),
    isLoaded,
    markLoaded: () =>
      administer(server, `comment on database ${name} is '${LOADED}'`),
  };
}
