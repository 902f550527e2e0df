import type { enrollment as en } from '../en/enrollment';

export const enrollment: typeof en = {
  title: 'Matrícula',
  search: 'Asignatura o docente',
  termCredits_one: '{{count}} crédito este periodo',
  termCredits_other: '{{count}} créditos este periodo',
  seatsLeft_one: '{{count}} cupo libre',
  seatsLeft_other: '{{count}} cupos libres',
  enroll: 'Matricular',
  enrolledIn: 'Matriculaste {{course}}',
  seeSchedule: 'Ver mi horario',
  closed:
    'La matrícula de {{term}} está cerrada. Para cancelar una asignatura, acude a Registro Académico.',
  semester: 'Sem. {{number}}',
  filters: {
    open: 'Disponibles',
    enrolled: 'Matriculadas',
    waiting: 'En espera',
    passed: 'Aprobadas',
  },
  standings: {
    enrolled: 'Matriculada',
    passed: 'Aprobada',
    waiting: 'En espera',
    elsewhere: 'En otro grupo',
    open: 'Disponible',
    full: 'Sin cupos',
    blocked: 'Bloqueada',
  },
  inactive:
    'Tu registro de estudiante no está activo, así que no puedes matricularte. Acude a Registro Académico.',
  empty: {
    record:
      'Aún no tienes registro de estudiante. Solicítalo en Registro Académico.',
    offer:
      'Aún no hay grupos de tu plan publicados para este periodo. Vuelve más tarde.',
    filter: 'Ningún grupo cumple este filtro.',
    passed: 'Ya aprobaste todas las asignaturas que se ofrecen este periodo.',
    showAll: 'Ver todos los grupos',
  },
  drop: {
    action: 'Cancelar',
    title: '¿Cancelar {{course}}?',
    summary:
      'Tu cupo queda libre. Puedes volver a matricularla mientras la matrícula siga abierta y haya cupos.',
    registrarSummary: 'El cupo queda libre y el estudiante recibe el motivo.',
    neededBy_one: 'Es correquisito de {{courses}}, que se cancela con ella.',
    neededBy_other:
      '{{courses}} dependen de ella como correquisito y se cancelan con ella.',
    confirm_one: 'Cancelar la asignatura',
    confirm_other: 'Cancelar las {{count}} asignaturas',
    done: 'Cancelación registrada',
  },
  swap: {
    action: 'Cambiar',
    title: '¿Cambiarte al grupo {{group}} de {{course}}?',
    summary: 'Solo dejas tu cupo en el grupo {{group}} si consigues este.',
    confirm: 'Cambiar de grupo',
    done: 'Ahora estás en el grupo {{group}}',
  },
  home: {
    title: 'La matrícula está abierta',
    start: 'Elige tus grupos mientras haya cupos.',
    courses_one: '{{count}} asignatura matriculada',
    courses_other: '{{count}} asignaturas matriculadas',
    available_one: '{{count}} asignatura disponible para ti',
    available_other: '{{count}} asignaturas disponibles para ti',
  },
  record: {
    title: 'Matrículas',
    empty: 'Aquí aparecen los grupos que matricule este estudiante.',
    graded: 'Calificada',
    enrolledOn: 'Matriculada el {{when}}',
    droppedOn: 'Cancelada el {{when}}',
  },
  log: {
    fields: { enrollment: 'Matrícula', extraSeat: 'Sobrecupo' },
    values: {
      enrollment: {
        waiting: 'En lista de espera',
        active: 'Activa',
        dropped: 'Cancelada',
      },
    },
  },
};
