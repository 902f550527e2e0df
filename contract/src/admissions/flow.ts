import { commonStates, defineFlow } from '../core';

const { submitted, rejected, withdrawn } = commonStates.feminine;

export const applicationFlow = defineFlow({
  subject: 'application',
  name: {
    en: { one: 'Application', many: 'Applications' },
    es: { one: 'Inscripción', many: 'Inscripciones' },
  },
  path: '/applications',
  registrarReadsLog: true,
  states: {
    submitted,
    under_review: {
      en: 'Under review',
      es: 'En revisión',
      tone: 'waiting',
      pending: true,
    },
    admitted: { en: 'Admitted', es: 'Admitida', tone: 'good', pending: true },
    matriculated: { en: 'Matriculated', es: 'Con matrícula', tone: 'good' },
    rejected,
    withdrawn,
  },
  moves: {
    review: {
      from: ['submitted'],
      to: 'under_review',
      by: ['approver'],
      en: {
        label: 'Start review',
        summary: 'The applicant is told that the review has begun.',
        done: 'Review started',
      },
      es: {
        label: 'Iniciar revisión',
        summary: 'Se le avisará al aspirante que la revisión comenzó.',
        done: 'Revisión iniciada',
      },
    },
    reject: {
      from: ['submitted', 'under_review'],
      to: 'rejected',
      by: ['approver'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Reject',
        summary: 'The applicant gets the decision, with your comment.',
        done: 'Application rejected',
      },
      es: {
        label: 'Rechazar',
        summary: 'El aspirante recibirá la decisión, con tu comentario.',
        done: 'Inscripción rechazada',
      },
    },
    admit: {
      from: ['submitted', 'under_review'],
      to: 'admitted',
      by: ['approver'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Admit',
        summary:
          'The applicant gets the decision, with your comment, and the registrar can matriculate them.',
        done: 'Applicant admitted',
      },
      es: {
        label: 'Admitir',
        summary:
          'El aspirante recibirá la decisión, con tu comentario, y Registro Académico podrá hacer su matrícula.',
        done: 'Inscripción admitida',
      },
    },
    lapse: {
      from: ['admitted'],
      to: 'withdrawn',
      by: ['approver'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Release the place',
        summary:
          'For an applicant who did not come to matriculate. The application is withdrawn, and they are told, with your comment.',
        done: 'Place released',
      },
      es: {
        label: 'Liberar el cupo',
        summary:
          'Para quien no se presentó a la matrícula. La inscripción queda retirada y se le avisará, con tu comentario.',
        done: 'Cupo liberado',
      },
    },
    matriculate: {
      from: ['admitted'],
      to: 'matriculated',
      by: ['approver'],
      irreversible: true,
      silent: true,
      en: {
        label: 'Matriculate',
        summary:
          "The applicant becomes a student on the program's current plan, with the name and document of the application.",
        done: 'Student matriculated',
      },
      es: {
        label: 'Matricular',
        summary:
          'El aspirante será estudiante del plan vigente del programa, con el nombre y el documento de su inscripción.',
        done: 'Matrícula registrada',
      },
    },
    withdraw: {
      from: ['submitted', 'under_review', 'admitted'],
      to: 'withdrawn',
      by: ['owner'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Withdraw application',
        summary:
          'You give up this application. You can apply again while admissions are open.',
        done: 'Application withdrawn',
      },
      es: {
        label: 'Retirar inscripción',
        summary:
          'Renuncias a esta inscripción. Podrás inscribirte de nuevo mientras las admisiones estén abiertas.',
        done: 'Inscripción retirada',
      },
    },
  },
});
