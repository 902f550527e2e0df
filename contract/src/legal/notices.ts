import { defineNotice } from '../core';
import { legalCaseFlow } from './flow';

/** A notice reaches e-mail and a locked phone, so it names a case only by its reference. */
interface Referenced {
  id: string;
  name: string;
}

const link = ({ id }: Referenced): string => `${legalCaseFlow.path}/${id}`;

export const legalNotices = {
  case_assigned: defineNotice<Referenced>({
    link,
    en: ({ name }) => ({
      title: 'A legal matter is now yours',
      body: `You will be reminded of the due dates of ${name}.`,
    }),
    es: ({ name }) => ({
      title: 'Te asignaron un asunto jurídico',
      body: `Te recordaremos los plazos de ${name}.`,
    }),
  }),
  case_handed_over: defineNotice<Referenced>({
    link,
    en: ({ name }) => ({
      title: 'A legal matter has a new owner',
      body: `${name} is no longer yours.`,
    }),
    es: ({ name }) => ({
      title: 'Un asunto jurídico cambió de responsable',
      body: `${name} ya no está a tu cargo.`,
    }),
  }),
};
