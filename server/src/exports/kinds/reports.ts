import type { SheetColumn, Term } from '@aulario/contract';
import type { Database } from '../../platform/database/connections';
import { readRecord } from '../../platform/database/records';
import { findLowAverages, rankCourses, rankRooms } from '../../reports/lists';
import type { Export } from '../definition';
import { unpaged, withinLimit } from '../wholeList';

const figure = (key: string, es: string, en: string): SheetColumn => ({
  key,
  es,
  en,
  type: 'number',
});

const sections = figure('sections', 'Grupos', 'Sections');

function percent(part: number, whole = 1): number | null {
  return whole > 0 ? Math.round((part / whole) * 1000) / 10 : null;
}

async function ofTerm(db: Database, id: string, name: string): Promise<string> {
  return `${name} ${(await readRecord<Term>(db, 'terms', id)).name}`;
}

export const courseReport: Export<'courseReport'> = async ({
  db,
  query,
  language,
}) => ({
  name: await ofTerm(
    db,
    query.termId,
    { es: 'Asignaturas', en: 'Courses' }[language],
  ),
  columns: [
    { key: 'id', es: 'Código', en: 'Code' },
    { key: 'name', es: 'Asignatura', en: 'Course' },
    sections,
    figure('capacity', 'Cupos', 'Seats'),
    figure('enrolled', 'Matriculados', 'Enrolled'),
    figure('filled', 'Cupos ocupados (%)', 'Seats filled (%)'),
    figure('graded', 'Con nota definitiva', 'With a final score'),
    figure('passed', 'Aprobados', 'Passed'),
    figure('passRate', 'Aprobación (%)', 'Pass rate (%)'),
  ],
  rows: withinLimit((await rankCourses(db, unpaged(query))).items).map(
    course => ({
      ...course,
      filled: percent(course.enrolled, course.capacity),
      passRate: percent(course.passed, course.graded),
    }),
  ),
});

export const roomReport: Export<'roomReport'> = async ({
  db,
  query,
  language,
}) => ({
  name: await ofTerm(
    db,
    query.termId,
    { es: 'Uso de aulas', en: 'Room use' }[language],
  ),
  columns: [
    { key: 'name', es: 'Aula', en: 'Room' },
    sections,
    figure('weeklyHours', 'Horas por semana', 'Hours a week'),
    figure('filled', 'Puestos ocupados (%)', 'Seats taken (%)'),
  ],
  rows: withinLimit((await rankRooms(db, unpaged(query))).items).map(room => ({
    ...room,
    filled: percent(room.occupancy),
  })),
});

export const lowAverages: Export<'lowAverages'> = async ({
  db,
  query,
  language,
}) => {
  const name = { es: 'Promedios bajos', en: 'Low averages' }[language];
  const isOfTerm = query.basis === 'term';
  return {
    name: isOfTerm ? await ofTerm(db, query.termId, name) : name,
    columns: [
      { key: 'studentCode', es: 'Código de estudiante', en: 'Student code' },
      { key: 'fullName', es: 'Nombre completo', en: 'Full name' },
      { key: 'programName', es: 'Programa', en: 'Program' },
      isOfTerm
        ? figure('average', 'Promedio del periodo', 'Term average')
        : figure('average', 'Promedio acumulado', 'Cumulative average'),
    ],
    rows: withinLimit((await findLowAverages(db, unpaged(query))).items),
  };
};
