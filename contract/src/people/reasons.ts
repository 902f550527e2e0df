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
  document_on_record: defineReason(403, {
    field: 'docNumber',
    en: 'Only the registrar can change your document number now',
    es: 'Ahora solo Registro Académico puede cambiar tu número de documento',
  }),
  last_registrar: defineReason(409, {
    en: 'This is the last registrar. Name another one first',
    es: 'Es la última persona de Registro Académico. Nombra a otra primero',
  }),
};
