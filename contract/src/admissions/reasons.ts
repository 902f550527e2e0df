import { defineReason } from '../core';

export const admissionsReasons = {
  consent_required: defineReason(400, {
    en: 'To apply, allow the use of your personal data',
    es: 'Para inscribirte, autoriza el tratamiento de tus datos personales',
  }),
  photo_required: defineReason(400, {
    field: 'photo',
    en: 'Add a photo of your identity document',
    es: 'Agrega una foto de tu documento de identidad',
  }),
  admissions_closed: defineReason(409, {
    en: 'Admissions are closed for that term',
    es: 'Las admisiones de ese periodo están cerradas',
  }),
  already_applied: defineReason(409, {
    en: 'You already have an application to that program for that term',
    es: 'Ya tienes una inscripción a ese programa para ese periodo',
  }),
  already_studying: defineReason(409, {
    en: 'You are already a student of that program',
    es: 'Ya eres estudiante de ese programa',
  }),
};
