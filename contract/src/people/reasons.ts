import { defineReason } from '../core';

export const peopleReasons = {
  email_taken: defineReason(409, {
    field: 'email',
    en: 'Someone already has that e-mail address',
    es: 'Ya hay una persona con ese correo',
  }),
  cannot_disable_self: defineReason(409, {
    en: 'You cannot disable your own account. Ask another registrar',
    es: 'No puedes desactivar tu propia cuenta. Pídeselo a otra persona de Registro Académico',
  }),
  last_registrar: defineReason(409, {
    en: 'This is the last registrar. Name another one first',
    es: 'Es la última persona de Registro Académico. Nombra a otra primero',
  }),
};
