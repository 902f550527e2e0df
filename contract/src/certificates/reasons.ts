import { defineReason } from '../core';
import type { CertificateKind } from './schemas';

export const certificatesReasons = {
  nothing_to_certify: defineReason<{ kind: CertificateKind }>(409, {
    en: ({ kind }) =>
      ({
        enrollment: 'You have no current enrollment to certify',
        grades: 'You have no final grades to certify yet',
        degree: 'You have no degree to certify yet',
      })[kind],
    es: ({ kind }) =>
      ({
        enrollment: 'No tienes una matrícula vigente que certificar',
        grades: 'Aún no tienes notas definitivas que certificar',
        degree: 'Aún no tienes un título que certificar',
      })[kind],
  }),
  holder_unnamed: defineReason(409, {
    en: 'Enter your full name in your profile first',
    es: 'Primero escribe tu nombre completo en tu perfil',
  }),
  institution_unnamed: defineReason(409, {
    en: "Certificates need the institution's name. Ask the registrar to set it",
    es: 'Los certificados necesitan el nombre de la institución. Pide a Registro Académico que lo configure',
  }),
  certificate_revoked: defineReason(409, {
    en: 'This certificate has been revoked',
    es: 'Este certificado fue revocado',
  }),
};
