import type { PlanSummary, StudentRecord } from '@aulario/contract';
import type { Database } from '../../platform/database/connections';
import { finder, isAmong, refuse } from './lookups';

type KnownRecord = Pick<
  StudentRecord,
  'id' | 'userId' | 'fullName' | 'status' | 'planVersion'
> &
  Record<'email' | 'program' | 'term', string>;

interface Naming {
  studentCode?: string;
  email?: string;
}

/** Finds a record by its code. A row without one means the person's newest in the program. */
export async function recordFinder(
  db: Database,
  rows: Naming[],
): Promise<(row: Naming, programId?: string) => KnownRecord | undefined> {
  const records = db
    .selectFrom('studentRecords as r')
    .innerJoin('users as u', 'u.id', 'r.userId')
    .select([
      'r.id',
      'r.userId',
      'r.studentCode',
      'r.programId',
      'r.status',
      'u.email',
      'u.fullName',
    ])
    .select(({ selectFrom }) => [
      selectFrom('programs')
        .select('name')
        .whereRef('id', '=', 'r.programId')
        .$asScalar()
        .as('program'),
      selectFrom('terms')
        .select('name')
        .whereRef('id', '=', 'r.entryTermId')
        .$asScalar()
        .as('term'),
      selectFrom('studyPlans')
        .select('version')
        .whereRef('id', '=', 'r.planId')
        .$asScalar()
        .as('planVersion'),
    ])
    .orderBy('r.createdAt');
  const codes = rows.map(row => row.studentCode);
  const addresses = rows.filter(row => !row.studentCode).map(row => row.email);

  const byCode = finder(
    await records.where(isAmong('r.studentCode', codes)).execute(),
    record => record.studentCode,
  );
  const byPerson = finder(
    await records.where(isAmong('u.email', addresses)).execute(),
    record => `${record.programId} ${record.email}`,
  );
  return ({ studentCode, email }, programId) =>
    studentCode ? byCode(studentCode) : byPerson(`${programId} ${email}`);
}

/** Finds a published plan of a program: the newest, unless a version is named. */
export async function planFinder(
  db: Database,
): Promise<
  (programId: string, version?: number) => Pick<PlanSummary, 'id' | 'version'>
> {
  const plans = await db
    .selectFrom('studyPlans')
    .select(['id', 'programId', 'version'])
    .where('status', '=', 'published')
    .orderBy('version', 'desc')
    .execute();
  return (programId, version) =>
    plans.find(
      plan =>
        plan.programId === programId &&
        plan.version === (version ?? plan.version),
    ) ??
    refuse({
      code: 'plan_not_published',
      field: version ? 'planVersion' : 'program',
    });
}
