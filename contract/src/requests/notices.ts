import { defineNotice } from '../core';

export const requestsNotices = {
  appealed_score_stands: defineNotice<{ id: string; course: string }>({
    link: ({ id }) => `/requests/${id}`,
    en: ({ course }) => ({
      title: `Your final score in ${course} stands`,
      body: 'The teacher reviewed it after your appeal, and did not change it.',
    }),
    es: ({ course }) => ({
      title: `Tu nota definitiva de ${course} se mantiene`,
      body: 'Tu docente la revisó por tu solicitud y no la cambió.',
    }),
  }),
};
