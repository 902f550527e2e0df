import { commonStates, defineFlow } from '../core';

const { open, closed, withdrawn } = commonStates.feminine;

export const teachingCallFlow = defineFlow({
  subject: 'teaching_call',
  name: {
    en: { one: 'Teaching call', many: 'Teaching calls' },
    es: { one: 'Convocatoria', many: 'Convocatorias' },
  },
  path: '/teaching-calls',
  registrarReadsLog: true,
  states: {
    open,
    closed,
  },
  moves: {
    close: {
      from: ['open'],
      to: 'closed',
      by: ['approver'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Close the call',
        summary:
          'Nobody else can apply. Those who still wait are told that they were not selected, with your comment.',
        done: 'Call closed',
      },
      es: {
        label: 'Cerrar convocatoria',
        summary:
          'Nadie más podrá postularse. A quienes siguen esperando se les avisará que no fueron seleccionados, con tu comentario.',
        done: 'Convocatoria cerrada',
      },
    },
  },
});

const UNDECIDED = ['applied', 'shortlisted'] as const;

export const callApplicationFlow = defineFlow({
  subject: 'call_application',
  name: {
    en: { one: 'Teaching application', many: 'Teaching applications' },
    es: { one: 'Postulación', many: 'Postulaciones' },
  },
  path: '/call-applications',
  ownerRole: 'teacher',
  registrarReadsLog: true,
  states: {
    applied: { en: 'Applied', es: 'Enviada', tone: 'info', pending: true },
    shortlisted: {
      en: 'Shortlisted',
      es: 'Preseleccionada',
      tone: 'waiting',
      pending: true,
    },
    selected: { en: 'Selected', es: 'Seleccionada', tone: 'good' },
    rejected: { en: 'Not selected', es: 'No seleccionada', tone: 'bad' },
    withdrawn,
  },
  moves: {
    reject: {
      from: UNDECIDED,
      to: 'rejected',
      by: ['approver'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Reject',
        summary: 'The teacher gets the decision, with your comment.',
        done: 'Application rejected',
      },
      es: {
        label: 'Descartar',
        summary: 'El docente recibirá la decisión, con tu comentario.',
        done: 'Postulación descartada',
      },
    },
    shortlist: {
      from: ['applied'],
      to: 'shortlisted',
      by: ['approver'],
      comment: 'optional',
      en: {
        label: 'Shortlist',
        summary: 'The teacher is told that they are on the shortlist.',
        done: 'Teacher shortlisted',
      },
      es: {
        label: 'Preseleccionar',
        summary: 'Se le avisará al docente que pasó la preselección.',
        done: 'Postulación preseleccionada',
      },
    },
    select: {
      from: UNDECIDED,
      to: 'selected',
      by: ['approver'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Select',
        summary: 'The teacher takes one of the vacancies, and is told so.',
        done: 'Teacher selected',
      },
      es: {
        label: 'Seleccionar',
        summary: 'El docente ocupará una de las vacantes y recibirá el aviso.',
        done: 'Postulación seleccionada',
      },
    },
    withdraw: {
      from: UNDECIDED,
      to: 'withdrawn',
      by: ['owner'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Withdraw application',
        summary: 'You leave this call, and cannot apply to it again.',
        done: 'Application withdrawn',
      },
      es: {
        label: 'Retirar postulación',
        summary:
          'Sales de esta convocatoria y no podrás volver a postularte a ella.',
        done: 'Postulación retirada',
      },
    },
  },
});
