import { sql, type InsertObject, type Updateable } from 'kysely';
import type { Database } from '../database/connections';
import { patchRecord, readRecord } from '../database/records';
import type { DB } from '../database/tables';
import { Refusal } from '../refusal';

interface ById {
  db: Database;
  params: { id: string };
}

interface RecordHandlers<Table extends keyof DB, Row> {
  get: (request: ById) => Promise<Row>;
  create: (request: {
    db: Database;
    body: InsertObject<DB, Table>;
  }) => Promise<Row>;
  update: (request: ById & { body: Updateable<DB[Table]> }) => Promise<Row>;
  remove: (request: ById) => Promise<void>;
}

/** Handlers for a record whose body is its table's columns and whose rules are all in SQL. */
export function recordHandlers<Table extends keyof DB, Row>(
  table: Table,
  view: string = table,
): RecordHandlers<Table, Row> {
  return {
    get: ({ db, params }) => readRecord(db, view, params.id),

    create: async ({ db, body }) => {
      const { id } = await db
        .insertInto(table)
        .values(body)
        .returning(sql<string>`id`.as('id'))
        .$castTo<{ id: string }>()
        .executeTakeFirstOrThrow();
      return readRecord(db, view, id);
    },

    update: async ({ db, params, body }) => {
      await patchRecord(db, table, params.id, body);
      return readRecord(db, view, params.id);
    },

    remove: async ({ db, params }) => {
      const { numAffectedRows } =
        await sql`delete from ${sql.table(table)} where id = ${params.id}`.execute(
          db,
        );
      if (!numAffectedRows) {
        throw new Refusal({ code: 'not_found' });
      }
    },
  };
}
