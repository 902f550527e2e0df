import {
  assessmentColumn,
  importColumns,
  importNames,
  type GradeBook,
  type SheetColumn,
} from '@aulario/contract';
import { readGradeBook } from '../../grades/gradeBooks';
import type { Export } from '../definition';

const ROSTER = { es: 'Lista de clase', en: 'Roster' };

const finalScore: SheetColumn = {
  key: 'finalScore',
  es: 'Nota definitiva entregada',
  en: 'Submitted final score',
  type: 'number',
};

function nameOf(title: string, book: GradeBook): string {
  return `${title} ${book.courseCode}-${book.groupLabel}`;
}

export const roster: Export<'roster'> = async ({ db, params, language }) => {
  const book = await readGradeBook(db, params.id);
  return {
    name: nameOf(ROSTER[language], book),
    columns: importColumns.scores,
    rows: book.roster,
  };
};

export const scores: Export<'scores'> = async ({ db, params, language }) => {
  const book = await readGradeBook(db, params.id);
  return {
    name: nameOf(importNames[language].scores, book),
    columns: [
      ...importColumns.scores,
      ...book.assessments.map(assessmentColumn),
      finalScore,
    ],
    rows: book.roster.map(student => ({
      ...student,
      ...student.scores,
      ...student.result,
    })),
  };
};
