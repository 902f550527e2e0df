import { SIGN_IN_CODE_MINUTES, type InBothLanguages } from '@aulario/contract';
import { randomInt } from 'node:crypto';
import type { PublicContext } from '../platform/http/handler';
import type { Mail } from '../platform/mail';
import { Refusal } from '../platform/refusal';
import { keyedHash } from '../platform/secrets';
import { callAsServer } from './asServer';
import { countAttempt } from './attempts';

const TRIES = 5;

// The subject leaves the code out, since mail servers log subjects.
const CODE_MAIL: InBothLanguages<(code: string) => Omit<Mail, 'to'>> = {
  en: code => ({
    subject: 'Your Aulario sign-in code',
    text: `Your code is ${code}\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  }),
  es: code => ({
    subject: 'Tu código para entrar a Aulario',
    text: `Tu código es ${code}\n\nSirve una sola vez, durante ${SIGN_IN_CODE_MINUTES} minutos. Si no lo pediste, ignora este mensaje.`,
  }),
};

// Keyed, because a million plain hashes are quick to try.
function hashCode(
  { settings }: PublicContext,
  email: string,
  code: string,
): Buffer {
  return keyedHash(settings, 'sign-in code', `${email} ${code}`);
}

/** Sends the code now: the job queue would have to store it in clear. */
export async function sendCode(
  context: PublicContext,
  email: string,
): Promise<void> {
  await countAttempt(context, 'code', email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await callAsServer(
    context,
    'store_code',
    email,
    hashCode(context, email, code),
    TRIES,
    SIGN_IN_CODE_MINUTES,
  );
  await context.mailer
    .send({ to: email, ...CODE_MAIL[context.language](code) })
    .catch((error: Error) => {
      context.reply.log.error(error);
      throw new Refusal({ code: 'mail_unavailable' });
    });
}

export async function redeemCode(
  context: PublicContext,
  email: string,
  code: string,
): Promise<void> {
  const isRight = await callAsServer<boolean | null>(
    context,
    'redeem_code',
    email,
    hashCode(context, email, code),
  );
  if (!isRight) {
    throw new Refusal({ code: 'wrong_code' });
  }
}
