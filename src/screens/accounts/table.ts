import type { ScreenTable } from '../../types/screens';
import { ChangeNameScreen } from './ChangeNameScreen';
import { DevicesScreen } from './DevicesScreen';
import { PasswordScreen } from './PasswordScreen';
import { ProfileScreen } from './ProfileScreen';

export const accountsScreens = {
  Profile: {
    component: ProfileScreen,
    title: 'accounts.profile',
    icon: 'person-outline',
    roles: 'everyone',
    link: '/profile',
    menu: 'account',
  },
  ChangeName: {
    component: ChangeNameScreen,
    title: 'accounts.name.change',
    icon: 'badge',
    roles: 'everyone',
    link: '/profile/name',
  },
  Password: {
    component: PasswordScreen,
    title: 'accounts.password.title',
    icon: 'lock-outline',
    roles: 'everyone',
    link: '/profile/password',
  },
  Devices: {
    component: DevicesScreen,
    title: 'accounts.devices.title',
    icon: 'devices',
    roles: 'everyone',
    link: '/profile/devices',
  },
} satisfies ScreenTable;
