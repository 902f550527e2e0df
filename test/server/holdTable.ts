import { Client } from 'pg';
import { eventually } from '.';

/** Locks a table, so that requests which need it stay under way until it is released. */
export async function holdTable(world, table) {
  const client = new Client(world.settings.DATABASE_URL);
  await client.connect();
  await client.query(`begin; lock table ${table}`);
  return {
    awaitedBy: count =>
      eventually(async () => {
        const { rowCount } = await client.query(
          'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))',
        );
        expect(rowCount).toBe(count);
      }),
    release: () => client.end(),
  };
}
