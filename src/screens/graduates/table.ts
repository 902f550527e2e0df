import { STAFF_ROLES } from '@aulario/contract';
import type { ScreenTable } from '../../types/screens';
import { ConferByExceptionScreen } from './ConferByExceptionScreen';
import { ConferralScreen } from './ConferralScreen';
import { EditGraduateScreen } from './EditGraduateScreen';
import { EmploymentScreen } from './EmploymentScreen';
import { GraduateScreen, MyDegreesScreen } from './GraduateScreen';
import { GraduatesScreen } from './GraduatesScreen';

const icon = 'workspace-premium';

export const graduatesScreens = {
  MyDegrees: {
    component: MyDegreesScreen,
    title: 'graduates.mine.title',
    icon,
    roles: ['graduate'],
    link: '/my-degrees',
    menu: 'studies',
  },
  Conferral: {
    component: ConferralScreen,
    title: 'graduates.conferral.title',
    icon,
    roles: ['registrar'],
    link: '/conferral',
    menu: 'graduates',
  },
  ConferByException: {
    component: ConferByExceptionScreen,
    title: 'graduates.exception.title',
    icon,
    roles: ['registrar'],
    link: '/conferral/exception',
  },
  Graduates: {
    component: GraduatesScreen,
    title: 'graduates.title',
    icon: 'groups',
    roles: STAFF_ROLES,
    link: '/graduates',
    menu: 'graduates',
  },
  Employment: {
    component: EmploymentScreen,
    title: 'graduates.employment.title',
    icon: 'work-outline',
    roles: ['registrar', 'director'],
    link: '/employment',
    menu: 'graduates',
  },
  Graduate: {
    component: GraduateScreen,
    title: 'history.subjects.graduate',
    icon,
    roles: ['registrar', 'director'],
    link: '/graduates/:id',
  },
  EditGraduate: {
    component: EditGraduateScreen,
    title: 'graduates.details.edit',
    icon,
    roles: ['graduate', 'registrar'],
    link: '/graduates/:id/edit',
  },
} satisfies ScreenTable;
