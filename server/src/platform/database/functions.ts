import { sql } from 'kysely';
import type { Database } from './connections';

/** Calls a function of the `app` schema that returns one value. */
export async function callFunction<Result = void>(
  db: Database,
  name: string,
  ...args: unknown[]
): Promise<Result> {
  const { rows } = await sql<{
    result: Result;
  }>`select ${sql.id('app', name)}(${sql.join(args)}) as result`.execute(db);
  return rows[0]?.result as Result;
}

/** Calls a function of the `app` schema that returns rows. */
export async function rowsOfFunction<Row>(
  db: Database,
  name: string,
  ...args: unknown[]
): Promise<Row[]> {
  const { rows } =
    await sql<Row>`select * from ${sql.id('app', name)}(${sql.join(args)})`.execute(
      db,
    );
  return rows;
}
