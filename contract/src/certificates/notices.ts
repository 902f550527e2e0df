import { defineNotice } from '../core';
import { certificateNames } from './kindNames';
import type { CertificateKind } from './schemas';

export const certificatesNotices = {
  certificate_revoked: defineNotice<{
    kind: CertificateKind;
    certificateCode: string;
    reason: string;
  }>({
    link: () => '/my-certificates',
    en: ({ kind, certificateCode, reason }) => ({
      title: `${certificateNames.en[kind]} revoked`,
      body: `${certificateCode} is no longer valid. Reason: ${reason}`,
    }),
    es: ({ kind, certificateCode, reason }) => ({
      title: `${certificateNames.es[kind]} revocado`,
      body: `${certificateCode} ya no es válido. Motivo: ${reason}`,
    }),
  }),
};
