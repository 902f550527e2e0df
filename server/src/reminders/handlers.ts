import {
  describeNotice,
  type AgendaItem,
  type remindersRoutes,
} from '@aulario/contract';
import { rowsOfFunction } from '../platform/database/functions';
import { readFunctionPage, singlePage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';

interface Upcoming {
  id: string;
  at: string;
  facts: unknown;
}

export const remindersHandlers: Handlers<typeof remindersRoutes> = {
  listReminders: async ({ db, language }) => {
    const upcoming = await rowsOfFunction<Upcoming>(db, 'upcoming_reminders');
    return singlePage(
      upcoming.map(({ facts, ...reminder }) => ({
        ...reminder,
        ...describeNotice({ kind: 'deadline_near', facts }, language),
      })),
    );
  },

  listAgenda: ({ db, query }) =>
    readFunctionPage<AgendaItem>(
      db,
      'agenda',
      [query.subject, query.mine, query.period],
      query,
    ),

  countAgenda: {
    sqlFunction: 'count_agenda',
    args: ({ query }) => [query.subject, query.mine],
  },
};
