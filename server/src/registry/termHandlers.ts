import type { registryRoutes, Term } from '@aulario/contract';
import { sql } from 'kysely';
import { matching, readPage } from '../platform/database/pages';
import { selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const terms = recordHandlers<'terms', Term>('terms', 'termDetails');

export const termHandlers = {
  listTerms: ({ db, query }) =>
    readPage(
      selectView<Term>(db, 'termDetails').where(matching(query.search, 'name')),
      query,
      { by: sql`start`, direction: 'desc' },
    ),
  getTerm: terms.get,
  createTerm: terms.create,
  updateTerm: terms.update,
} satisfies Partial<Handlers<typeof registryRoutes>>;
