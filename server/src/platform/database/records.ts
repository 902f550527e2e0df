import type { Page } from '@aulario/contract';
import {
  sql,
  type SelectQueryBuilder,
  type SqlBool,
  type Updateable,
} from 'kysely';
import { Refusal } from '../refusal';
import type { Database } from './connections';
import type { DB } from './tables';

/** Applies a PATCH body to one record. An empty body changes nothing. */
export async function patchRecord<Table extends keyof DB>(
  db: Database,
  table: Table,
  id: string,
  changes: Updateable<DB[Table]>,
): Promise<void> {
  const assignments = Object.entries(changes)
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  if (assignments.length === 0) {
    return;
  }
  const { numAffectedRows } =
    await sql`update ${sql.table(table)} set ${sql.join(assignments)} where id = ${id}`.execute(
      db,
    );
  // Row-level security skips a row in silence, which must not pass for success.
  if (!numAffectedRows) {
    throw new Refusal({ code: 'not_found' });
  }
}

/**
 * Selects from a view that gives a shape of the contract. PostgreSQL reports
 * every column of a view as nullable, so the contract's type stands in.
 */
export function selectView<Row>(
  db: Database,
  view: string,
): SelectQueryBuilder<{ record: Row }, 'record', Row> {
  return db
    .selectFrom(sql.table(view).as('record'))
    .selectAll() as unknown as SelectQueryBuilder<
    { record: Row },
    'record',
    Row
  >;
}

/** One record of such a view, or a 404 when the caller cannot see it. */
export function readRecord<Row>(
  db: Database,
  view: string,
  id: string,
): Promise<Row> {
  return selectView<Row>(db, view)
    .where(sql<SqlBool>`id = ${id}`)
    .executeTakeFirstOrThrow() as Promise<Row>;
}

/** The records of such a view for a page of ids that a search found, in its order. */
export async function readFound<Row>(
  db: Database,
  view: string,
  found: Page<{ id: string }>,
): Promise<Page<Row>> {
  const ids = found.items.map(({ id }) => id);
  const items = await selectView<Row>(db, view)
    .where(sql<SqlBool>`id = any(${ids})`)
    .orderBy(sql`array_position(${ids}, id)`)
    .execute();
  return { ...found, items: items as Row[] };
}
