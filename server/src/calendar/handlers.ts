import { calendarRoutes, routeAddress } from '@aulario/contract';
import { randomUUID } from 'node:crypto';
import { callFunction } from '../platform/database/functions';
import type { Handlers } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';
import { keyedHash } from '../platform/secrets';
import type { Settings } from '../platform/settings';
import { renderFeed, type Feed } from './renderFeed';

function tokenOf(settings: Settings, userId: string, seed: string): string {
  return keyedHash(settings, 'calendar token', userId + seed).toString(
    'base64url',
  );
}

function hashOf(settings: Settings, token: string): Buffer {
  return keyedHash(settings, 'calendar token hash', token);
}

export const calendarHandlers: Handlers<typeof calendarRoutes> = {
  getAddress: async ({ db, caller, settings }) => {
    const kept = await db
      .selectFrom('calendarFeeds')
      .select(['seed', 'tokenHash'])
      .where('userId', '=', caller.id)
      .executeTakeFirst();
    const token = tokenOf(settings, caller.id, kept?.seed ?? '');
    // A new APP_SECRET ends every address, and then the hashes differ.
    const works = kept?.tokenHash.equals(hashOf(settings, token));
    const path = routeAddress(calendarRoutes.getFeed, { params: { token } });
    return { url: works ? settings.PUBLIC_URL + path : null };
  },

  renewAddress: async ({ db, caller, settings }) => {
    const seed = randomUUID();
    const tokenHash = hashOf(settings, tokenOf(settings, caller.id, seed));
    await db
      .insertInto('calendarFeeds')
      .values({ userId: caller.id, seed, tokenHash })
      .onConflict(conflict =>
        conflict.column('userId').doUpdateSet({ seed, tokenHash }),
      )
      .execute();
  },

  revokeAddress: async ({ db, caller }) => {
    await db
      .deleteFrom('calendarFeeds')
      .where('userId', '=', caller.id)
      .execute();
  },

  getFeed: async ({ db, params, settings }) => {
    const feed = await callFunction<Feed | null>(
      db,
      'calendar_feed',
      hashOf(settings, params.token),
    );
    return feed ? renderFeed(feed) : new Refusal({ code: 'not_found' });
  },
};
