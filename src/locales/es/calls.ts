import type { calls as en } from '../en/calls';

export const calls: typeof en = {
  title: 'Convocatorias',
  one: 'Convocatoria',
  add: 'Nueva convocatoria',
  edit: 'Editar convocatoria',
  publish: 'Publicar convocatoria',
  published: 'Convocatoria publicada',
  saved: 'Convocatoria guardada',
  search: 'Título de la convocatoria',
  empty:
    'Cuando un programa busque docentes, verás su convocatoria aquí y en Inicio.',
  emptyForDirector:
    'Publica una convocatoria con el perfil que necesitas y los docentes podrán postularse hasta la fecha límite.',
  noProgram:
    'Pide a Registro Académico que te asigne la dirección de un programa.',
  filters: {
    accepting: 'Abiertas',
    applied: 'Mis postulaciones',
    open: 'Abiertas',
    closed: 'Cerradas',
  },
  openCalls: 'Convocatorias abiertas',
  seeAll: 'Ver todas las abiertas',
  titleExample: 'Docente de Bases de Datos',
  profileHint: 'La formación, la experiencia y la disponibilidad que pides.',
  deadlineHint: 'Se reciben postulaciones hasta el final de ese día.',
  applyBy: 'Abierta hasta el {{date}}',
  lastDay: 'Hoy es el último día para postularse',
  deadlineWas: 'Fecha límite: {{date}}',
  deciding: 'En selección',
  vacancies_one: '{{count}} vacante',
  vacancies_other: '{{count}} vacantes',
  filled_one: '{{selected}} de {{count}} vacante ocupada',
  filled_other: '{{selected}} de {{count}} vacantes ocupadas',
  received_one: '{{count}} postulación',
  received_other: '{{count}} postulaciones',
  waiting: '{{waiting}} por decidir',
  stillWaiting_one: '{{count}} docente sigue esperando.',
  stillWaiting_other: '{{count}} docentes siguen esperando.',
  candidates: {
    title: 'Postulaciones',
    see: 'Ver postulaciones',
    empty: 'Te avisaremos cuando un docente se postule.',
    noneInState: 'Ninguna postulación tiene este estado. Prueba otro filtro.',
  },
  application: {
    title: 'Postulación',
    apply: 'Postularme',
    see: 'Ver mi postulación',
    yours: 'Tu postulación: {{state}}',
    note: 'Resumen de tu hoja de vida',
    noteHint:
      'Tu formación y experiencia afines al perfil. Te postulas una sola vez y después no podrás editarlo.',
    send: 'Enviar postulación',
    sent: 'Postulación enviada',
    none: 'Postúlate a una convocatoria abierta y sigue aquí la respuesta.',
  },
  log: {
    fields: {
      title: 'Título',
      profile: 'Perfil',
      vacancies: 'Vacantes',
      deadline: 'Fecha límite',
    },
  },
};
