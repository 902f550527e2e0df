import type { Institution, registryRoutes } from '@aulario/contract';
import { sql } from 'kysely';
import type { Database } from '../platform/database/connections';
import { rowsOfFunction } from '../platform/database/functions';
import { patchRecord } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { currencyChoices, timeZoneChoices, type Zone } from './settingChoices';

function readInstitution(db: Database): Promise<Institution> {
  return db
    .selectFrom('institution')
    .select(['name', 'currency', 'timeZone', 'minCredits', 'maxCredits'])
    .executeTakeFirstOrThrow();
}

export const institutionHandlers = {
  getInstitution: ({ db }) => readInstitution(db),

  updateInstitution: async ({ db, body }) => {
    const { id } = await db
      .selectFrom('institution')
      .select('id')
      .executeTakeFirstOrThrow();
    await patchRecord(db, 'institution', id, body);
    return readInstitution(db);
  },

  getChoices: async ({ db, language }) => {
    const { currency } = await readInstitution(db);
    return {
      timeZones: timeZoneChoices(
        await rowsOfFunction<Zone>(db, 'time_zones'),
        language,
      ),
      currencies: currencyChoices(currency, language),
    };
  },

  getCounts: ({ db }) =>
    db
      .selectNoFrom([
        sql<number>`(select count(*) from student_records where status = 'active')`.as(
          'activeStudents',
        ),
        sql<number>`(select count(*) from programs)`.as('programs'),
        sql<number>`app.count_teachers()`.as('teachers'),
        sql<number>`(select count(*) from rooms)`.as('rooms'),
      ])
      .executeTakeFirstOrThrow(),
} satisfies Partial<Handlers<typeof registryRoutes>>;
