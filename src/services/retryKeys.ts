import {
  routeAddress,
  type AnyRouteInput,
  type Route,
} from '@aulario/contract';
import { refusalIn } from './apiError';

type KeyedWrite = (
  route: Route,
  input: AnyRouteInput,
  send: (key: string) => Promise<unknown>,
) => Promise<unknown>;

/**
 * Gives a write its Idempotency-Key. While a write's outcome is unknown, the
 * same write gets the same key, so the server applies it once. Another write to
 * that address starts afresh: on, off, on is three changes.
 */
export function createRetryKeys(): KeyedWrite {
  const unsettled = new Map<string, { content: string; key: string }>();

  return async (route, input, send) => {
    const address = routeAddress(route, input);
    const content = JSON.stringify([route.method, input.body]);
    const earlier = unsettled.get(address);
    // A key only has to differ from this user's others; it guards nothing.
    const key =
      earlier?.content === content
        ? earlier.key
        : `${Date.now()}-${Math.random().toString(36).slice(2)}`;
    unsettled.set(address, { content, key });
    try {
      const reply = await send(key);
      unsettled.delete(address);
      return reply;
    } catch (error) {
      if (refusalIn(error)) {
        unsettled.delete(address);
      }
      throw error;
    }
  };
}
