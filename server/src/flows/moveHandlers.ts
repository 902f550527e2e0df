import { perMove, type Flow, type PerMove } from '@aulario/contract';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';

type MoveHandler<Row> = (request: {
  db: Database;
  params: { id: string };
  body: { comment?: string | null };
}) => Promise<Row>;

/** The handlers of `moveRoutes(flow)`. `read` gives a record, or a 404 if the caller cannot see it. */
export function moveHandlers<Subject extends string, Move extends string, Row>(
  flow: Flow<Subject, string, Move>,
  read: (db: Database, id: string) => Promise<Row>,
): PerMove<Subject, Move, MoveHandler<Row>> {
  return perMove<Subject, Move, MoveHandler<Row>>(
    flow,
    move =>
      async ({ db, params: { id }, body: { comment = null } }) => {
        await read(db, id);
        await callFunction(db, 'make_move', flow.subject, id, move, comment);
        return read(db, id);
      },
  );
}
