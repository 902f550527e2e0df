import { APP_SCHEME, type Role } from '@aulario/contract';
import { getStateFromPath } from '@react-navigation/native';
import { screenEntries } from '../config/screens';
import type { MenuItem } from '../hooks/useShell';
import type { ScreenEntry } from '../types/screens';

const linkConfig = {
  screens: Object.fromEntries(
    screenEntries.map(({ name, link }) => [name, link]),
  ),
};

export function isOpenTo(
  { roles }: ScreenEntry,
  held: readonly Role[],
): boolean {
  return roles === 'everyone' || roles.some(role => held.includes(role));
}

/** The screen that a path or an `aulario://` address names. */
export function resolveLink(
  link: string,
): { entry: MenuItem; params?: object } | undefined {
  try {
    const route = getStateFromPath(link.replace(APP_SCHEME, '/'), linkConfig)
      ?.routes[0];
    const entry = screenEntries.find(({ name }) => name === route?.name);
    return entry && { entry, params: route?.params };
  } catch {
    // Anyone can write a link, and broken percent-encoding throws.
    return undefined;
  }
}
