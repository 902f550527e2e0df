import type { Tokens } from '@aulario/contract';
import { randomBytes } from 'node:crypto';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';
import type { PublicContext } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import { sha256 } from '../platform/secrets';
import { callAsServer } from './asServer';

function newTokens(): { tokens: Tokens; hashes: Buffer[] } {
  const accessToken = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  return {
    tokens: { accessToken, refreshToken },
    hashes: [sha256(accessToken), sha256(refreshToken)],
  };
}

export async function openSession(
  context: Pick<PublicContext, 'db' | 'settings'>,
  userId: string,
  deviceName?: string,
): Promise<Tokens> {
  const { tokens, hashes } = newTokens();
  await callAsServer(
    context,
    'open_session',
    userId,
    deviceName ?? null,
    ...hashes,
  );
  return tokens;
}

export async function refreshSession(
  db: Database,
  refreshToken: string,
): Promise<Tokens> {
  const { tokens, hashes } = newTokens();
  if (
    !(await callFunction<boolean>(
      db,
      'refresh_session',
      sha256(refreshToken),
      ...hashes,
    ))
  ) {
    throw new Refusal({ code: 'unauthenticated' });
  }
  return tokens;
}
