import type { Program, registryRoutes } from '@aulario/contract';
import { alphabetically, matching, readPage } from '../platform/database/pages';
import { selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const programs = recordHandlers<'programs', Program>(
  'programs',
  'programDetails',
);

export const programHandlers = {
  listPrograms: ({ db, caller, query }) =>
    readPage(
      selectView<Program>(db, 'programDetails')
        .where(matching(query.search, 'name', 'code'))
        .$if(query.mine === true, all =>
          all.where('directorId', '=', caller.id),
        ),
      query,
      alphabetically('name'),
    ),
  getProgram: programs.get,
  createProgram: programs.create,
  updateProgram: programs.update,
} satisfies Partial<Handlers<typeof registryRoutes>>;
