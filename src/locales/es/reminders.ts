import type { reminders as en } from '../en/reminders';

export const reminders: typeof en = {
  periods: {
    overdue: 'Vencidos',
    week: 'Esta semana',
    later: 'Más adelante',
  },
  due: {
    on: 'Vence el {{date}}',
    today: 'Vence hoy',
    tomorrow: 'Vence mañana',
    soon: 'Vence en {{count}} días',
    ago_one: 'Venció ayer',
    ago_other: 'Venció hace {{count}} días',
  },
  nothingDue: 'Sin vencimientos',
  seeAll: 'Ver todos',
  what: 'Descripción',
  edit: 'Editar {{title}}',
  ticked: 'Marcado como cumplido',
  unticked: 'Marcado de nuevo como pendiente',
  deleteSummary: 'Saldrá de la agenda y no habrá más recordatorios.',
  log: {
    fields: {
      title: 'Título',
      due: 'Fecha límite',
      done: 'Cumplido',
      removedDeadline: 'Se eliminó',
    },
  },
};
