import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { PublicContext } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import { callAsServer } from './asServer';
import { countAttempt } from './attempts';

const LOCAL_FAVOURITES = [
  'aulario',
  'contraseña',
  'contrasena',
  'universidad',
  'estudiante',
];
const commonPasswords = new Set(dictionary['passwords-common']);

export function refuseGuessable(password: string, email: string): void {
  const typed = password.toLowerCase();
  const word = typed.replace(/[\d\W]{0,5}$/, '');
  if (
    commonPasswords.has(typed) ||
    LOCAL_FAVOURITES.includes(word) ||
    email.includes(typed) ||
    /^(.{1,4})\1+$/.test(typed)
  ) {
    throw new Refusal({ code: 'common_password' });
  }
}

export async function isPasswordRight(
  context: PublicContext,
  email: string,
  password: string,
): Promise<boolean> {
  await countAttempt(context, 'password', email);
  const stored = await callAsServer<string | null>(
    context,
    'password_hash',
    email,
  );
  if (stored) {
    return verify(stored, password);
  }
  // The same work either way, so the time taken doesn't reveal who has an account.
  await hash(password);
  return false;
}

export async function storePassword(
  context: Pick<PublicContext, 'db' | 'settings'>,
  {
    userId,
    password,
    endOtherSessions,
  }: { userId: string; password: string; endOtherSessions: boolean },
): Promise<void> {
  await callAsServer(
    context,
    'store_password',
    userId,
    await hash(password),
    endOtherSessions,
  );
}
