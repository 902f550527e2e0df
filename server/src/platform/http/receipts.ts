import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import { keyedHash, sha256 } from '../secrets';
import type { ReceivedFile } from './files';
import type { CallerContext } from './handler';

const MAX_KEY_LENGTH = 100;

/**
 * Applies a write once, however often it is sent with the same Idempotency-Key.
 * The receipt commits with the write, and a repeat that is in flight waits on it.
 */
export async function applyOnce(
  request: FastifyRequest,
  { db, caller, settings, file }: CallerContext & { file?: ReceivedFile },
  write: () => Promise<unknown>,
): Promise<unknown> {
  const retryKey = request.headers['idempotency-key'];
  if (typeof retryKey !== 'string') {
    return write();
  }
  if (retryKey.length > MAX_KEY_LENGTH) {
    throw new Refusal({
      code: 'too_long',
      limit: MAX_KEY_LENGTH,
      field: 'Idempotency-Key',
    });
  }

  const receipt = { userId: caller.id, retryKey };
  const requestHash = keyedHash(
    settings,
    'receipt',
    JSON.stringify([
      request.method,
      request.url,
      request.body,
      file && sha256(file.content),
    ]),
  );
  const isFirst = await db
    .insertInto('writeReceipts')
    .values({ ...receipt, requestHash })
    .onConflict(conflict => conflict.doNothing())
    .returning('retryKey')
    .executeTakeFirst();

  if (!isFirst) {
    const earlier = await db
      .selectFrom('writeReceipts')
      .select('response')
      .where(({ and }) => and({ ...receipt, requestHash }))
      .executeTakeFirstOrThrow(() => new Refusal({ code: 'retry_key_reused' }));
    return earlier.response;
  }

  const response = await write();
  if (response instanceof Refusal) {
    await db
      .deleteFrom('writeReceipts')
      .where(({ and }) => and(receipt))
      .execute();
  } else {
    await db
      .updateTable('writeReceipts')
      .set({ response: JSON.stringify(response ?? null) })
      .where(({ and }) => and(receipt))
      .execute();
  }
  return response;
}
