import type { InBothLanguages } from '../core';
import type { CertificateKind } from './schemas';

export const certificateNames: InBothLanguages<
  Record<CertificateKind, string>
> = {
  en: {
    enrollment: 'Certificate of enrollment',
    grades: 'Certificate of grades',
    degree: 'Degree certificate',
  },
  es: {
    enrollment: 'Certificado de matrícula',
    grades: 'Certificado de notas',
    degree: 'Certificado de grado',
  },
};
