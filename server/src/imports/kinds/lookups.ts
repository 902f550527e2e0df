import {
  fold,
  type KnownReason,
  type Program,
  type Room,
  type Term,
} from '@aulario/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../platform/database/connections';
import { Refusal } from '../../platform/refusal';

export function refuse(reason: KnownReason): never {
  throw new Refusal(reason);
}

/** Finds items by a name, ignoring case and accents. Of several with one name, the last. */
export function finder<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): (name: string) => Item | undefined {
  const exact = new Map(items.map(item => [nameOf(item), item]));
  const folded = new Map(items.map(item => [fold(nameOf(item)), item]));
  return name => exact.get(name) ?? folded.get(fold(name));
}

/** Finds nothing by a name that several items share. */
export function soleFinder<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): (name: string) => Item | undefined {
  const last = finder(items, nameOf);
  const first = finder(items.toReversed(), nameOf);
  return name => (first(name) === last(name) ? first(name) : undefined);
}

export function isAmong(
  column: string,
  values: readonly (string | undefined)[],
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${[...new Set(values)]})`;
}

/** Objects as the table `given`, whose columns are declared as in SQL. */
export function given(
  rows: readonly object[],
  columns: string,
): RawBuilder<unknown> {
  return sql`jsonb_to_recordset(${JSON.stringify(rows)}) given (${sql.raw(columns)})`;
}

export async function roomFinder(
  db: Database,
): Promise<(name: string) => Room | undefined> {
  return finder(
    await db.selectFrom('rooms').selectAll().execute(),
    room => room.name,
  );
}

export async function termFinder(
  db: Database,
): Promise<(name: string) => Pick<Term, 'id' | 'name'>> {
  const find = finder(
    await db.selectFrom('terms').select(['id', 'name']).execute(),
    term => term.name,
  );
  return name => find(name) ?? refuse({ code: 'unknown_term', field: 'term' });
}

/** By its code, or else by a name that no other program has. */
export async function programFinder(
  db: Database,
): Promise<(text: string) => Pick<Program, 'id' | 'name'>> {
  const programs = await db
    .selectFrom('programs')
    .select(['id', 'code', 'name'])
    .execute();
  const byCode = finder(programs, program => program.code);
  const byName = soleFinder(programs, program => program.name);
  return text =>
    byCode(text) ??
    byName(text) ??
    refuse({ code: 'unknown_program', field: 'program' });
}
