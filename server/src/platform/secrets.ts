import { createHmac, hash } from 'node:crypto';
import type { Settings } from './settings';

/** A hash that only a holder of APP_SECRET can make. `purpose` keeps its uses apart. */
export function keyedHash(
  settings: Settings,
  purpose: string,
  value = '',
): Buffer {
  return createHmac('sha256', settings.APP_SECRET)
    .update(`${purpose}\0${value}`)
    .digest();
}

export function sha256(value: string | Buffer): Buffer {
  return hash('sha256', value, 'buffer');
}

/** Sign-in functions ask for this, so SQL alone cannot open a session as someone else. */
export function serverKey(settings: Settings): Buffer {
  return keyedHash(settings, 'server key');
}
