import { commonStates, defineFlow } from '../core';

const { draft, submitted, returned, approved } = commonStates.masculine;

export const workPlanFlow = defineFlow({
  subject: 'work_plan',
  name: {
    en: { one: 'Work plan', many: 'Work plans' },
    es: { one: 'Plan de trabajo', many: 'Planes de trabajo' },
  },
  path: '/work-plans',
  ownerRole: 'teacher',
  registrarReadsLog: true,
  states: {
    draft,
    submitted,
    returned,
    approved,
  },
  moves: {
    submit: {
      from: ['draft', 'returned'],
      to: 'submitted',
      by: ['owner'],
      en: {
        label: 'Submit',
        summary:
          'It goes for review, and you can change it again only if it is returned.',
        done: 'Work plan submitted',
      },
      es: {
        label: 'Enviar',
        summary:
          'Pasará a revisión y solo podrás cambiarlo si te lo devuelven.',
        done: 'Plan de trabajo enviado',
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
          'Say what to change. The teacher can then edit it and send it again.',
        done: 'Work plan returned',
      },
      es: {
        label: 'Devolver',
        summary:
          'Indica qué debe cambiar. El docente podrá ajustarlo y enviarlo de nuevo.',
        done: 'Plan de trabajo devuelto',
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
        summary: "These become the teacher's hours for the term.",
        done: 'Work plan approved',
      },
      es: {
        label: 'Aprobar',
        summary: 'Estas serán las horas del docente durante el periodo.',
        done: 'Plan de trabajo aprobado',
      },
    },
  },
});
