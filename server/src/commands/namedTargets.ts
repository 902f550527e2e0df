import type { ImportRules, ImportTarget } from '@aulario/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/connections';

type Names = Partial<
  Record<'as' | 'program' | 'term' | 'course' | 'group', string>
>;

/** The ids of what an operator names on the command line. */
export async function findNamed(
  owner: Database,
  target: ImportRules['target'],
  { as, program, term, course, group }: Names,
): Promise<ImportTarget & { userId: string }> {
  async function idOf(
    query: RawBuilder<unknown>,
    failure: string,
  ): Promise<string> {
    const [row] = (await query.$castTo<{ id: string }>().execute(owner)).rows;
    if (!row) {
      throw new Error(failure);
    }
    return row.id;
  }

  const programId = sql`select id from programs where code = upper(${program})`;
  const termId = sql`select id from terms where fold(name) = fold(${term})`;
  const targets = {
    planId: () =>
      idOf(
        sql`select id from study_plans where program_id = (${programId}) and status = 'draft' order by version desc`,
        'Give --program the code of a program that has a draft plan',
      ),
    termId: () => idOf(termId, 'Give --term the name of a term'),
    sectionId: () =>
      idOf(
        sql`select id from sections
        where term_id = (${termId}) and course_code = upper(${course}) and fold(group_label) = fold(${group})`,
        'Give the --term, --course and --group of a section',
      ),
  };
  return {
    userId: await idOf(
      sql`select id from users where email = lower(btrim(${as})) and not disabled`,
      `No active account has the address ${as}`,
    ),
    programId:
      program && (await idOf(programId, `No program has the code ${program}`)),
    ...(target && { [target]: await targets[target]() }),
  };
}
