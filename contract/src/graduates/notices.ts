import { defineNotice } from '../core';

export const graduatesNotices = {
  degree_conferred: defineNotice<{ program: string }>({
    link: () => '/my-degrees',
    en: ({ program }) => ({
      title: 'Congratulations on your degree',
      body: `You have graduated from ${program}. You can now get your degree certificate.`,
    }),
    es: ({ program }) => ({
      title: 'Felicitaciones por tu grado',
      body: `Te graduaste de ${program}. Ya puedes obtener tu certificado de grado.`,
    }),
  }),
};
