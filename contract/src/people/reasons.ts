import { defineReason } from '../core';

export const peopleReasons = {
  email_taken: defineReason(409, {
    en: 'Someone already has that e-mail address',
    es: 'Ya hay una persona con ese correo',
  }),
  last_registrar: defineReason(409, {
    en: 'This is the last registrar. Name another one first',
    es: 'Es la última persona de Registro Académico. Nombra a otra primero',
  }),
};
