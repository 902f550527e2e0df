import {
  MAX_PAGE_SIZE,
  type accountsRoutes,
  type Me,
  type Role,
} from '@aulario/contract';
import { sql } from 'kysely';
import { singlePage } from '../platform/database/pages';
import { patchRecord } from '../platform/database/records';
import type { CallerContext, Handlers } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import { isPasswordRight, refuseGuessable, storePassword } from './passwords';
import { signInHandlers } from './signInHandlers';

const thisSession = sql<string>`(select app.caller_session())`;

function readMe({ db, caller }: CallerContext): Promise<Me> {
  return db
    .selectFrom('users')
    .select([
      'id',
      'authId',
      'email',
      'fullName',
      'docNumber',
      'language',
      'roles',
      'mailNotices',
      'createdAt',
    ])
    .select(sql<boolean>`app.has_password()`.as('hasPassword'))
    .where('id', '=', caller.id)
    .$narrowType<{ roles: Role[] }>()
    .executeTakeFirstOrThrow();
}

export const accountsHandlers: Handlers<typeof accountsRoutes> = {
  ...signInHandlers,

  signOut: async ({ db }) => {
    await db.deleteFrom('sessions').where('id', '=', thisSession).execute();
  },

  getMe: readMe,

  updateMe: async ({ body, ...context }) => {
    await patchRecord(context.db, 'users', context.caller.id, body);
    return readMe(context);
  },

  setPassword: async ({
    body: { password, currentPassword = '' },
    ...context
  }) => {
    const { id, email, hasPassword } = await readMe(context);
    refuseGuessable(password, email);
    if (
      hasPassword &&
      !(await isPasswordRight(context, email, currentPassword))
    ) {
      // Returned, not thrown, so that the failed attempt is counted.
      return new Refusal({ code: 'wrong_current_password' });
    }
    await storePassword(context, {
      userId: id,
      password,
      endOtherSessions: hasPassword,
    });
    return readMe(context);
  },

  listDevices: async ({ db, caller }) =>
    singlePage(
      await db
        .selectFrom('sessions')
        .select(['id', 'deviceName as name', 'signedInAt', 'lastSeenAt'])
        .select(sql<boolean>`id = ${thisSession}`.as('current'))
        .where('userId', '=', caller.id)
        .orderBy('current', 'desc')
        .orderBy('lastSeenAt', 'desc')
        .limit(MAX_PAGE_SIZE)
        .execute(),
    ),

  signOutDevice: async ({ db, caller, params }) => {
    await db
      .deleteFrom('sessions')
      .where('id', '=', params.id)
      .where('userId', '=', caller.id)
      .returning('id')
      .executeTakeFirstOrThrow();
  },
};
