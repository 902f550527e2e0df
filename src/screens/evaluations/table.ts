import type { ScreenTable } from '../../types/screens';
import { EvaluateSectionScreen } from './EvaluateSectionScreen';
import { EvaluateTeachersScreen } from './EvaluateTeachersScreen';
import { QuestionnaireScreen } from './QuestionnaireScreen';
import {
  MyEvaluationsScreen,
  ProgramEvaluationsScreen,
} from './ResultListScreens';
import { SectionEvaluationScreen } from './SectionEvaluationScreen';

export const evaluationsScreens = {
  EvaluateTeachers: {
    component: EvaluateTeachersScreen,
    title: 'evaluations.evaluateTeachers',
    icon: 'rate-review',
    roles: ['student'],
    link: '/evaluations',
    menu: 'studies',
  },
  EvaluateSection: {
    component: EvaluateSectionScreen,
    title: 'evaluations.title',
    icon: 'rate-review',
    roles: ['student'],
    link: '/evaluations/:id',
  },
  MyEvaluations: {
    component: MyEvaluationsScreen,
    title: 'evaluations.results.mine',
    icon: 'poll',
    roles: ['teacher'],
    link: '/my-evaluations',
    menu: 'teaching',
    shortcut: true,
  },
  ProgramEvaluations: {
    component: ProgramEvaluationsScreen,
    title: 'evaluations.title',
    icon: 'poll',
    roles: ['director'],
    link: '/program-evaluations',
    menu: 'teaching',
  },
  SectionEvaluation: {
    component: SectionEvaluationScreen,
    title: 'evaluations.title',
    icon: 'poll',
    roles: ['teacher', 'director'],
    link: '/sections/:id/evaluation',
  },
  Questionnaire: {
    component: QuestionnaireScreen,
    title: 'evaluations.questions.title',
    icon: 'quiz',
    roles: ['registrar'],
    link: '/terms/:id/questions',
  },
} satisfies ScreenTable;
