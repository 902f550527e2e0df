import { callFunction } from '../platform/database/functions';
import type { PublicContext } from '../platform/http/handler';
import { serverKey } from '../platform/secrets';

/** Calls a function that takes the server's key first, as those for signing in do. */
export function callAsServer<Result = void>(
  { db, settings }: Pick<PublicContext, 'db' | 'settings'>,
  name: string,
  ...args: unknown[]
): Promise<Result> {
  return callFunction<Result>(db, name, serverKey(settings), ...args);
}
