import { defineNotice } from '../core';

interface AboutHold {
  reason: string;
  recordId: string;
}

const link = ({ recordId }: AboutHold): string =>
  `/enrollment?recordId=${recordId}`;

export const registrationNotices = {
  hold_placed: defineNotice<AboutHold>({
    link,
    en: ({ reason }) => ({
      title: 'The registrar put your enrollment on hold',
      body: `Reason: ${reason}`,
    }),
    es: ({ reason }) => ({
      title: 'Registro Académico bloqueó tu matrícula',
      body: `Motivo: ${reason}`,
    }),
  }),
  hold_lifted: defineNotice<AboutHold>({
    link,
    en: ({ reason }) => ({
      title: 'A hold on your enrollment was lifted',
      body: `It had been placed for: ${reason}`,
    }),
    es: ({ reason }) => ({
      title: 'Se levantó un bloqueo de tu matrícula',
      body: `Se había puesto por: ${reason}`,
    }),
  }),
};
