import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { join } from 'node:path';
import { runner as migrateTables } from 'node-pg-migrate';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';
import { jobLogger } from '../jobs';
import type { Settings } from '../settings';
import { ownerLogin, requestLogin } from './connections';
import { installRules } from './rules';

function blameAddress(fault: string): (cause: NodeJS.ErrnoException) => never {
  return cause => {
    throw new Error(`DATABASE_URL: ${fault} (${cause.message || cause.code})`);
  };
}

async function ensureRequestRole(
  owner: Client,
  settings: Settings,
): Promise<void> {
  const { user, password } = requestLogin(settings);
  const role = escapeIdentifier(user);
  const {
    rows: [existing],
  } = await owner.query<{ privileged: boolean }>(
    `select rolbypassrls or pg_has_role(oid, current_user, 'member') as privileged
    from pg_roles where rolname = $1`,
    [user],
  );
  if (existing?.privileged) {
    throw new Error(
      `DATABASE_REQUEST_ROLE: access rules would not bind ${user}. Name a role that does not exist yet`,
    );
  }
  const statements = `
    ${existing ? 'alter' : 'create'} role ${role} login password ${escapeLiteral(password)};
    alter role ${role} set jit = off;
    alter role ${role} set max_parallel_workers_per_gather = 0;
    -- The default is for spinning disks, and has years of rows scanned where an index would do.
    alter role ${role} set random_page_cost = 1.1;
    alter role ${role} set datestyle = iso;
    alter role ${role} set statement_timeout = '20s';
    alter role ${role} set tcp_keepalives_idle = 60;
  `;
  await owner
    .query(statements)
    .catch(
      blameAddress(
        `its user cannot set up the role ${user}, which takes CREATEROLE`,
      ),
    );
}

/** Brings a database up to this release. Any number of processes may call it at once. */
export async function prepareDatabase(settings: Settings): Promise<void> {
  const owner = new Client(ownerLogin(settings));
  await owner.connect().catch(blameAddress('could not connect'));
  try {
    await owner.query(`select pg_advisory_lock(hashtext('aulario.prepare'))`);
    await migrateTables({
      dbClient: owner,
      dir: join(__dirname, '../../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    await migrateJobQueue({
      connectionString: settings.DATABASE_URL,
      logger: jobLogger(console),
    });
    await ensureRequestRole(owner, settings);
    await installRules(owner, settings);
  } finally {
    await owner.end();
  }
}
