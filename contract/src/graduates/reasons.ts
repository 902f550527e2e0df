import { defineReason } from '../core';

export const graduatesReasons = {
  own_degree: defineReason(403, {
    en: 'Another registrar must confer or correct your own degree',
    es: 'Otra persona de Registro Académico debe otorgar o corregir tu propio título',
  }),
  already_graduated: defineReason(409, {
    en: 'This person already holds the degree of that program',
    es: 'Esta persona ya tiene el título de ese programa',
  }),
  plan_incomplete: defineReason(409, {
    field: 'reason',
    en: 'The student has not completed their plan. An exception needs a reason',
    es: 'El plan de estudios no está completo. Una excepción necesita un motivo',
  }),
  not_a_current_student: defineReason(409, {
    field: 'reason',
    en: 'This person is not a current student of that program. An exception needs a reason',
    es: 'Esta persona no estudia actualmente ese programa. Una excepción necesita un motivo',
  }),
  courses_under_way: defineReason<{ courses: string[] }>(409, {
    en: ({ courses }) =>
      `Still enrolled in ${courses.join(', ')}. Wait for the final grades, or drop those enrollments first`,
    es: ({ courses }) =>
      `Aún tiene matrícula en ${courses.join(', ')}. Espera las notas definitivas o cancela antes esas matrículas`,
  }),
  conferred_in_future: defineReason(400, {
    field: 'conferredOn',
    en: 'Choose today or an earlier day',
    es: 'Elige hoy o un día anterior',
  }),
  conferred_before_last_term: defineReason(400, {
    field: 'conferredOn',
    en: "A degree cannot be dated before the student's last term with results starts",
    es: 'La fecha de grado no puede ser anterior al inicio del último periodo con notas',
  }),
  invalid_phone: defineReason(400, {
    en: 'Enter a phone number such as +57 300 123 4567',
    es: 'Escribe un teléfono como +57 300 123 4567',
  }),
};
