import { applicationFlow, type SheetColumn } from '@aulario/contract';
import { sql } from 'kysely';
import { findApplications } from '../../admissions/handlers';
import type { Export } from '../definition';
import { readWhole, unpaged } from '../wholeList';

const columns: SheetColumn[] = [
  { key: 'reference', es: 'Referencia', en: 'Reference' },
  { key: 'fullName', es: 'Aspirante', en: 'Applicant' },
  { key: 'email', es: 'Correo', en: 'E-mail' },
  { key: 'docNumber', es: 'Documento', en: 'Document number' },
  { key: 'programName', es: 'Programa', en: 'Program' },
  { key: 'termName', es: 'Periodo', en: 'Term' },
  { key: 'priorSchool', es: 'Institución de procedencia', en: 'Prior school' },
  { key: 'sentOn', es: 'Fecha de envío', en: 'Submitted on', type: 'date' },
  { key: 'state', es: 'Estado', en: 'Status', words: applicationFlow.states },
  { key: 'note', es: 'Comentario', en: 'Comment' },
];

export const applications: Export<'applications'> = async ({
  db,
  query,
  language,
}) => ({
  name: applicationFlow.name[language].many,
  columns,
  rows: await readWhole(
    db,
    'applicationDetails',
    await findApplications(db, unpaged(query)),
    sql`reference, full_name, email, doc_number, program_name, term_name, prior_school, state, note,
      (created_at at time zone (select time_zone from institution))::date as sent_on`,
  ),
});
