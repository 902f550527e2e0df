import type { PublicContext } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import { keyedHash } from '../platform/secrets';
import { callAsServer } from './asServer';

interface Limit {
  name: string;
  attempts: number;
  minutes: number;
}

const ACCOUNT_LIMITS = {
  code: [
    { name: 'codes', attempts: 5, minutes: 15 },
    { name: 'codes a day', attempts: 30, minutes: 24 * 60 },
  ],
  password: [{ name: 'passwords', attempts: 10, minutes: 15 }],
} satisfies Record<string, Limit[]>;

// Wide, because a whole campus may share one network address.
const NETWORK_LIMIT: Limit = { name: 'network', attempts: 10_000, minutes: 15 };

async function count(
  context: PublicContext,
  limit: Limit,
  who: string,
): Promise<void> {
  const key = keyedHash(context.settings, limit.name, who);
  const retryAfter = await callAsServer<number>(
    context,
    'count_attempt',
    key,
    limit.attempts,
    limit.minutes,
  );
  if (retryAfter > 0) {
    throw new Refusal({ code: 'too_many_requests', retryAfter });
  }
}

/** Counts an attempt before it is made, so attempts sent together cannot outrun the limit. */
export async function countAttempt(
  context: PublicContext,
  kind: keyof typeof ACCOUNT_LIMITS,
  email: string,
): Promise<void> {
  for (const limit of ACCOUNT_LIMITS[kind]) {
    await count(context, limit, email);
  }
  await count(context, NETWORK_LIMIT, context.reply.request.ip);
}

export async function forgetAttempts(
  context: PublicContext,
  email: string,
): Promise<void> {
  const keys = Object.values(ACCOUNT_LIMITS)
    .flat()
    .map(limit => keyedHash(context.settings, limit.name, email));
  await callAsServer(context, 'forget_attempts', keys);
}
