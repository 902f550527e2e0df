import { commonStates, defineFlow } from '../core';

const { draft } = commonStates.masculine;

export const processFlow = defineFlow({
  subject: 'process',
  name: {
    en: { one: 'Process', many: 'Processes' },
    es: { one: 'Trámite', many: 'Trámites' },
  },
  path: '/processes',
  ownerRole: 'registrar',
  registrarReadsLog: true,
  states: {
    draft,
    published: { en: 'Published', es: 'Publicado', tone: 'good' },
    revised: { en: 'Changed', es: 'Con cambios', tone: 'waiting' },
    retired: { en: 'Retired', es: 'Retirado', tone: 'neutral' },
  },
  moves: {
    retire: {
      from: ['published', 'revised'],
      to: 'retired',
      by: ['owner'],
      comment: 'optional',
      en: {
        label: 'Retire',
        summary:
          'Nobody can start it until you restore it. Requests under way go on to their end.',
        done: 'Process retired',
      },
      es: {
        label: 'Retirar',
        summary:
          'Nadie podrá iniciarlo hasta que lo restablezcas. Las solicitudes en curso siguen hasta el final.',
        done: 'Trámite retirado',
      },
    },
    restore: {
      from: ['retired'],
      to: 'published',
      by: ['owner'],
      en: {
        label: 'Restore',
        summary: 'Its last published version shows under Requests again.',
        done: 'Process restored',
      },
      es: {
        label: 'Restablecer',
        summary:
          'Su última versión publicada volverá a aparecer en Solicitudes.',
        done: 'Trámite restablecido',
      },
    },
    publish: {
      from: ['draft', 'revised'],
      to: 'published',
      by: ['owner'],
      en: {
        label: 'Publish',
        summary:
          'This version shows under Requests at once. Requests already sent keep theirs.',
        done: 'Process published',
      },
      es: {
        label: 'Publicar',
        summary:
          'Esta versión aparecerá de inmediato en Solicitudes. Las solicitudes ya enviadas conservan la suya.',
        done: 'Trámite publicado',
      },
    },
  },
});
