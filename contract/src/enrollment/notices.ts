import { defineNotice } from '../core';

export const enrollmentNotices = {
  dropped_by_registrar: defineNotice<{
    course: string;
    reason: string;
    termId: string;
    recordId: string;
  }>({
    link: ({ termId, recordId }) =>
      `/enrollment?termId=${termId}&recordId=${recordId}`,
    en: ({ course, reason }) => ({
      title: `The registrar dropped you from ${course}`,
      body: `Reason: ${reason}`,
    }),
    es: ({ course, reason }) => ({
      title: `Registro Académico canceló tu matrícula de ${course}`,
      body: `Motivo: ${reason}`,
    }),
  }),
};
