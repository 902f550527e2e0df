import {
  graduateProfile,
  line,
  plainDate,
  type Graduate,
} from '@aulario/contract';
import { sql } from 'kysely';
import { selectView } from '../../platform/database/records';
import { defineKind } from '../definition';
import { finder, given, isAmong, programFinder } from './lookups';
import { addPeople, naming, newcomer, personFinder } from './namedPeople';

const PROFILE_COLUMNS = `email text, "contactEmail" text, phone text, city text,
  occupation occupation, employer text, "jobTitle" text`;

export const graduates = defineKind({
  row: graduateProfile.extend({
    ...naming,
    program: line(120),
    conferredOn: plainDate,
  }),
  identity: ['email', 'program'],
  rowsPerWrite: 2000,
  blame: {
    conferred_in_future: 'conferredOn',
    conferred_before_last_term: 'conferredOn',
  },

  async plan(rows, { db }) {
    const findProgram = await programFinder(db);
    const findPerson = await personFinder(db, rows);
    const areNamed = isAmong(
      'userId',
      rows.map(row => findPerson(row.email)?.id),
    );
    const degrees = await selectView<Graduate>(db, 'graduateDetails')
      .where(areNamed)
      .execute();
    const students = await db
      .selectFrom('studentRecords')
      .select('userId')
      .where(areNamed)
      .execute();
    const findDegree = finder(
      degrees,
      degree => `${degree.programId} ${degree.userId}`,
    );
    const findStudent = finder(students, student => student.userId);

    return ({
      email,
      fullName,
      surname,
      docNumber,
      program: named,
      conferredOn,
      ...details
    }) => {
      const program = findProgram(named);
      const person =
        findPerson(email) ??
        newcomer({ email, fullName, surname, docNumber }, 'graduate');
      const degree = findDegree(`${program.id} ${person.id}`);
      const isNewlyEmployed = details.employer && !degree?.occupation;
      const profile = {
        ...details,
        email,
        occupation:
          details.occupation ?? (isNewlyEmployed ? 'employed' : undefined),
      };
      return {
        label: person.fullName,
        before: degree && { ...degree, email, program: program.name },
        after: { ...profile, program: program.name, conferredOn },
        write: {
          person,
          degree: { id: degree?.id, email, programId: program.id, conferredOn },
          profile: Object.values(details).some(Boolean) ? [profile] : [],
        },
        locksStudent: degree ? undefined : findStudent(person.id ?? '')?.userId,
      };
    };
  },

  async write(writes, { db, reason }) {
    const degrees = given(
      writes.map(write => write.degree),
      'id uuid, email text, "programId" uuid, "conferredOn" date',
    );
    const userId = sql`(select u.id from users u where u.email = given.email)`;
    await addPeople(
      db,
      writes.map(write => write.person),
    );
    await sql`
      select count(app.confer_degree(${userId}, "programId", "conferredOn", ${reason}))
      from ${degrees} where given.id is null`.execute(db);
    await sql`
      update graduate_profiles p
      set contact_email = coalesce(given."contactEmail", p.contact_email),
        phone = coalesce(given.phone, p.phone), city = coalesce(given.city, p.city),
        occupation = coalesce(given.occupation, p.occupation),
        employer = coalesce(given.employer, p.employer), job_title = coalesce(given."jobTitle", p.job_title)
      from ${given(
        writes.flatMap(write => write.profile),
        PROFILE_COLUMNS,
      )}
      where p.id = ${userId}`.execute(db);
    await sql`
      update graduates g set conferred_on = given."conferredOn"
      from ${degrees} where g.id = given.id`.execute(db);
  },
});
