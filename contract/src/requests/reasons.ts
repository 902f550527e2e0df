import { defineReason } from '../core';

export const requestsReasons = {
  process_closed: defineReason(409, {
    en: 'This process is not taking requests',
    es: 'Este trámite no está recibiendo solicitudes',
  }),
  unknown_answer: defineReason(400, {
    en: 'The form does not ask for that. Check its questions and send it again',
    es: 'El formulario no pide ese dato. Revisa sus preguntas y envíalo de nuevo',
  }),
  answer_required: defineReason<{ label: string }>(400, {
    en: ({ label }) => `“${label}” is required`,
    es: ({ label }) => `Falta completar «${label}»`,
  }),
  request_locked: defineReason(409, {
    en: 'A request that has been sent changes only if it is returned',
    es: 'Una solicitud enviada solo se puede cambiar si la devuelven',
  }),
  request_not_draft: defineReason(409, {
    en: 'Only a draft can be deleted',
    es: 'Solo se puede eliminar un borrador',
  }),
  already_requested: defineReason(409, {
    en: 'You already have a request for this under way',
    es: 'Ya tienes una solicitud igual en curso',
  }),
  section_not_eligible: defineReason(409, {
    en: 'This request cannot be made for that course. Choose one from the list',
    es: 'Esta solicitud no aplica para esa asignatura. Elige una de la lista',
  }),
  needs_active_record: defineReason(409, {
    en: 'Only an active student can take a leave of absence',
    es: 'Solo un estudiante activo puede pedir reserva de cupo',
  }),
  no_longer_enrolled: defineReason(409, {
    en: 'The student is no longer enrolled in this section',
    es: 'El estudiante ya no está matriculado en este grupo',
  }),
  not_an_attachment: defineReason(400, {
    en: 'Use a file in PDF, JPEG or PNG format',
    es: 'Usa un archivo en formato PDF, JPEG o PNG',
  }),
  damaged_pdf: defineReason(400, {
    en: 'This PDF is incomplete. Save it again, or choose another',
    es: 'Este PDF está incompleto. Guárdalo de nuevo o elige otro',
  }),
};
