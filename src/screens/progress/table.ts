import type { ScreenTable } from '../../types/screens';
import {
  DegreeProgressScreen,
  StudentProgressScreen,
} from './DegreeProgressScreen';
import { EquivalencesScreen } from './EquivalencesScreen';
import { NewEquivalenceScreen } from './NewEquivalenceScreen';
import { PlanMoveScreen } from './PlanMoveScreen';
import { RecognisedResultsScreen } from './RecognisedResultsScreen';
import {
  CorrectResultScreen,
  RecogniseResultScreen,
} from './ResultFormScreens';

const roles = ['registrar'] as const;
const progress = { title: 'progress.title', icon: 'account-tree' } as const;
const equivalences = { roles, icon: 'compare-arrows' } as const;
const results = { roles, icon: 'verified' } as const;

export const progressScreens = {
  DegreeProgress: {
    ...progress,
    component: DegreeProgressScreen,
    roles: ['student', 'graduate'],
    link: '/progress',
    menu: 'studies',
    shortcut: true,
  },
  StudentProgress: {
    ...progress,
    component: StudentProgressScreen,
    roles,
    link: '/students/:id/progress',
  },
  PlanMove: {
    roles,
    icon: 'swap-horiz',
    component: PlanMoveScreen,
    title: 'progress.move.title',
    link: '/students/:id/plan',
  },
  RecognisedResults: {
    ...results,
    component: RecognisedResultsScreen,
    title: 'progress.results.title',
    link: '/students/:id/recognised-results',
  },
  RecogniseResult: {
    ...results,
    component: RecogniseResultScreen,
    title: 'progress.results.add',
    link: '/students/:id/recognised-results/new',
  },
  CorrectResult: {
    ...results,
    component: CorrectResultScreen,
    title: 'progress.results.correction',
    link: '/recognised-results/:id',
  },
  Equivalences: {
    ...equivalences,
    component: EquivalencesScreen,
    title: 'progress.equivalences.title',
    link: '/equivalences',
    menu: 'program',
  },
  NewEquivalence: {
    ...equivalences,
    component: NewEquivalenceScreen,
    title: 'progress.equivalences.add',
    link: '/equivalences/new',
  },
} satisfies ScreenTable;
