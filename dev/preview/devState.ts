import type { MenuItem } from '../../src/hooks/useShell';
import type { TestLogin } from '../demo/testLogins';
import type { ReceivedMail } from '../mailbox/mailbox';

/** What the workbench shows beside the phone. */
export interface DevState {
  logins: TestLogin[];
  password: string;
  mails: ReceivedMail[];
}

export const DEV_STATE_PATH = '/dev-state';

/** Where the browser's keystore keeps the refresh token. */
export const KEYSTORE_KEY = 'aulario.keystore';

/** The page offers these as `screenTable`, to scripts that cannot import React Native. */
export type TableRow = Pick<MenuItem, 'name' | 'link' | 'roles'>;

/** While local storage holds this key, the photo permission counts as denied. */
export const PHOTOS_DENIED_KEY = 'aulario.photosDenied';
