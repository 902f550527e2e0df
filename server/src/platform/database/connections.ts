import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { keyedHash } from '../secrets';
import type { Settings } from '../settings';
import type { DB } from './tables';

export type Database = Kysely<DB>;

// Values arrive in the form that the API sends them in.
const apiTypes = new TypeOverrides();
apiTypes.setTypeParser(types.builtins.DATE, String);
apiTypes.setTypeParser(types.builtins.TIMESTAMPTZ, text =>
  new Date(text).toISOString(),
);
apiTypes.setTypeParser(types.builtins.INT8, Number);
apiTypes.setTypeParser(types.builtins.NUMERIC, Number);

/** For migrations, commands and background jobs. No request uses it. */
export function ownerLogin(settings: Settings): PoolConfig {
  return parseIntoClientConfig(settings.DATABASE_URL);
}

export function requestLogin(
  settings: Settings,
): PoolConfig & { user: string; password: string } {
  const owner = ownerLogin(settings);
  const user =
    settings.DATABASE_REQUEST_ROLE ??
    `${owner.database ?? owner.user}_requests`;
  return {
    ...owner,
    user,
    password: keyedHash(settings, 'request role', user).toString('hex'),
  };
}

export function openPool(
  login: PoolConfig,
  onError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    ...login,
    types: apiTypes,
    connectionTimeoutMillis: 15_000,
  });
  // The pool listens only to idle clients; one in use would crash the process.
  pool.on('connect', client => client.on('error', onError));
  pool.on('error', onError);
  return pool;
}

export function queryBuilder(pool: Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
