import type {
  EmploymentYear,
  Graduate,
  GraduateProfile,
  graduatesRoutes,
  StudentRecord,
  graduateQuery,
} from '@aulario/contract';
import type { Database } from '../platform/database/connections';
import { callFunction, rowsOfFunction } from '../platform/database/functions';
import {
  readFunctionPage,
  searchWith,
  singlePage,
} from '../platform/database/pages';
import {
  patchRecord,
  readFound,
  readRecord,
  selectView,
} from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';

const VIEW = 'graduateDetails';

function saveProfile(
  db: Database,
  userId: string,
  profile: GraduateProfile,
): Promise<void> {
  return patchRecord(db, 'graduateProfiles', userId, {
    ...(profile.employer && { occupation: 'employed' }),
    ...profile,
  });
}

export const findGraduates = searchWith<typeof graduateQuery>(
  'search_graduates',
  ['search', 'programId', 'year'],
);

export const graduatesHandlers: Handlers<typeof graduatesRoutes> = {
  listCandidates: async ({ db, query }) => {
    const filters = [query.search, query.programId];
    return readFound<StudentRecord>(
      db,
      'studentRecordDetails',
      await readFunctionPage(db, 'search_completed_records', filters, query),
    );
  },

  conferDegree: async ({ db, body }) => {
    const { userId, programId, conferredOn, reason, ...profile } = body;
    const id = await callFunction<string>(
      db,
      'confer_degree',
      userId,
      programId,
      conferredOn ?? null,
      reason ?? null,
    );
    await saveProfile(db, userId, profile);
    return readRecord(db, VIEW, id);
  },

  listGraduates: async ({ db, query }) =>
    readFound<Graduate>(db, VIEW, await findGraduates(db, query)),

  listYears: async ({ db }) =>
    singlePage(await callFunction<number[]>(db, 'graduation_years')),

  getEmployment: async ({ db, query }) =>
    singlePage(
      await rowsOfFunction<EmploymentYear>(
        db,
        'employment_by_year',
        query.programId ?? null,
      ),
    ),

  listMyDegrees: async ({ db, caller }) =>
    singlePage(
      await selectView<Graduate>(db, VIEW)
        .where('userId', '=', caller.id)
        .orderBy('conferredOn', 'desc')
        .execute(),
    ),

  getGraduate: ({ db, params }) => readRecord(db, VIEW, params.id),

  updateGraduate: async ({ db, caller, params: { id }, body }) => {
    const { conferredOn, ...profile } = body;
    const before = await readRecord<Graduate>(db, VIEW, id);
    const isRedated = conferredOn && conferredOn !== before.conferredOn;
    if (isRedated && !caller.roles.includes('registrar')) {
      throw new Refusal({ code: 'forbidden', field: 'conferredOn' });
    }
    await saveProfile(db, before.userId, profile);
    if (isRedated) {
      await patchRecord(db, 'graduates', id, { conferredOn });
    }
    return readRecord(db, VIEW, id);
  },
};
