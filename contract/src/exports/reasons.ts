import { defineReason } from '../core';

export const exportsReasons = {
  export_too_long: defineReason<{ limit: number }>(413, {
    en: ({ limit }) =>
      `The list has more than ${limit} rows. Filter it, and export it in parts`,
    es: ({ limit }) =>
      `La lista tiene más de ${limit} filas. Fíltrala y expórtala por partes`,
  }),
};
