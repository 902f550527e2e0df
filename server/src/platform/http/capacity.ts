import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { Refusal } from '../refusal';
import { UNAVAILABLE } from './errors';

/** Refuses new requests, unread, for as long as `limit` others wait for a connection. */
export function shedExcessLoad(
  app: FastifyInstance,
  pool: Pool,
  limit: number,
): void {
  const refusal = new Refusal(UNAVAILABLE);
  app.addHook('onRequest', (_request, _reply, done) =>
    done(pool.waitingCount >= limit ? refusal : undefined),
  );
}
