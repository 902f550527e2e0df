import type { Database } from '../platform/database/connections';

/** Until commit, it keeps its state and its version. Someone else's is not found. */
export async function lockOwnRequest(db: Database, id: string): Promise<void> {
  await db
    .selectFrom('requests')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
