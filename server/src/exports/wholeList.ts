import { MAX_EXPORT_ROWS, type Page, type PageQuery } from '@aulario/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/connections';
import { Refusal } from '../platform/refusal';

export function withinLimit<Row>(rows: Row[]): Row[] {
  if (rows.length > MAX_EXPORT_ROWS) {
    throw new Refusal({ code: 'export_too_long', limit: MAX_EXPORT_ROWS });
  }
  return rows;
}

/** A list's filters, asking for one page that shows whether the limit is passed. */
export function unpaged<Filters>(filters: Filters): Filters & PageQuery {
  return { ...filters, limit: MAX_EXPORT_ROWS + 1 };
}

/** Reads only `columns`, since a view may work out much for each row that no file holds. */
export async function readWhole(
  db: Database,
  view: string,
  found: Page<{ id: string }>,
  columns: RawBuilder<unknown>,
): Promise<object[]> {
  const ids = withinLimit(found.items).map(({ id }) => id);
  const { rows } = await sql<object>`
    select ${columns}
    from unnest(${ids}::uuid[]) with ordinality found (id, place)
    join ${sql.table(view)} using (id)
    order by place`.execute(db);
  return rows;
}
