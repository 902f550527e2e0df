import type { ScreenTable } from '../../types/screens';
import { HoldsScreen } from './HoldsScreen';
import { RecordHoldsScreen } from './RecordHoldsScreen';
import { RegistrationRulesScreen } from './RegistrationRulesScreen';

const roles = ['registrar'] as const;
const holds = {
  roles,
  icon: 'lock-outline',
  title: 'registration.holds.title',
} as const;

export const registrationScreens = {
  RegistrationRules: {
    roles,
    icon: 'schedule',
    component: RegistrationRulesScreen,
    title: 'registration.title',
    link: '/terms/:id/registration',
  },
  Holds: { ...holds, component: HoldsScreen, link: '/holds', menu: 'students' },
  RecordHolds: {
    ...holds,
    component: RecordHoldsScreen,
    link: '/students/:id/holds',
  },
} satisfies ScreenTable;
