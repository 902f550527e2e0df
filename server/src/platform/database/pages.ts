import type { Page, PageQuery } from '@aulario/contract';
import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';
import { Refusal } from '../refusal';
import type { Database } from './connections';
import { rowsOfFunction } from './functions';

/** The last row of the page before. Paging by position survives rows being added. */
const position = z.tuple([z.string(), z.union([z.string(), z.int()])]);
type Position = z.infer<typeof position>;

interface Identified {
  id: string | number;
}

function readCursor(cursor: string | undefined): Position | undefined {
  try {
    return cursor
      ? position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
      : undefined;
  } catch {
    throw new Refusal({ code: 'invalid_value', field: 'cursor' });
  }
}

/** Makes a page of up to `limit + 1` rows, of which the extra one only shows that more exist. */
function toPage<Item extends Identified>(
  rows: (Item & { sortKey: string })[],
  limit: number,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows
      .slice(0, limit)
      .map(({ sortKey: _sortKey, ...item }) => item as unknown as Item),
    nextCursor: last
      ? Buffer.from(JSON.stringify([last.sortKey, last.id])).toString(
          'base64url',
        )
      : null,
  };
}

/** For a list that its own rules keep short. */
export function singlePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

interface Order {
  by: Expression<unknown>;
  /** The column that breaks ties, when `id` alone is ambiguous. */
  id?: string;
  direction?: 'asc' | 'desc';
}

export async function readPage<
  Tables,
  From extends keyof Tables,
  Item extends Identified,
>(
  query: SelectQueryBuilder<Tables, From, Item>,
  { cursor, limit }: PageQuery,
  { by, id = 'id', direction = 'asc' }: Order,
): Promise<Page<Item>> {
  const after = readCursor(cursor);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = after
    ? query.where(
        sql<SqlBool>`(${by}, ${sql.ref(id)}) ${beyond} (${sql.join(after)})`,
      )
    : query;
  const rows = await rest
    .select(sql<string>`(${by})::text`.as('sortKey'))
    .orderBy(by, direction)
    .orderBy(sql.ref(id), direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows as (Item & { sortKey: string })[], limit);
}

/** Pages a function that ends in `(…, after_key, after_id, limit)` and returns a `sort_key`. */
export async function readFunctionPage<Item extends Identified>(
  db: Database,
  name: string,
  filters: unknown[],
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  const after = readCursor(cursor) ?? [null, null];
  const args = [...filters.map(filter => filter ?? null), ...after, limit + 1];
  return toPage<Item>(await rowsOfFunction(db, name, ...args), limit);
}

/** The same for a function that finds ids. `filters` names its first arguments, in their order. */
export function searchWith<Query extends z.ZodType<PageQuery>>(
  name: string,
  filters: (keyof z.output<Query>)[],
): (db: Database, query: z.output<Query>) => Promise<Page<{ id: string }>> {
  return (db, query) =>
    readFunctionPage(
      db,
      name,
      filters.map(filter => query[filter]),
      query,
    );
}

export function alphabetically(column: string): Order {
  return { by: sql`fold(${sql.ref(column)})` };
}

/** Every typed word is in one of the columns, ignoring case and accents. */
export function matching(
  search: string | undefined,
  ...columns: string[]
): Expression<SqlBool> {
  const text = sql`concat_ws(' ', ${sql.join(columns.map(column => sql.ref(column)))})`;
  return search
    ? sql`fold(${text}) like all (app.search_patterns(${search}))`
    : sql`true`;
}
