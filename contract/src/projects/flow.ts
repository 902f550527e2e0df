import { commonStates, defineFlow } from '../core';

const { draft, submitted, approved, closed } = commonStates.masculine;

export const projectFlow = defineFlow({
  subject: 'project',
  name: {
    en: { one: 'Project', many: 'Projects' },
    es: { one: 'Proyecto', many: 'Proyectos' },
  },
  path: '/projects',
  ownerRole: 'teacher',
  states: {
    draft,
    submitted,
    approved,
    active: { en: 'Active', es: 'En ejecución', tone: 'waiting' },
    closed,
  },
  moves: {
    submit: {
      from: ['draft'],
      to: 'submitted',
      by: ['owner'],
      en: {
        label: 'Submit for approval',
        summary:
          'It goes to the research and extension office, and cannot be edited while it waits.',
        done: 'Project submitted',
      },
      es: {
        label: 'Enviar a aprobación',
        summary:
          'Irá a la oficina de investigación y extensión, y no se podrá editar mientras espera.',
        done: 'Proyecto enviado',
      },
    },
    return: {
      from: ['submitted'],
      to: 'draft',
      by: ['approver'],
      comment: 'required',
      silent: true,
      en: {
        label: 'Return',
        summary: 'It becomes a draft again. Tell its leader what to change.',
        done: 'Project returned',
      },
      es: {
        label: 'Devolver',
        summary: 'Volverá a ser un borrador. Dile a su líder qué debe cambiar.',
        done: 'Proyecto devuelto',
      },
    },
    withdraw: {
      from: ['submitted'],
      to: 'draft',
      by: ['owner'],
      en: {
        label: 'Take back to edit',
        summary: 'It becomes a draft again, until you submit it once more.',
        done: 'Project taken back',
      },
      es: {
        label: 'Retirar para editar',
        summary: 'Volverá a ser un borrador hasta que lo envíes de nuevo.',
        done: 'Proyecto retirado',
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
        summary:
          'The team is told. From now on only the office changes its budget and dates.',
        done: 'Project approved',
      },
      es: {
        label: 'Aprobar',
        summary:
          'Se le avisará al equipo. En adelante, solo la oficina podrá cambiar el presupuesto y las fechas.',
        done: 'Proyecto aprobado',
      },
    },
    close: {
      from: ['active'],
      to: 'closed',
      by: ['owner', 'approver'],
      comment: 'optional',
      irreversible: true,
      en: {
        label: 'Close project',
        summary: 'It stays on record as it is, and its reminders stop.',
        done: 'Project closed',
      },
      es: {
        label: 'Cerrar proyecto',
        summary:
          'Quedará registrado tal como está y no habrá más recordatorios.',
        done: 'Proyecto cerrado',
      },
    },
    activate: {
      from: ['approved'],
      to: 'active',
      by: ['owner', 'approver'],
      en: {
        label: 'Start project',
        summary: 'The team is told that the work has begun.',
        done: 'Project started',
      },
      es: {
        label: 'Iniciar ejecución',
        summary: 'Se le avisará al equipo que el trabajo comenzó.',
        done: 'Ejecución iniciada',
      },
    },
  },
});
