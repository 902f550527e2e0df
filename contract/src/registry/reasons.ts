import { defineReason } from '../core';

export const registryReasons = {
  invalid_currency: defineReason(400, {
    en: 'Enter a three-letter currency code, such as COP',
    es: 'Escribe un código de moneda de tres letras, como COP',
  }),
  unknown_time_zone: defineReason(400, {
    field: 'timeZone',
    en: 'Enter a time zone by its name, such as America/Bogota',
    es: 'Escribe la zona horaria por su nombre, como America/Bogota',
  }),
  credit_range_reversed: defineReason(400, {
    field: 'maxCredits',
    en: 'The minimum credits cannot exceed the maximum',
    es: 'El mínimo de créditos no puede superar el máximo',
  }),
  program_code_taken: defineReason(409, {
    field: 'code',
    en: 'Another program has that code',
    es: 'Otro programa ya tiene ese código',
  }),
  not_a_director: defineReason(409, {
    field: 'directorId',
    en: 'Give that person the program director role first',
    es: 'Primero dale a esa persona el rol de dirección de programa',
  }),
  term_name_taken: defineReason(409, {
    field: 'name',
    en: 'Another term has that name',
    es: 'Otro periodo ya tiene ese nombre',
  }),
  term_ends_before_start: defineReason(400, {
    field: 'end',
    en: 'The term cannot end before it starts',
    es: 'El periodo no puede terminar antes de empezar',
  }),
  room_name_taken: defineReason(409, {
    field: 'name',
    en: 'Another room has that name',
    es: 'Otra aula ya tiene ese nombre',
  }),
  student_code_taken: defineReason(409, {
    field: 'studentCode',
    en: 'Another student has that code',
    es: 'Otro estudiante ya tiene ese código',
  }),
  already_in_program: defineReason(409, {
    en: 'This person is already a student of that program',
    es: 'Esta persona ya es estudiante de ese programa',
  }),
  plan_not_published: defineReason(409, {
    en: 'The study plan must be published first',
    es: 'Primero hay que publicar el plan de estudios',
  }),
};
