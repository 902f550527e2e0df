import { perMove, type Flow, type PerMove } from '@aulario/contract';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';
import { Refusal } from '../platform/refusal';

type MoveHandler<Row> = (request: {
  db: Database;
  params: { id: string };
  body: { comment?: string | null; since?: string };
}) => Promise<Row>;

/** The handlers of `moveRoutes(flow)`. `read` gives a record, or a 404 if the caller cannot see it. */
export function moveHandlers<Subject extends string, Move extends string, Row>(
  flow: Flow<Subject, string, Move>,
  read: (db: Database, id: string) => Promise<Row>,
): PerMove<Subject, Move, MoveHandler<Row>> {
  return perMove<Subject, Move, MoveHandler<Row>>(
    flow,
    move =>
      async ({
        db,
        params: { id },
        body: { comment = null, since = null },
      }) => {
        await read(db, id);
        await callFunction(
          db,
          'make_move',
          flow.subject,
          id,
          move,
          comment,
          since,
        );
        return read(db, id);
      },
  );
}

/** For a body that names a status: makes the caller's move that leads there, if it is another. */
export async function moveTo(
  db: Database,
  { subject, moves }: Flow,
  record: { id: string; state: string; moves: string[] },
  state: string = record.state,
  comment: string | null = null,
): Promise<void> {
  if (state === record.state) {
    return;
  }
  // A move that is not open is tried too, so that the refusal gives its own reason.
  const move = [...record.moves, ...Object.keys(moves)].find(
    name => moves[name]?.to === state,
  );
  if (!move) {
    throw new Refusal({
      code: 'move_out_of_order',
      subject,
      state: record.state,
    });
  }
  await callFunction(db, 'make_move', subject, record.id, move, comment);
}
