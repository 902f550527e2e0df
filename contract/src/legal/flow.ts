import { commonStates, defineFlow } from '../core';

const { open, closed } = commonStates.masculine;

// Any officer makes any move. Each is silent because the usual notice would mail its comment.
const byTheOffice = { by: ['owner'], silent: true } as const;

export const legalCaseFlow = defineFlow({
  subject: 'legal_case',
  name: {
    en: { one: 'Legal matter', many: 'Legal matters' },
    es: { one: 'Asunto jurídico', many: 'Asuntos jurídicos' },
  },
  path: '/legal-cases',
  ownerRole: 'legal_officer',
  states: {
    open,
    in_progress: { en: 'In progress', es: 'En trámite', tone: 'waiting' },
    closed,
  },
  moves: {
    close: {
      ...byTheOffice,
      from: ['open', 'in_progress'],
      to: 'closed',
      comment: 'optional',
      en: {
        label: 'Close matter',
        summary:
          'It leaves the agenda and its reminders stop. You can reopen it.',
        done: 'Matter closed',
      },
      es: {
        label: 'Cerrar asunto',
        summary:
          'Saldrá de la agenda y no habrá más recordatorios. Podrás reabrirlo.',
        done: 'Asunto cerrado',
      },
    },
    start: {
      ...byTheOffice,
      from: ['open'],
      to: 'in_progress',
      en: {
        label: 'Start work',
        summary: 'It shows as in progress, and can no longer be deleted.',
        done: 'Work started',
      },
      es: {
        label: 'Iniciar trámite',
        summary: 'Quedará en trámite y ya no se podrá eliminar.',
        done: 'Trámite iniciado',
      },
    },
    reopen: {
      ...byTheOffice,
      from: ['closed'],
      to: 'in_progress',
      comment: 'optional',
      en: {
        label: 'Reopen',
        summary:
          'Its unmet due dates return to the agenda, with their reminders.',
        done: 'Matter reopened',
      },
      es: {
        label: 'Reabrir',
        summary:
          'Sus plazos sin cumplir volverán a la agenda, con sus recordatorios.',
        done: 'Asunto reabierto',
      },
    },
  },
});
