import { commonStates, defineFlow } from '../core';

const { draft, submitted, returned, approved, rejected, withdrawn } =
  commonStates.feminine;

export const requestFlow = defineFlow({
  subject: 'request',
  name: {
    en: { one: 'Request', many: 'Requests' },
    es: { one: 'Solicitud', many: 'Solicitudes' },
  },
  path: '/requests',
  states: {
    draft,
    submitted,
    returned,
    approved,
    rejected,
    withdrawn,
  },
  moves: {
    withdraw: {
      from: ['submitted', 'returned'],
      to: 'withdrawn',
      by: ['owner'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Withdraw',
        summary: 'The request ends without a decision. You can make a new one.',
        done: 'Request withdrawn',
      },
      es: {
        label: 'Retirar',
        summary: 'La solicitud termina sin decisión. Podrás hacer una nueva.',
        done: 'Solicitud retirada',
      },
    },
    submit: {
      from: ['draft', 'returned'],
      to: 'submitted',
      by: ['owner'],
      comment: 'optional',
      en: {
        label: 'Submit',
        summary:
          'It goes to its first step, and you can change it again only if it is returned.',
        done: 'Request submitted',
      },
      es: {
        label: 'Enviar',
        summary:
          'Irá a su primer paso y solo podrás cambiarla si te la devuelven.',
        done: 'Solicitud enviada',
      },
    },
    reject: {
      from: ['submitted'],
      to: 'rejected',
      by: ['approver'],
      comment: 'required',
      irreversible: true,
      en: {
        label: 'Reject',
        summary: 'The request ends here. Tell the requester why.',
        done: 'Request rejected',
      },
      es: {
        label: 'Rechazar',
        summary:
          'La solicitud termina aquí. Explica el motivo a quien la hizo.',
        done: 'Solicitud rechazada',
      },
    },
    return: {
      from: ['submitted'],
      to: 'returned',
      by: ['approver'],
      comment: 'required',
      en: {
        label: 'Return',
        summary:
          'Say what to change. Once sent again, it starts from its first step.',
        done: 'Request returned',
      },
      es: {
        label: 'Devolver',
        summary:
          'Indica qué debe cambiar. Al enviarse de nuevo, empezará desde el primer paso.',
        done: 'Solicitud devuelta',
      },
    },
    approve: {
      from: ['submitted'],
      to: 'approved',
      by: ['approver'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Approve',
        summary: 'You approve this step, and the requester is told.',
        done: 'Approval recorded',
      },
      es: {
        label: 'Aprobar',
        summary: 'Apruebas este paso y le avisamos a quien hizo la solicitud.',
        done: 'Aprobación registrada',
      },
    },
  },
});
