import type { ScreenTable } from '../../types/screens';
import { LegalAgendaScreen } from './LegalAgendaScreen';
import {
  EditLegalCaseScreen,
  LegalDeadlineScreen,
  NewLegalCaseScreen,
  NewLegalNoteScreen,
} from './LegalCaseFormScreens';
import { LegalCaseScreen } from './LegalCaseScreen';
import { LegalCasesScreen } from './LegalCasesScreen';

const office = { roles: ['legal_officer'], icon: 'gavel' } as const;

export const legalScreens = {
  LegalCases: {
    ...office,
    component: LegalCasesScreen,
    title: 'legal.title',
    link: '/legal-cases',
    menu: 'legal',
    shortcut: true,
  },
  LegalAgenda: {
    ...office,
    icon: 'event-note',
    component: LegalAgendaScreen,
    title: 'legal.agenda.title',
    link: '/legal-agenda',
    menu: 'legal',
    shortcut: true,
  },
  NewLegalCase: {
    ...office,
    component: NewLegalCaseScreen,
    title: 'legal.add',
    link: '/legal-cases/new',
  },
  LegalCase: {
    ...office,
    component: LegalCaseScreen,
    title: 'legal.matter',
    link: '/legal-cases/:id',
  },
  EditLegalCase: {
    ...office,
    component: EditLegalCaseScreen,
    title: 'legal.edit',
    link: '/legal-cases/:id/edit',
  },
  LegalDeadline: {
    ...office,
    component: LegalDeadlineScreen,
    title: 'legal.deadlines.one',
    link: '/legal-cases/:id/deadline',
  },
  NewLegalNote: {
    ...office,
    component: NewLegalNoteScreen,
    title: 'legal.notes.add',
    link: '/legal-cases/:id/note',
  },
} satisfies ScreenTable;
