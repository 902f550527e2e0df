import { defineReason } from '../core';

export const progressReasons = {
  own_record: defineReason(403, {
    en: 'Another registrar must make changes to your own record',
    es: 'Otra persona de Registro Académico debe hacer los cambios de tu propio registro',
  }),
  graduated_by_conferral: defineReason(409, {
    en: 'Only conferring the degree graduates a student, and that status cannot be changed',
    es: 'Solo se gradúa a alguien al otorgarle el título, y ese estado no se puede cambiar',
  }),
  graduate_keeps_plan: defineReason(409, {
    en: 'A graduate stays on the plan of their degree',
    es: 'Quien ya se graduó conserva el plan de su título',
  }),
  not_another_version: defineReason(409, {
    field: 'planId',
    en: "Choose another version of this program's plan",
    es: 'Elige otra versión del plan de este programa',
  }),
  self_equivalence: defineReason(400, {
    field: 'toCode',
    en: 'Choose two different courses',
    es: 'Elige dos asignaturas distintas',
  }),
  equivalence_repeated: defineReason(409, {
    en: 'This equivalence already exists',
    es: 'Esta equivalencia ya existe',
  }),
  equivalence_in_degree: defineReason(409, {
    en: "A graduate's credits rely on this equivalence, so it cannot be removed",
    es: 'Los créditos de alguien que ya se graduó dependen de esta equivalencia, así que no se puede quitar',
  }),
  course_not_described: defineReason(400, {
    en: 'No published plan has this course code. Check it, or give the name and credits too',
    es: 'Ningún plan publicado tiene este código. Revísalo, o indica también el nombre y los créditos',
  }),
  result_credits_out_of_range: defineReason(400, {
    field: 'credits',
    en: "These credits are out of range. You can widen it in the institution's settings",
    es: 'Estos créditos están fuera del rango. Puedes ampliarlo en los ajustes de la institución',
  }),
  result_repeated: defineReason(409, {
    field: 'termId',
    en: 'The student already has a result or an enrollment for this course in that term',
    es: 'Ya hay un resultado o una matrícula de esta asignatura en ese periodo',
  }),
  graded_result: defineReason(409, {
    en: 'A teacher graded this result. Reopen the grade book to change it',
    es: 'Este resultado lo calificó un docente. Reabre las notas del grupo para cambiarlo',
  }),
};
