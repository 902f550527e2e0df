import type { ScreenTable } from '../../types/screens';
import { DeliverableScreen, DeliverablesScreen } from './DeliverableScreens';
import { EditProjectScreen, NewProjectScreen } from './ProjectFormScreens';
import { ProjectScreen } from './ProjectScreen';
import { ProjectsScreen } from './ProjectsScreen';

const icon = 'science';
const managers = ['teacher', 'research_officer', 'registrar'] as const;

export const projectsScreens = {
  Projects: {
    icon,
    roles: ['research_officer', 'teacher', 'student'],
    component: ProjectsScreen,
    title: 'projects.title',
    link: '/projects',
    menu: 'projects',
    shortcut: ['research_officer'],
  },
  Deliverables: {
    icon: 'event-note',
    roles: ['research_officer', 'teacher'],
    component: DeliverablesScreen,
    title: 'projects.agenda.title',
    link: '/deliverables',
    menu: 'projects',
    shortcut: ['research_officer'],
  },
  NewProject: {
    icon,
    roles: ['teacher'],
    component: NewProjectScreen,
    title: 'projects.add',
    link: '/projects/new',
  },
  // A member may have graduated since.
  Project: {
    icon,
    roles: 'everyone',
    component: ProjectScreen,
    title: 'projects.one',
    link: '/projects/:id',
  },
  EditProject: {
    icon,
    roles: managers,
    component: EditProjectScreen,
    title: 'projects.edit',
    link: '/projects/:id/edit',
  },
  Deliverable: {
    icon,
    roles: managers,
    component: DeliverableScreen,
    title: 'projects.deadlines.one',
    link: '/projects/:id/deliverable',
  },
} satisfies ScreenTable;
