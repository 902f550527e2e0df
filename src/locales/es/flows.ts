import type { flows as en } from '../en/flows';

export const flows: typeof en = {
  pending: 'Aprobaciones pendientes',
  upToDate: 'No tienes nada pendiente',
  upToDateHint: 'Te avisaremos cuando algo necesite tu decisión.',
  since: 'En espera desde el {{when}}',
  timeline: 'Seguimiento',
  comment: 'Comentario',
  log: { fields: { state: 'Estado' } },
};
