import { defineNotice } from '../core';

export const registryNotices = {
  matriculated: defineNotice<{ program: string; studentCode: string }>({
    link: () => '/progress',
    en: ({ program, studentCode }) => ({
      title: `Welcome to ${program}`,
      body: `Your student code is ${studentCode}.`,
    }),
    es: ({ program, studentCode }) => ({
      title: `Te damos la bienvenida a ${program}`,
      body: `Tu código de estudiante es ${studentCode}.`,
    }),
  }),
};
