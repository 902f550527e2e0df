import type { ScreenTable } from '../../types/screens';
import { CourseScreen, NewCourseScreen } from './CourseScreen';
import {
  ElectiveGroupScreen,
  NewElectiveGroupScreen,
} from './ElectiveGroupScreen';
import { PlanScreen } from './PlanScreen';
import { PlansScreen } from './PlansScreen';

const icon = 'account-tree';
const readers = ['director', 'registrar'] as const;
const editors = ['director'] as const;

export const plansScreens = {
  Plans: {
    component: PlansScreen,
    title: 'plans.title',
    icon,
    roles: readers,
    link: '/plans',
    menu: 'program',
    shortcut: editors,
  },
  Plan: {
    component: PlanScreen,
    title: 'plans.plan',
    icon,
    roles: readers,
    link: '/plans/:id',
  },
  NewCourse: {
    component: NewCourseScreen,
    title: 'plans.course.add',
    icon,
    roles: editors,
    link: '/plans/:planId/courses/new',
  },
  Course: {
    component: CourseScreen,
    title: 'plans.course.title',
    icon,
    roles: editors,
    link: '/plans/:planId/courses/:id',
  },
  NewElectiveGroup: {
    component: NewElectiveGroupScreen,
    title: 'plans.group.title',
    icon,
    roles: editors,
    link: '/plans/:planId/elective-groups/new',
  },
  ElectiveGroup: {
    component: ElectiveGroupScreen,
    title: 'plans.group.title',
    icon,
    roles: editors,
    link: '/plans/:planId/elective-groups/:id',
  },
} satisfies ScreenTable;
