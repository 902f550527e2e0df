import type { offer as en } from '../en/offer';

export const offer: typeof en = {
  title: 'Oferta académica',
  ofTerm: 'Oferta de {{term}}',
  section: 'Grupo',
  sections_one: '{{count}} grupo',
  sections_other: '{{count}} grupos',
  add: 'Nuevo grupo',
  edit: 'Editar grupo',
  saved: 'Grupo guardado',
  search: 'Asignatura, docente o aula',
  openPlans: 'Ir a los planes de estudio',
  codeAndGroup: '{{code}} · Grupo {{group}}',
  courseAndGroup: '{{course}}, grupo {{group}}',
  seats_one: '{{count}} cupo',
  seats_other: '{{count}} cupos',
  seatsTaken_one: '{{enrolled}} de {{count}} cupo ocupado',
  seatsTaken_other: '{{enrolled}} de {{count}} cupos ocupados',
  teacherless_one: '{{count}} grupo necesita docente',
  teacherless_other: '{{count}} grupos necesitan docente',
  moreClashes: 'Abre el grupo para ver más cruces.',
  from: 'desde el {{date}}',
  until: 'hasta el {{date}}',
  lacks: {
    time: 'Horario por definir',
    room: 'Aula por definir',
    teacher: 'Docente por definir',
  },
  filters: {
    draft: 'Borradores',
    clashing: 'Con cruces',
    teacherless: 'Sin docente',
    published: 'Publicados',
    closed: 'Cerrados',
    cancelled: 'Cancelados',
  },
  empty: {
    program:
      'Pide a Registro Académico que te asigne la dirección de un programa.',
    term: 'Pide a Registro Académico que cree un periodo.',
    plan: 'Publica un plan de estudios y luego oferta aquí sus asignaturas.',
    sections: 'Crea los grupos que el programa ofrecerá en este periodo.',
    filter: 'Ningún grupo está en este estado. Prueba otro filtro.',
    room: 'Pide a Registro Académico que agregue las aulas.',
    teacher: 'Pide a Registro Académico que asigne el rol a tus docentes.',
  },
  form: {
    course: 'Asignatura',
    codeAndSemester: '{{code}} · Semestre {{semester}}',
    capacity: 'Cupos',
    time: 'Horario {{number}}',
    addTime: 'Agregar horario',
    days: 'Días',
    startMin: 'Empieza',
    endMin: 'Termina',
    pickTime: '{{what}}: elegir la hora',
    ownRoomOrDates: 'Otra aula u otras fechas',
    ownRoom: 'Aula de este horario',
    startDate: 'Primer día',
    endDate: 'Último día',
    addCoTeacher: 'Agregar docente',
    remove: 'Quitar {{what}}',
    free: 'Libre',
    busy: 'Cruce',
    small: 'Pequeña',
    classIsTold:
      'Si cambias el horario o el aula, se les avisa a los estudiantes.',
    unchecked:
      'No se pudieron revisar los cruces. Se revisan de nuevo al guardar.',
  },
  publish: {
    label: 'Publicar',
    summary:
      'Se abre para matrícula, reserva su aula y se avisa a sus docentes. Después podrás cerrarlo o cancelarlo, pero no eliminarlo.',
    done: 'Grupo publicado',
  },
  close: {
    label: 'Cerrar grupo',
    summary:
      'No recibirá más estudiantes. Los matriculados siguen en él y conserva su aula.',
    done: 'Grupo cerrado',
  },
  reopen: {
    label: 'Reabrir',
    summary: 'Vuelve a recibir estudiantes mientras la matrícula esté abierta.',
    done: 'Grupo reabierto',
  },
  delete: {
    label: 'Eliminar borrador',
    summary: 'El borrador sale de la oferta. Ningún estudiante lo ha visto.',
    done: 'Borrador eliminado',
  },
  cancel: {
    label: 'Cancelar grupo',
    summaryEmpty:
      'No tiene matriculados. Su aula y sus docentes quedan libres.',
    summary_one:
      'Se retira a su estudiante y se le explica el motivo. Su aula y sus docentes quedan libres.',
    summary_other:
      'Se retira a sus {{count}} estudiantes y se les explica el motivo. Su aula y sus docentes quedan libres.',
    done: 'Grupo cancelado',
    strandedHint:
      'Siguen en estas asignaturas y se les pidió buscar otro grupo. La lista queda en el historial.',
  },
  copy: {
    label: 'Copiar {{term}}',
    title: '¿Copiar la oferta de {{term}}?',
    summary:
      'Sus grupos llegan como borradores, con horarios, aulas y docentes. Los que ya existen quedan como están.',
    confirm: 'Copiar como borradores',
    done_one: '{{count}} grupo copiado',
    done_other: '{{count}} grupos copiados',
    skipped_one: '{{count}} ya existía',
    skipped_other: '{{count}} ya existían',
  },
  publishAll: {
    ready_one: '{{count}} borrador sin cruces',
    ready_other: '{{count}} borradores sin cruces',
    label_one: 'Publicarlo',
    label_other: 'Publicarlos',
    title_one: '¿Publicar {{count}} grupo?',
    title_other: '¿Publicar {{count}} grupos?',
    summary:
      'Cada borrador sin cruces se abre para matrícula y ya no se podrá eliminar. Se avisa a sus docentes.',
    done_one: '{{count}} grupo publicado',
    done_other: '{{count}} grupos publicados',
  },
  log: {
    fields: {
      groupLabel: 'Grupo',
      teacher: 'Docente',
      coTeachers: 'Otros docentes',
      room: 'Aula',
      slots: 'Horario',
      stranded: 'Sin su correquisito',
    },
    values: {
      status: {
        draft: 'Borrador',
        published: 'Publicado',
        closed: 'Cerrado',
        cancelled: 'Cancelado',
        deleted: 'Eliminado',
      },
    },
  },
};
