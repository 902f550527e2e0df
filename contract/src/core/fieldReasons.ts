import { defineReason } from './reason';

interface Limit {
  limit: number;
}

export const fieldReasons = {
  required: defineReason(400, {
    en: 'This is required',
    es: 'Este dato es obligatorio',
  }),
  invalid_value: defineReason(400, {
    en: 'This value is not valid',
    es: 'Este valor no es válido',
  }),
  invalid_email: defineReason(400, {
    en: 'Enter an e-mail address such as name@example.edu',
    es: 'Escribe un correo como nombre@ejemplo.edu',
  }),
  invalid_date: defineReason(400, {
    en: 'Enter a real date as YYYY-MM-DD',
    es: 'Escribe una fecha real como AAAA-MM-DD',
  }),
  implausible_date: defineReason(400, {
    en: 'Enter a year from 1900 to 2199',
    es: 'Escribe un año entre 1900 y 2199',
  }),
  not_a_number: defineReason(400, {
    en: 'Enter a number, with no thousands separator',
    es: 'Escribe un número, sin separador de miles',
  }),
  not_a_whole_number: defineReason(400, {
    en: 'Enter a whole number',
    es: 'Escribe un número entero',
  }),
  unprintable_text: defineReason(400, {
    en: 'This text has characters that cannot be shown. Type it again',
    es: 'Este texto tiene caracteres que no se pueden mostrar. Escríbelo de nuevo',
  }),
  too_short: defineReason<Limit>(400, {
    en: ({ limit }) => `Use at least ${limit} characters`,
    es: ({ limit }) => `Usa al menos ${limit} caracteres`,
  }),
  too_long: defineReason<Limit>(400, {
    en: ({ limit }) => `Use at most ${limit} characters`,
    es: ({ limit }) => `Usa como máximo ${limit} caracteres`,
  }),
  too_low: defineReason<Limit>(400, {
    en: ({ limit }) => `The minimum is ${limit}`,
    es: ({ limit }) => `El mínimo es ${limit}`,
  }),
  too_high: defineReason<Limit>(400, {
    en: ({ limit }) => `The maximum is ${limit}`,
    es: ({ limit }) => `El máximo es ${limit}`,
  }),
};
