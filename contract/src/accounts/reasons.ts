import { defineReason } from '../core';

export const accountsReasons = {
  code_format: defineReason(400, {
    en: 'Enter the 6 digits of the code',
    es: 'Escribe los 6 dígitos del código',
  }),
  code_or_password: defineReason(400, {
    en: 'Give either a code or a password',
    es: 'Envía un código o una contraseña',
  }),
  wrong_code: defineReason(401, {
    field: 'code',
    en: 'That code is wrong or has expired. Check it, or ask for a new one',
    es: 'El código es incorrecto o ya venció. Revísalo o pide uno nuevo',
  }),
  wrong_credentials: defineReason(401, {
    en: 'The e-mail or password is wrong',
    es: 'El correo o la contraseña son incorrectos',
  }),
  account_disabled: defineReason(403, {
    en: 'This account is disabled. Contact the registrar',
    es: 'Esta cuenta está desactivada. Comunícate con Registro Académico',
  }),
  wrong_current_password: defineReason(403, {
    field: 'currentPassword',
    en: 'That is not your current password',
    es: 'Esa no es tu contraseña actual',
  }),
  common_password: defineReason(400, {
    field: 'password',
    en: 'That password is too easy to guess. Choose another',
    es: 'Esa contraseña es muy fácil de adivinar. Elige otra',
  }),
  mail_unavailable: defineReason(503, {
    en: 'The code could not be sent. Try again, or use your password',
    es: 'No se pudo enviar el código. Inténtalo de nuevo o usa tu contraseña',
  }),
};
