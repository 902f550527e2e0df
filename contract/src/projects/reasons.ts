import { defineReason } from '../core';
import { stateName, type Standing } from '../flowTable';

export const projectsReasons = {
  not_an_amount: defineReason(400, {
    en: 'Enter the amount in figures, such as 12,500,000',
    es: 'Escribe el valor en cifras, como 12.500.000',
  }),
  ambiguous_amount: defineReason(400, {
    en: 'This can be read in more than one way. Write it like 12,500,000 or 12,500,000.50',
    es: 'Este valor se puede leer de varias formas. Escríbelo como 12.500.000 o 12.500.000,50',
  }),
  too_many_decimals: defineReason(400, {
    en: 'Use at most two decimals',
    es: 'Usa como máximo dos decimales',
  }),
  amount_too_large: defineReason(400, {
    en: 'Use at most 12 digits before the decimals',
    es: 'Usa como máximo 12 cifras antes de los decimales',
  }),
  project_ends_before_start: defineReason(409, {
    field: 'end',
    en: 'A project cannot end before it starts',
    es: 'Un proyecto no puede terminar antes de comenzar',
  }),
  member_not_eligible: defineReason(409, {
    field: 'memberIds',
    en: 'Members must be current teachers or students',
    es: 'Los integrantes deben ser docentes o estudiantes activos',
  }),
  project_locked: defineReason<Standing>(409, {
    en: standing =>
      `You cannot change that while the project is “${stateName(standing, 'en')}”`,
    es: standing =>
      `No puedes cambiar eso mientras el estado del proyecto sea «${stateName(standing, 'es')}»`,
  }),
  project_on_record: defineReason(409, {
    en: 'Only a draft can be deleted',
    es: 'Solo se puede eliminar un borrador',
  }),
};
