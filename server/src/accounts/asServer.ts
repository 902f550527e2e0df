import { callFunction } from '../platform/database/functions';
import type { PublicContext } from '../platform/http/handler';
import { serverKey } from '../platform/secrets';

/** Calls one of the sign-in functions, which take the server's key first. */
export function callAsServer<Result = void>(
  { db, settings }: Pick<PublicContext, 'db' | 'settings'>,
  name: string,
  ...args: unknown[]
): Promise<Result> {
  return callFunction<Result>(db, name, serverKey(settings), ...args);
}
