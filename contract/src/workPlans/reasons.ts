import { defineReason } from '../core';
import { MAX_WEEKLY_HOURS, MIN_WEEKLY_HOURS } from './hours';

const LIMIT = `${MIN_WEEKLY_HOURS}–${MAX_WEEKLY_HOURS}`;

export const workPlansReasons = {
  work_plan_out_of_bounds: defineReason(409, {
    en: `A work plan must total ${LIMIT} hours a week`,
    es: `El plan de trabajo debe sumar ${LIMIT} horas semanales`,
  }),
  work_plan_exists: defineReason(409, {
    en: 'You already have a work plan for that term',
    es: 'Ya tienes un plan de trabajo para ese periodo',
  }),
  work_plan_locked: defineReason(409, {
    en: 'A submitted work plan changes only if it is returned',
    es: 'Un plan de trabajo enviado solo se puede cambiar si lo devuelven',
  }),
  work_plan_not_draft: defineReason(409, {
    en: 'A work plan cannot be deleted once it has been submitted',
    es: 'Un plan de trabajo no se puede eliminar después de enviarlo',
  }),
};
