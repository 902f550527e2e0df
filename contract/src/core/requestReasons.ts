import { defineReason } from './reason';

export const requestReasons = {
  malformed: defineReason(400, {
    en: 'The request could not be read',
    es: 'No se pudo leer la solicitud',
  }),
  not_writable: defineReason<{ field: string }>(400, {
    en: ({ field }) => `“${field}” cannot be set with this request`,
    es: ({ field }) => `«${field}» no se puede definir con esta solicitud`,
  }),
  unauthenticated: defineReason(401, {
    en: 'Sign in to continue',
    es: 'Inicia sesión para continuar',
  }),
  forbidden: defineReason(403, {
    en: 'You do not have access to this',
    es: 'No tienes acceso a esto',
  }),
  not_found: defineReason(404, {
    en: 'This record is not available',
    es: 'Este registro no está disponible',
  }),
  broken_reference: defineReason(409, {
    en: 'A related record is missing or still in use',
    es: 'Un registro relacionado no existe o sigue en uso',
  }),
  against_rule: defineReason(409, {
    en: 'This conflicts with what is already recorded',
    es: 'Esto entra en conflicto con lo ya registrado',
  }),
  retry_key_reused: defineReason(409, {
    en: 'This Idempotency-Key was used for a different request',
    es: 'Esta Idempotency-Key se usó en otra solicitud',
  }),
  too_large: defineReason(413, {
    en: 'The request is too large',
    es: 'La solicitud es demasiado grande',
  }),
  file_too_large: defineReason<{ megabytes: number }>(413, {
    en: ({ megabytes }) => `The file is larger than ${megabytes} MB`,
    es: ({ megabytes }) => `El archivo pesa más de ${megabytes} MB`,
  }),
  not_an_image: defineReason(400, {
    en: 'Use a photo in JPEG or PNG format',
    es: 'Usa una foto en formato JPEG o PNG',
  }),
  damaged_image: defineReason(400, {
    en: 'This photo is damaged. Take it again, or choose another',
    es: 'Esta foto está dañada. Tómala de nuevo o elige otra',
  }),
  too_many_pixels: defineReason<{ megapixels: number }>(413, {
    en: ({ megapixels }) => `Use a photo of at most ${megapixels} megapixels`,
    es: ({ megapixels }) => `Usa una foto de máximo ${megapixels} megapíxeles`,
  }),
  too_many_requests: defineReason<{ retryAfter: number }>(429, {
    en: ({ retryAfter }) =>
      `Too many attempts. Try again in ${Math.ceil(retryAfter / 60)} min`,
    es: ({ retryAfter }) =>
      `Demasiados intentos. Vuelve a intentarlo en ${Math.ceil(retryAfter / 60)} min`,
  }),
  server_error: defineReason(500, {
    en: 'Something went wrong on the server. Try again',
    es: 'Algo falló en el servidor. Inténtalo de nuevo',
  }),
  unavailable: defineReason<{ retryAfter: number }>(503, {
    en: 'The server is busy. Try again in a few seconds',
    es: 'El servidor está ocupado. Inténtalo de nuevo en unos segundos',
  }),
};
