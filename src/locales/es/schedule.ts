import type { schedule as en } from '../en/schedule';

export const schedule: typeof en = {
  title: 'Mi horario',
  view: 'Vista',
  views: { grid: 'Semana', list: 'Lista' },
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  today: 'Hoy',
  groupNamed: 'Grupo {{label}}',
  tomorrow: 'Mañana',
  underWay: 'En curso',
  nextAt: 'Hoy a las {{time}}',
  noneLeft: 'No quedan clases en este periodo.',
  noTimes: 'Tus grupos aún no tienen horario.',
  someDates: 'Solo en algunas fechas',
  notThisWeek: 'Esta semana no hay clase',
  termStarts: 'Este periodo empieza el {{date}}',
  termEnded: 'Este periodo terminó el {{date}}',
  seeOffer: 'Ver la oferta',
  empty: {
    student: 'Matricúlate en un grupo y aquí verás sus clases.',
    teacher:
      'Verás tus grupos aquí cuando se publiquen. Si falta alguno, consulta a la dirección del programa.',
  },
};
