import { defineReason, type Language } from '../core';
import type { NewerScore } from './schemas';
import { scoreText } from './scores';

const MAX_NAMED = 5;

/** The text stays short for a large class; the reason's facts hold the whole list. */
function firstFew(names: string[], language: Language): string {
  const named = names.slice(0, MAX_NAMED).join(', ');
  const rest = names.length - MAX_NAMED;
  const more = { en: `and ${rest} more`, es: `y ${rest} más` }[language];
  return rest > 0 ? `${named} ${more}` : named;
}

function nameScores(scores: NewerScore[], language: Language): string {
  return firstFew(
    scores.map(
      ({ student, assessment, saved }) =>
        `${student} (${assessment}: ${scoreText(saved, language)})`,
    ),
    language,
  );
}

export const gradesReasons = {
  score_out_of_range: defineReason(400, {
    en: 'Enter 0.0 to 5.0',
    es: 'Escribe de 0,0 a 5,0',
  }),
  score_too_precise: defineReason(400, {
    en: 'Use one decimal at most',
    es: 'Usa un solo decimal',
  }),
  invalid_weight: defineReason(400, {
    en: 'Enter 0.01 to 100, with two decimals at most',
    es: 'Escribe de 0,01 a 100, con máximo dos decimales',
  }),
  score_repeated: defineReason(400, {
    en: 'This student has two scores for the same assessment',
    es: 'Este estudiante tiene dos notas para la misma evaluación',
  }),
  assessment_name_taken: defineReason(400, {
    en: 'Another assessment has that name',
    es: 'Otra evaluación ya tiene ese nombre',
  }),
  assessment_has_scores: defineReason<{ assessment: string }>(409, {
    en: ({ assessment }) => `Removing ${assessment} would lose its scores`,
    es: ({ assessment }) => `Al quitar ${assessment} se perderían sus notas`,
  }),
  not_in_grade_book: defineReason(409, {
    en: 'A score is for a student or an assessment that is not in this section',
    es: 'Hay una nota de un estudiante o una evaluación que no está en este grupo',
  }),
  own_grade: defineReason(403, {
    en: 'You cannot grade yourself',
    es: 'No puedes calificarte',
  }),
  stale_scores: defineReason<{ scores: NewerScore[] }>(409, {
    en: ({ scores }) =>
      `These scores changed after you last saw them: ${nameScores(scores, 'en')}`,
    es: ({ scores }) =>
      `Estas notas cambiaron después de que las viste: ${nameScores(scores, 'es')}`,
  }),
  grades_locked: defineReason(409, {
    en: 'These grades are submitted and locked. Only the registrar can reopen them',
    es: 'Estas notas están entregadas y bloqueadas. Solo Registro Académico puede reabrirlas',
  }),
  grades_closed: defineReason(409, {
    en: 'Grading is closed for this term. Only the registrar can reopen it for this section',
    es: 'El registro de notas del periodo está cerrado. Solo Registro Académico puede reabrirlo para este grupo',
  }),
  weights_total: defineReason(409, {
    en: 'Weights must total 100',
    es: 'Los porcentajes deben sumar 100',
  }),
  missing_scores: defineReason<{ students: string[] }>(409, {
    en: ({ students }) => `Scores are missing for ${firstFew(students, 'en')}`,
    es: ({ students }) => `Faltan notas de ${firstFew(students, 'es')}`,
  }),
  nobody_to_grade: defineReason(409, {
    en: 'This section has no students to grade',
    es: 'Este grupo no tiene estudiantes para calificar',
  }),
  reopening_in_past: defineReason(400, {
    field: 'until',
    en: 'Choose today or a later day',
    es: 'Elige hoy o un día posterior',
  }),
};
