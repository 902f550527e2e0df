import { SIGN_IN_CODE_MINUTES, type accountsRoutes } from '@aulario/contract';
import type { Handlers, PublicContext } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import { callAsServer } from './asServer';
import { forgetAttempts } from './attempts';
import { redeemCode, sendCode } from './codes';
import { isPasswordRight, refuseGuessable, storePassword } from './passwords';
import { openSession, refreshSession } from './sessions';

/** The user who has proved this address. A first sign-in makes an applicant. */
async function admit(context: PublicContext, email: string): Promise<string> {
  await forgetAttempts(context, email);
  const userId = await callAsServer<string | null>(
    context,
    'admit_account',
    email,
    context.language,
  );
  if (!userId) {
    throw new Refusal({ code: 'account_disabled' });
  }
  return userId;
}

export const signInHandlers = {
  requestCode: async ({ body, ...context }) => {
    await sendCode(context, body.email);
    return { expiresInSeconds: SIGN_IN_CODE_MINUTES * 60 };
  },

  signIn: async ({
    body: { email, code, password = '', deviceName },
    ...context
  }) => {
    if (code) {
      await redeemCode(context, email, code);
    } else if (!(await isPasswordRight(context, email, password))) {
      throw new Refusal({ code: 'wrong_credentials' });
    }
    return openSession(context, await admit(context, email), deviceName);
  },

  refresh: ({ body, db }) => refreshSession(db, body.refreshToken),

  resetPassword: async ({
    body: { email, code, password, deviceName },
    ...context
  }) => {
    refuseGuessable(password, email);
    await redeemCode(context, email, code);
    const userId = await admit(context, email);
    await storePassword(context, { userId, password, endOtherSessions: true });
    return openSession(context, userId, deviceName);
  },
} satisfies Partial<Handlers<typeof accountsRoutes>>;
