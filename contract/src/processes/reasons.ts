import { defineReason } from '../core';

export const processesReasons = {
  open_to_nobody: defineReason(400, {
    en: 'Choose who can start it',
    es: 'Elige quién puede iniciarlo',
  }),
  no_steps: defineReason(400, {
    en: 'Add at least one approval step',
    es: 'Agrega al menos un paso de aprobación',
  }),
  too_few_options: defineReason(400, {
    en: 'Give at least two different options',
    es: 'Escribe al menos dos opciones distintas',
  }),
  invalid_field_key: defineReason(400, {
    en: 'Give each field its own key: a letter, then letters, digits, - or _',
    es: 'Da a cada campo su propia clave: una letra y luego letras, dígitos, - o _',
  }),
  second_course_field: defineReason(400, {
    en: 'A process asks for one course at most',
    es: 'Un trámite pregunta como máximo por una asignatura',
  }),
  teacher_step_needs_course: defineReason(400, {
    en: 'Add a course question, which tells whose teacher decides',
    es: 'Agrega una pregunta de asignatura para saber qué docente decide',
  }),
  built_in_process: defineReason(409, {
    en: 'In a built-in process, only the days allowed can change',
    es: 'En un trámite incorporado solo pueden cambiar los plazos',
  }),
  version_published: defineReason(409, {
    en: 'What has been published stays. You can change or retire the process',
    es: 'Lo publicado se conserva. Puedes modificar o retirar el trámite',
  }),
};
