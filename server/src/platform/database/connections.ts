import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import {
  DatabaseError,
  Pool,
  TypeOverrides,
  types,
  type PoolConfig,
  type QueryConfig,
} from 'pg';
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

// A broken connection, none to spare, or a server that is stopping or starting.
const UNREACHABLE_STATES = /^(08(?!P01)|53300|57P0)/;
const NETWORK_CODES =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// The driver's own errors have no code.
const DRIVER_MESSAGES =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether a query failed for want of a connection, so that it may work a moment later. */
export function isUnreachable(error: NodeJS.ErrnoException): boolean {
  const { code = '', message, syscall } = error;
  return error instanceof DatabaseError
    ? UNREACHABLE_STATES.test(code)
    : syscall === 'connect' ||
        NETWORK_CODES.test(code) ||
        DRIVER_MESSAGES.test(message);
}

/** `pool.query` would close the connection, with all its cached plans, at every refusal. */
export async function runStatement<Row extends object>(
  pool: Pool,
  statement: QueryConfig,
): Promise<Row[]> {
  const client = await pool.connect();
  try {
    const { rows } = await client.query<Row>(statement);
    client.release();
    return rows;
  } catch (error) {
    client.release(isUnreachable(error as Error));
    throw error;
  }
}

export function queryBuilder(pool: Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
