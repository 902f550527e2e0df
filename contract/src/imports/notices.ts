import { defineNotice } from '../core';

export const importsNotices = {
  import_ended: defineNotice<{ id: string; fileName: string; done: boolean }>({
    link: ({ id }) => `/imports/${id}`,
    en: ({ fileName, done }) => ({
      title: `${fileName} ${done ? 'was imported' : 'could not be imported'}`,
      body: done
        ? 'See what was added and changed.'
        : 'Nothing was saved. See what to correct.',
    }),
    es: ({ fileName, done }) => ({
      title: `${done ? 'Se importó' : 'No se pudo importar'} ${fileName}`,
      body: done
        ? 'Mira qué se agregó y qué cambió.'
        : 'No se guardó nada. Mira qué hay que corregir.',
    }),
  }),
};
