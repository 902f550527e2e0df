import { defineReason } from '../core';

export const plansReasons = {
  plan_published: defineReason(409, {
    en: 'A published plan cannot be changed. Create a new version instead',
    es: 'Un plan publicado no se puede cambiar. Crea una nueva versión',
  }),
  empty_plan: defineReason(409, {
    en: 'Add at least one course before publishing',
    es: 'Agrega al menos una asignatura antes de publicar',
  }),
  elective_group_short: defineReason<{
    group: string;
    needed: number;
    offered: number;
  }>(409, {
    en: ({ group, needed, offered }) =>
      `${group} lacks credits: its courses add up to ${offered} of the ${needed} needed`,
    es: ({ group, needed, offered }) =>
      `Faltan créditos en ${group}: exige ${needed} y sus asignaturas suman ${offered}`,
  }),
  elective_group_name_taken: defineReason(409, {
    field: 'name',
    en: 'Another elective group in this plan has that name',
    es: 'Otro bloque de electivas de este plan ya tiene ese nombre',
  }),
  elective_group_in_use: defineReason(409, {
    en: 'This group still has courses. Move or delete them first',
    es: 'Este bloque aún tiene asignaturas. Primero muévelas o elimínalas',
  }),
  course_code_taken: defineReason(409, {
    field: 'code',
    en: 'Another course in this plan has that code',
    es: 'Otra asignatura de este plan ya tiene ese código',
  }),
  credits_out_of_range: defineReason<{ min: number; max: number }>(409, {
    field: 'credits',
    en: ({ min, max }) =>
      `Credits run from ${min} to ${max}. The registrar can widen that range in the institution's settings`,
    es: ({ min, max }) =>
      `Los créditos van de ${min} a ${max}. Registro Académico puede ampliar ese rango en los ajustes de la institución`,
  }),
  self_requisite: defineReason(409, {
    en: 'A course cannot require itself',
    es: 'Una asignatura no puede ser requisito de sí misma',
  }),
  requisite_repeated: defineReason(409, {
    en: 'That course is already a requisite of this one',
    es: 'Esa asignatura ya es requisito de esta',
  }),
  requisite_outside_plan: defineReason(409, {
    en: 'A requisite must be a course of the same plan',
    es: 'Un requisito debe ser una asignatura del mismo plan',
  }),
  /** Each course in `path` requires the next, and the last is the first again. */
  requisite_cycle: defineReason<{ path: string[] }>(409, {
    en: ({ path }) => `Requisites cannot form a cycle: ${path.join(' → ')}`,
    es: ({ path }) =>
      `Los requisitos no pueden formar un ciclo: ${path.join(' → ')}`,
  }),
};
