import type { ScreenName } from '../types/screens';

// The mark is in the key, which a link cannot set and new parameters do not replace.
const KEY_PREFIX = 'menu:';
let serial = 0;

/** A fresh route for a screen chosen in the side menu. */
export function menuRoute(name: ScreenName): { name: ScreenName; key: string } {
  return { name, key: `${KEY_PREFIX}${++serial}` };
}

export function isMenuRoute({ key }: { key: string }): boolean {
  return key.startsWith(KEY_PREFIX);
}
