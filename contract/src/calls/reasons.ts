import { defineReason } from '../core';

export const callsReasons = {
  call_closed: defineReason(409, {
    en: 'This call is closed',
    es: 'Esta convocatoria está cerrada',
  }),
  call_deadline_passed: defineReason(409, {
    en: 'The deadline of this call has passed',
    es: 'El plazo de esta convocatoria ya venció',
  }),
  call_deadline_in_past: defineReason(409, {
    field: 'deadline',
    en: 'Choose today or a later day',
    es: 'Elige hoy o un día posterior',
  }),
  already_applied_to_call: defineReason(409, {
    en: 'You have already applied to this call',
    es: 'Ya te postulaste a esta convocatoria',
  }),
  no_vacancy_left: defineReason(409, {
    en: 'Every vacancy of this call is filled',
    es: 'Todas las vacantes de esta convocatoria están ocupadas',
  }),
  vacancies_below_selected: defineReason<{ selected: number }>(409, {
    field: 'vacancies',
    en: ({ selected }) => `${selected} teachers are already selected`,
    es: ({ selected }) => `Ya hay ${selected} docentes seleccionados`,
  }),
};
