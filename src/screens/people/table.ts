import type { ScreenTable } from '../../types/screens';
import { PeopleScreen } from './PeopleScreen';
import {
  EditPersonScreen,
  NewPersonScreen,
  PersonRolesScreen,
} from './PersonFormScreens';
import { PersonScreen } from './PersonScreen';

const shared = { icon: 'people', roles: ['registrar'] } as const;

export const peopleScreens = {
  People: {
    ...shared,
    component: PeopleScreen,
    title: 'people.title',
    link: '/people',
    menu: 'registry',
    shortcut: true,
  },
  NewPerson: {
    ...shared,
    component: NewPersonScreen,
    title: 'people.add',
    link: '/people/new',
  },
  Person: {
    ...shared,
    component: PersonScreen,
    title: 'people.person',
    link: '/people/:id',
  },
  EditPerson: {
    ...shared,
    component: EditPersonScreen,
    title: 'people.person',
    link: '/people/:id/edit',
  },
  PersonRoles: {
    ...shared,
    component: PersonRolesScreen,
    title: 'people.changeRoles',
    link: '/people/:id/roles',
  },
} satisfies ScreenTable;
