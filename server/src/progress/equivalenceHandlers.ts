import type {
  CatalogCourse,
  Equivalence,
  progressRoutes,
} from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import { alphabetically, matching, readPage } from '../platform/database/pages';
import { readRecord, selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';

export const equivalenceHandlers = {
  listCatalogCourses: ({ db, query }) =>
    readPage(
      selectView<CatalogCourse>(db, 'catalogCourseDetails').where(
        matching(query.search, 'name', 'code'),
      ),
      query,
      alphabetically('name'),
    ),

  listEquivalences: ({ db, query }) =>
    readPage(
      db
        .selectFrom('equivalences')
        .selectAll()
        .where(
          matching(query.search, 'fromName', 'fromCode', 'toName', 'toCode'),
        ),
      query,
      alphabetically('fromName'),
    ),

  createEquivalence: async ({
    db,
    body: { fromCode, toCode, reason = null },
  }) =>
    readRecord<Equivalence>(
      db,
      'equivalences',
      await callFunction(db, 'add_equivalence', fromCode, toCode, reason),
    ),

  removeEquivalence: async ({ db, params, body }) => {
    await callFunction(db, 'remove_equivalence', params.id, body.reason);
  },
} satisfies Partial<Handlers<typeof progressRoutes>>;
