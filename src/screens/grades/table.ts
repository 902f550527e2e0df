import type { ScreenTable } from '../../types/screens';
import { AssessmentsScreen } from './AssessmentsScreen';
import { GradeBookScreen } from './GradeBookScreen';
import { GradeSubmissionsScreen } from './GradeSubmissionsScreen';
import { MyGradeBooksScreen } from './MyGradeBooksScreen';
import { ReopenGradesScreen } from './ReopenGradesScreen';

export const gradesScreens = {
  MyGradeBooks: {
    component: MyGradeBooksScreen,
    title: 'grades.mine.title',
    icon: 'grading',
    roles: ['teacher'],
    link: '/grade-books',
    menu: 'teaching',
    shortcut: true,
  },
  GradeBook: {
    component: GradeBookScreen,
    title: 'grades.book.title',
    icon: 'grading',
    roles: ['teacher', 'director', 'registrar'],
    link: '/grade-books/:id',
  },
  Assessments: {
    component: AssessmentsScreen,
    title: 'grades.assessments.title',
    icon: 'percent',
    roles: ['teacher'],
    link: '/grade-books/:id/assessments',
  },
  ReopenGrades: {
    component: ReopenGradesScreen,
    title: 'grades.reopen.title',
    icon: 'lock-open',
    roles: ['registrar'],
    link: '/grade-books/:id/reopen',
  },
  GradeSubmissions: {
    component: GradeSubmissionsScreen,
    title: 'grades.submissions.title',
    icon: 'fact-check',
    roles: ['registrar'],
    link: '/grade-submissions',
    menu: 'program',
  },
  ProgramGrades: {
    component: GradeSubmissionsScreen,
    title: 'grades.submissions.title',
    icon: 'fact-check',
    roles: ['director'],
    link: '/program-grades',
    menu: 'program',
  },
} satisfies ScreenTable;
