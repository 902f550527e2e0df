import type { CourseDemand, demandRoutes } from '@aulario/contract';
import { rowsOfFunction } from '../platform/database/functions';
import { singlePage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';

export const demandHandlers: Handlers<typeof demandRoutes> = {
  listDemand: async ({ db, params, query: { termId, search = null } }) =>
    singlePage(
      await rowsOfFunction<CourseDemand>(
        db,
        'course_demand',
        params.id,
        termId,
        search,
      ),
    ),
};
