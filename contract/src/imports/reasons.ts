import { defineReason } from '../core';
import { fileReasons } from './fileReasons';

/** These block nothing. They tell the importer what was decided for them. */
const notes = {
  one_sheet_read: defineReason<{ sheet: string }>(400, {
    en: ({ sheet }) =>
      `The workbook has several sheets. Only "${sheet}" is read`,
    es: ({ sheet }) => `El libro tiene varias hojas. Solo se lee «${sheet}»`,
  }),
  same_row_again: defineReason(400, {
    en: 'The same as an earlier row, so it counts once',
    es: 'Es igual a una fila anterior, así que cuenta una sola vez',
  }),
  placed_in_last_semester: defineReason<{ semester: number }>(400, {
    en: ({ semester }) =>
      `An elective with no usable semester is placed in the last one, ${semester}`,
    es: ({ semester }) =>
      `Una electiva sin semestre válido queda en el último, el ${semester}`,
  }),
  new_elective_group: defineReason(400, {
    en: 'A new elective group needs no credits until you set them in the plan',
    es: 'Un bloque de electivas nuevo no exige créditos hasta que los definas en el plan',
  }),
  pass_without_score: defineReason(400, {
    en: 'With no score, it is recorded as a pass that stays out of the averages',
    es: 'Sin nota, queda como aprobada y no cuenta en los promedios',
  }),
  awaits_conferral: defineReason(400, {
    en: 'The status becomes Graduated only with the degree. Import the graduates too',
    es: 'El estado solo pasa a Graduado con el título. Importa también los egresados',
  }),
};

export const importsReasons = {
  ...fileReasons,
  ...notes,
  too_many_imports: defineReason(429, {
    en: 'You have several imports under way. Wait for one to end',
    es: 'Tienes varias importaciones en curso. Espera a que termine alguna',
  }),
  import_interrupted: defineReason(409, {
    en: 'The server stopped during the import, and nothing was saved. Send the file again',
    es: 'El servidor se detuvo durante la importación y no se guardó nada. Envía el archivo de nuevo',
  }),
  too_many_students_changed: defineReason<{ limit: number }>(413, {
    en: ({ limit }) =>
      `One file may change the status or the results of ${limit} existing students at most. Split it`,
    es: ({ limit }) =>
      `Un archivo puede cambiar el estado o las notas de máximo ${limit} estudiantes ya registrados. Divídelo`,
  }),
  row_repeated: defineReason<{ firstRow: number }>(400, {
    en: ({ firstRow }) =>
      `Row ${firstRow} already lists this, with other values. Keep one of the two`,
    es: ({ firstRow }) =>
      `Ya aparece en la fila ${firstRow}, con otros datos. Deja solo una de las dos`,
  }),
  differs_from_record: defineReason<{ recorded: string | number }>(409, {
    en: ({ recorded }) =>
      `The student's record says ${recorded}, which an import does not change`,
    es: ({ recorded }) =>
      `El registro del estudiante dice ${recorded}, y una importación no lo cambia`,
  }),
  no_score_columns: defineReason(400, {
    en: "No column is named after one of the section's assessments. Match one, or use the template",
    es: 'Ninguna columna se llama como una evaluación del grupo. Asigna alguna o usa la plantilla',
  }),
  unknown_program: defineReason(409, {
    en: 'No program has this code or name. Create it first, or use its code if several share the name',
    es: 'Ningún programa tiene este código o nombre. Créalo primero, o usa su código si varios se llaman igual',
  }),
  unknown_term: defineReason(409, {
    en: 'No term has this name. Create it first',
    es: 'Ningún periodo tiene este nombre. Créalo primero',
  }),
  unknown_student: defineReason(409, {
    en: 'No student has this code. Import the student records first',
    es: 'Ningún estudiante tiene este código. Importa primero los estudiantes',
  }),
  unknown_course: defineReason(409, {
    en: 'The plan has no course with this code',
    es: 'El plan no tiene una asignatura con este código',
  }),
  course_not_offerable: defineReason(409, {
    en: 'No published plan of your program has this course code',
    es: 'Ningún plan publicado de tu programa tiene este código',
  }),
  unknown_room: defineReason(409, {
    en: 'No room has this name. The registrar adds rooms',
    es: 'Ningún aula tiene este nombre. Registro Académico agrega las aulas',
  }),
  unknown_teacher: defineReason<{ name: string }>(409, {
    en: ({ name }) =>
      `${name} is not the e-mail, document or name of exactly one teacher`,
    es: ({ name }) =>
      `${name} no es el correo, documento o nombre de un único docente`,
  }),
  unknown_section: defineReason(409, {
    en: 'The term has no such section. Import the sections first',
    es: 'El periodo no tiene este grupo. Importa primero los grupos',
  }),
  too_many_slots: defineReason<{ limit: number }>(400, {
    en: ({ limit }) => `A section meets at most ${limit} times a week`,
    es: ({ limit }) => `Un grupo tiene máximo ${limit} clases a la semana`,
  }),
  reference_taken: defineReason(409, {
    field: 'reference',
    en: 'Another section of the term has this reference',
    es: 'Otro grupo del periodo tiene esta referencia',
  }),
  not_on_roster: defineReason(409, {
    en: 'Nobody enrolled in the section has this code',
    es: 'Nadie con matrícula en el grupo tiene este código',
  }),
};
