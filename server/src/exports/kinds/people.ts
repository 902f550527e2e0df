import { importColumns, importNames } from '@aulario/contract';
import { sql } from 'kysely';
import { findGraduates } from '../../graduates/handlers';
import { findStudentRecords } from '../../registry/studentRecordHandlers';
import type { Export } from '../definition';
import { readWhole, unpaged } from '../wholeList';

// What an import knows them by. Two programs may share a name, and only the registrar reads addresses.
const IDENTITY = sql`
  (select email from users u where u.id = user_id) as email,
  (select code from programs p where p.id = program_id) as program`;

const programName = {
  key: 'programName',
  es: 'Nombre del programa',
  en: 'Program name',
};

export const students: Export<'students'> = async ({
  db,
  query,
  language,
}) => ({
  name: importNames[language]['student-records'],
  columns: [...importColumns['student-records'], programName],
  rows: await readWhole(
    db,
    'studentRecordDetails',
    await findStudentRecords(db, unpaged(query)),
    sql`${IDENTITY}, student_code, full_name, program_name, plan_version, term_name as term, status`,
  ),
});

export const graduates: Export<'graduates'> = async ({
  db,
  query,
  language,
}) => ({
  name: importNames[language].graduates,
  columns: [...importColumns.graduates, programName],
  rows: await readWhole(
    db,
    'graduateDetails',
    await findGraduates(db, unpaged(query)),
    sql`${IDENTITY}, full_name, program_name, conferred_on,
      contact_email, phone, city, occupation, employer, job_title`,
  ),
});
