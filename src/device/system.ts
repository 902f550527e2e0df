import { Platform } from 'react-native';

export function readDeviceName(): string {
  switch (Platform.OS) {
    case 'android':
      return `${Platform.constants.Model} (Android ${Platform.constants.Release})`;
    case 'ios':
      return `${Platform.isPad ? 'iPad' : 'iPhone'} (iOS ${Platform.Version})`;
    default:
      return Platform.OS;
  }
}

export function readSystemLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
