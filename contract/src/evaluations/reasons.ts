import { defineReason } from '../core';

export const evaluationsReasons = {
  evaluation_closed: defineReason(409, {
    en: 'Teacher evaluation is closed for this term',
    es: 'La evaluación docente de este periodo está cerrada',
  }),
  not_yours_to_evaluate: defineReason(403, {
    en: 'You can evaluate only a section that you take and do not teach',
    es: 'Solo puedes evaluar un grupo que cursas y que no dictas',
  }),
  already_evaluated: defineReason(409, {
    en: 'Your evaluation of this section is already recorded',
    es: 'Tu evaluación de este grupo ya está registrada',
  }),
  answers_incomplete: defineReason<{ questions: number }>(400, {
    en: ({ questions }) =>
      `Give one answer from 1 to 5 per question: ${questions} in all`,
    es: ({ questions }) =>
      `Da una respuesta de 1 a 5 por pregunta: ${questions} en total`,
  }),
  questions_changed: defineReason(409, {
    en: 'The questions have just changed. Check your answers and send them again',
    es: 'Las preguntas acaban de cambiar. Revisa tus respuestas y envíalas de nuevo',
  }),
  questionnaire_frozen: defineReason(409, {
    en: 'Students have begun to answer, so these questions can no longer change',
    es: 'Los estudiantes ya empezaron a responder, así que estas preguntas no se pueden cambiar',
  }),
};
