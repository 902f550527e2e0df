import type { Route } from '@aulario/contract';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../refusal';

const asJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value));

/**
 * Refuses a write that would seem to succeed although a field that was sent had no effect.
 * A field that the route does not take passes if the reply agrees with it.
 */
export function refuseIgnoredFields(
  route: Route,
  { sent, taken, reply }: { sent: unknown; taken: unknown; reply: unknown },
): void {
  // An upload's fields are all text, so they cannot be compared with the reply's.
  if (
    !route.body ||
    route.upload ||
    route.readOnly ||
    reply instanceof Refusal
  ) {
    return;
  }
  const record: Record<string, unknown> = Object(reply);
  const ignored = Object.entries(sent ?? {}).find(([field, value]) => {
    if (Object.hasOwn(Object(taken), field)) {
      return false;
    }
    // Every field of a PATCH is optional, so nothing else would catch a misspelt one.
    return Object.hasOwn(record, field)
      ? !isDeepStrictEqual(value, asJson(record[field] ?? null))
      : route.method === 'PATCH';
  });
  if (ignored) {
    throw new Refusal({ code: 'not_writable', field: ignored[0] });
  }
}
