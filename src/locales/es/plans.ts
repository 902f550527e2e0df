import type { plans as en } from '../en/plans';

export const plans: typeof en = {
  title: 'Planes de estudio',
  plan: 'Plan de estudios',
  planVersion: 'Plan de estudios · Versión {{version}}',
  context: 'Versión {{version}} · {{credits}}',
  add: 'Nuevo plan en blanco',
  start: 'Crear el plan de estudios',
  searchPrograms: 'Nombre del programa',
  searchCourses: 'Asignatura o código',
  noProgram:
    'Aún no diriges ningún programa. Pídele a Registro Académico que te asigne uno.',
  checkAgain: 'Volver a revisar',
  semester: 'Semestre {{semester}}',
  semesterShort: 'Sem. {{semester}}',
  electives: 'Electivas',
  electivesApart: 'Las electivas suman en su bloque',
  courses_one: '{{count}} asignatura',
  courses_other: '{{count}} asignaturas',
  credits_one: '{{count}} crédito',
  credits_other: '{{count}} créditos',
  toGraduate_one: '{{count}} crédito para el grado',
  toGraduate_other: '{{count}} créditos para el grado',
  empty: {
    director:
      'Organiza las asignaturas por semestre. Para tener estudiantes y grupos necesitas un plan publicado.',
    registrar:
      'Los planes aparecen aquí a medida que la dirección de cada programa los crea y los publica.',
  },
  standing: {
    draft: 'Falta terminarlo y publicarlo',
    current: 'Vigente para estudiantes nuevos',
    earlier: 'Sigue rigiendo para sus estudiantes',
  },
  course: {
    title: 'Asignatura',
    add: 'Nueva asignatura',
    addTo: 'Agregar al semestre {{semester}}',
    addFirst:
      'Agrega la primera asignatura. Después podrás arrastrarla a otro semestre.',
    none: 'La dirección del programa aún no ha agregado asignaturas.',
    code: 'Código',
    codeHint: 'El mismo código en otro plan o versión es la misma asignatura.',
    credits: 'Créditos',
    semester: 'Semestre',
    groupHint:
      'Sin bloque, la asignatura es obligatoria. Con bloque, su semestre es una sugerencia.',
    minCredits: 'Mínimo de créditos aprobados',
    minCreditsHint: 'Los que hay que haber aprobado antes de cursarla.',
    needsCredits_one: 'Exige {{count}} crédito aprobado',
    needsCredits_other: 'Exige {{count}} créditos aprobados',
    electiveOf: 'Electiva · {{group}}',
    suggestedIn: 'Sugerida en el semestre {{semester}}',
    saved: 'Asignatura guardada',
  },
  requisites: {
    late: '{{name}} llega tarde: está en el semestre {{semester}}',
    pre: {
      title: 'Prerrequisitos',
      add: 'Agregar prerrequisito',
      hint: 'Hay que aprobarlos antes.',
    },
    co: {
      title: 'Correquisitos',
      add: 'Agregar correquisito',
      hint: 'Se aprueban antes o se cursan en el mismo periodo.',
    },
  },
  group: {
    title: 'Bloque de electivas',
    add: 'Nuevo bloque',
    addFirst:
      'Crea un bloque con los créditos que exige y agrégale las asignaturas que se pueden elegir.',
    none: 'Este plan no tiene electivas.',
    addCourse: 'Agregar electiva',
    requiredCredits: 'Créditos exigidos',
    requiredCreditsHint:
      'Los que cada estudiante debe aprobar entre sus asignaturas para graduarse.',
    needs_one: 'Exige {{count}} crédito · ofrece {{offered}}',
    needs_other: 'Exige {{count}} créditos · ofrece {{offered}}',
    short: 'Para publicar, agrega electivas o baja los créditos exigidos.',
    saved: 'Bloque guardado',
  },
  drag: {
    title: 'Suéltala en un semestre',
    cancelHint: 'Si la sueltas por fuera, se queda donde está.',
    target: 'Mover al semestre {{semester}}',
    here: 'Está aquí',
    done: '{{name}} pasó al semestre {{semester}}',
  },
  publish: {
    action: 'Publicar',
    title: '¿Publicar la versión {{version}}?',
    summary:
      'Podrá recibir estudiantes y podrás ofertar sus asignaturas. Cualquier cambio posterior exige una nueva versión.',
    misplaced_one: '{{count}} asignatura tiene un requisito que llega tarde',
    misplaced_other:
      '{{count}} asignaturas tienen un requisito que llega tarde',
    done: 'Plan publicado',
  },
  newVersion: {
    action: 'Nueva versión',
    title: '¿Crear una nueva versión?',
    summary:
      'Empieza como un borrador copiado de la versión {{version}}. Cada estudiante sigue en la versión que tiene.',
    confirm: 'Crear el borrador',
    done: 'Borrador creado',
  },
  delete: {
    draft: {
      action: 'Eliminar el borrador',
      title: '¿Eliminar este borrador?',
      summary:
        'Se eliminan también sus asignaturas, requisitos y bloques de electivas. Las demás versiones no cambian.',
      done: 'Borrador eliminado',
    },
    course: {
      action: 'Eliminar la asignatura',
      title: '¿Eliminar esta asignatura?',
      summary: 'Solo sale de este borrador. No es requisito de ninguna otra.',
      requiredBy: 'Sale de este borrador y deja de ser requisito de: {{names}}',
      done: 'Asignatura eliminada',
    },
    group: {
      action: 'Eliminar el bloque',
      title: '¿Eliminar este bloque?',
      summary: 'Sus créditos dejarán de exigirse para el grado.',
      done: 'Bloque eliminado',
    },
  },
  log: {
    fields: {
      status: 'Estado',
    },
    values: {
      status: {
        draft: 'Borrador',
        published: 'Publicado',
        deleted: 'Eliminado',
      },
    },
  },
};
