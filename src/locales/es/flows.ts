import type { flows as en } from '../en/flows';

export const flows: typeof en = {
  pending: 'Aprobaciones pendientes',
  upToDate: 'No tienes nada pendiente',
  upToDateHint: 'Te avisaremos cuando algo necesite tu decisión.',
  since: 'En espera desde el {{when}}',
  timeline: 'Seguimiento',
  comment: 'Comentario',
  bulk: {
    select: 'Seleccionar',
    selectShown: 'Seleccionar {{count}} de la lista',
    selected: 'Seleccionaste {{count}}',
    clear: 'Quitar la selección',
    mixed:
      'Ningún paso sirve para toda la selección. Filtra primero por estado.',
    done: 'Se aplicó a {{moved}} de {{total}}',
    refused: 'Quedaron sin cambios',
  },
  log: { fields: { state: 'Estado' } },
};
