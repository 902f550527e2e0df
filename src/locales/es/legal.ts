import type { legal as en } from '../en/legal';

export const legal: typeof en = {
  title: 'Procesos y contratos',
  matter: 'Asunto jurídico',
  add: 'Nuevo proceso o contrato',
  edit: 'Editar o reasignar',
  saved: 'Asunto guardado',
  search: 'Referencia, título o parte',
  empty:
    'Registra un proceso o un contrato. Solo la oficina jurídica podrá leerlo.',
  noneFiltered: 'Ningún asunto cumple estos filtros. Prueba con otros.',
  only: {
    label: 'Mostrar solo',
    mine: 'A mi cargo',
    case: 'Procesos',
    contract: 'Contratos',
  },
  reference: 'Referencia',
  ownedBy: 'A cargo de {{name}}',
  needsOwner:
    'Su responsable ya no está en la oficina. Hasta que lo reasignes, los recordatorios llegarán a toda la oficina.',
  confidential:
    'Los correos y los avisos nunca muestran el título ni las partes.',
  firstDue: 'Primer plazo',
  firstDueHint: 'Podrás agregar más después de guardar.',
  delete: {
    summary:
      'Solo para un asunto registrado por error. Sus plazos también se eliminarán.',
    done: 'Asunto eliminado',
  },
  agenda: {
    title: 'Agenda',
    next: 'Plazos de la oficina',
    onlyMine: 'Solo los asuntos a mi cargo',
    empty: 'Agrega plazos a un proceso o un contrato y aparecerán aquí.',
  },
  deadlines: {
    title: 'Plazos',
    one: 'Plazo',
    add: 'Agregar plazo',
    hint: 'Se le avisa al responsable 7 días antes, el día anterior y el mismo día.',
    none: 'No tiene plazos.',
    example: 'Contestar la demanda',
    done: 'Cumplido · vencía el {{date}}',
    saved: 'Plazo guardado',
    delete: 'Eliminar plazo',
    deleted: 'Plazo eliminado',
    unmet_one: 'Hay {{count}} plazo sin cumplir',
    unmet_other: 'Hay {{count}} plazos sin cumplir',
  },
  notes: {
    title: 'Notas',
    add: 'Agregar nota',
    none: 'Anota cada audiencia, escrito y llamada, para que cualquiera en la oficina pueda retomarlo.',
    earlier: 'Ver anteriores',
    date: 'Fecha',
    body: 'Nota',
    permanent: 'Una nota guardada no se puede editar ni eliminar.',
    saved: 'Nota guardada',
  },
  log: {
    fields: {
      kind: 'Tipo',
      parties: 'Partes',
      caseOwner: 'Responsable',
    },
    values: {
      kind: {
        case: 'Proceso',
        contract: 'Contrato',
      },
    },
  },
};
