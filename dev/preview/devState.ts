import type { ReceivedMail } from '../mailbox/mailbox';

export interface TestLogin {
  title: string;
  email: string;
  password: string;
}

/** What the workbench shows beside the phone. */
export interface DevState {
  logins: TestLogin[];
  mails: ReceivedMail[];
}

export const DEV_STATE_PATH = '/dev-state';

/** Where the browser's keystore keeps the refresh token. */
export const KEYSTORE_KEY = 'aulario.keystore';
