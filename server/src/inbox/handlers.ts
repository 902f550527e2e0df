import {
  describeNotice,
  type inboxRoutes,
  type Language,
  type Notification,
} from '@aulario/contract';
import { sql, type Selectable } from 'kysely';
import { readPage } from '../platform/database/pages';
import type { Notifications } from '../platform/database/tables';
import type { Handlers } from '../platform/http/handler';

function inWords(
  { kind, facts, ...notification }: Selectable<Notifications>,
  language: Language,
): Notification {
  return { ...notification, ...describeNotice({ kind, facts }, language) };
}

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
  listNotifications: async ({ db, caller, query, language }) => {
    const notifications = db
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', caller.id)
      .$if(query.unread === true, all => all.where('read', '=', false));
    const page = await readPage(notifications, query, {
      by: sql`created_at`,
      direction: 'desc',
    });
    return { ...page, items: page.items.map(item => inWords(item, language)) };
  },

  countUnread: ({ db, caller }) =>
    db
      .selectFrom('notifications')
      .select(({ fn }) => fn.countAll<number>().as('unread'))
      .where('userId', '=', caller.id)
      .where('read', '=', false)
      .executeTakeFirstOrThrow(),

  markRead: async ({ db, caller, params, language }) => {
    const notification = await db
      .updateTable('notifications')
      .set({ read: true })
      .where('id', '=', params.id)
      .where('userId', '=', caller.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return inWords(notification, language);
  },

  markAllRead: async ({ db, caller }) => {
    await db
      .updateTable('notifications')
      .set({ read: true })
      .where('userId', '=', caller.id)
      .where('read', '=', false)
      .execute();
  },
};
