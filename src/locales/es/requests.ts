import { MAX_DOCUMENT_MEGABYTES } from '@aulario/contract';
import type { requests as en } from '../en/requests';

export const requests: typeof en = {
  title: 'Solicitudes',
  one: 'Solicitud',
  add: 'Nueva solicitud',
  edit: 'Editar solicitud',
  submit: 'Enviar',
  saved: 'Guardada, aún sin enviar',
  check: 'Revisa las respuestas marcadas.',
  underWay: 'Mis solicitudes en curso',
  answers: 'Respuestas',
  unanswered: 'Sin respuesta',
  section: '{{courseName}} · Grupo {{groupLabel}} · {{termName}}',
  step: 'Paso {{step}} de {{stepCount}} · {{role}}',
  returned: 'Devuelta: {{comment}}',
  correct: 'Corregir y responder',
  reply: 'Tu respuesta',
  replyHint: 'Va con la solicitud al enviarla. El borrador no la guarda.',
  deleteSummary: 'Se eliminarán sus respuestas y archivos.',
  tabs: {
    start: 'Nueva',
    mine: 'Las mías',
    decided: 'Las que decidí',
  },
  empty: {
    start:
      'No hay trámites para tu rol. Consulta lo que necesites con Registro Académico.',
    mine: 'Elige un trámite en «Nueva». Aquí podrás seguirlo.',
    decided: 'Aquí queda lo que decidas en «Aprobaciones pendientes».',
  },
  noSections: {
    grade_appeal: 'Aún no tienes notas definitivas para revisar.',
    extra_seat: 'Ningún grupo que puedas matricular ahora está lleno.',
    taken: 'No estás cursando ninguna asignatura.',
  },
  appeal: {
    score: 'Nota antes de la revisión: {{score}}',
    pending: 'Falta que el docente la revise y entregue las notas de nuevo.',
    lapsed:
      'El plazo de la revisión venció y la nota no cambió. Pide a Registro Académico que reabra las notas.',
    stands: 'Tras la revisión, la nota se mantiene en {{score}}.',
    changed: 'Tras la revisión, la nota quedó en {{score}}.',
  },
  seats: {
    taken:
      '{{enrolled}} de {{capacity}} cupos ocupados · {{waiting}} en espera',
    room_one: 'Su aula tiene {{count}} puesto',
    room_other: 'Su aula tiene {{count}} puestos',
  },
  effects: {
    grade_appeal:
      'Se reabrirán las notas del grupo para que su docente las corrija.',
    late_drop: 'Se cancelará la matrícula del estudiante en esta asignatura.',
    extra_seat:
      'El grupo tendrá un cupo más y el estudiante quedará matriculado.',
    leave_of_absence:
      'El estudiante quedará en reserva de cupo y se cancelarán sus asignaturas sin nota definitiva.',
  },
  file: {
    choose: 'Elegir archivo',
    download: 'Descargar {{name}}',
    denied:
      'Aulario no tiene permiso para usar la cámara o tus fotos. Dalo en los ajustes del teléfono o elige un archivo.',
    unavailable: 'No se pudo obtener el archivo así. Prueba de otra forma.',
    too_large: `Ese archivo pesa más de ${MAX_DOCUMENT_MEGABYTES} MB. Elige otro.`,
    wrong_format: 'Ese archivo no es PDF, JPEG ni PNG. Elige otro.',
  },
};
