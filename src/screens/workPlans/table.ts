import type { ScreenTable } from '../../types/screens';
import { EditWorkPlanScreen } from './EditWorkPlanScreen';
import { FilingsScreen } from './FilingsScreen';
import { MyWorkPlanScreen } from './MyWorkPlanScreen';
import { WorkPlanScreen } from './WorkPlanScreen';

export const workPlansScreens = {
  MyWorkPlan: {
    component: MyWorkPlanScreen,
    title: 'workPlans.mine',
    icon: 'pie-chart',
    roles: ['teacher'],
    link: '/my-work-plan',
    menu: 'teaching',
    shortcut: true,
  },
  EditWorkPlan: {
    component: EditWorkPlanScreen,
    title: 'workPlans.weeklyHours',
    icon: 'pie-chart',
    roles: ['teacher'],
    link: '/my-work-plan/:termId/edit',
  },
  WorkPlan: {
    component: WorkPlanScreen,
    title: 'workPlans.one',
    icon: 'pie-chart',
    roles: ['director', 'teacher', 'registrar'],
    link: '/work-plans/:id',
  },
  ProgramWorkPlans: {
    component: FilingsScreen,
    title: 'workPlans.title',
    icon: 'pie-chart',
    roles: ['director'],
    link: '/program-work-plans',
    menu: 'teaching',
  },
  RegistryWorkPlans: {
    component: FilingsScreen,
    title: 'workPlans.title',
    icon: 'pie-chart',
    roles: ['registrar'],
    link: '/work-plans',
    menu: 'program',
  },
} satisfies ScreenTable;
