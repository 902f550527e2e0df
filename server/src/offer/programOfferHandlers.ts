import type { ManagedSection, offerRoutes } from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import {
  alphabetically,
  matching,
  readFunctionPage,
  readPage,
} from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';

export const programOfferHandlers = {
  listProgramSections: async ({ db, params, query }) => {
    const found = await readFunctionPage<{
      id: string;
      section: ManagedSection;
    }>(
      db,
      'list_program_sections',
      [params.id, query.termId, query.show, query.search],
      query,
    );
    return { ...found, items: found.items.map(({ section }) => section) };
  },

  listOfferableCourses: ({ db, params, query }) => {
    const newestOfEachCode = db
      .selectFrom('courses as c')
      .innerJoin('studyPlans as p', 'p.id', 'c.planId')
      .where('p.programId', '=', params.id)
      .where('p.status', '=', 'published')
      .distinctOn('c.code')
      .select(['c.id', 'c.code', 'c.name', 'c.semester'])
      .orderBy('c.code')
      .orderBy('p.version', 'desc');
    return readPage(
      db
        .selectFrom(newestOfEachCode.as('course'))
        .selectAll()
        .where(matching(query.search, 'name', 'code')),
      query,
      alphabetically('name'),
    );
  },

  getOfferSummary: ({ db, params, query }) =>
    callFunction(db, 'offer_summary', params.id, query.termId),
  copyOffer: ({ db, params, body }) =>
    callFunction(db, 'copy_offer', params.id, body.termId, body.fromTermId),
  publishOffer: ({ db, params, body }) =>
    callFunction(db, 'publish_offer', params.id, body.termId),
} satisfies Partial<Handlers<typeof offerRoutes>>;
