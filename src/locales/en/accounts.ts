import { MIN_PASSWORD_LENGTH } from '@aulario/contract';

export const accounts = {
  email: 'E-mail',
  sendCode: 'Send me a code',
  usePassword: 'Use my password',
  useCode: 'Use a code instead',
  forgot: 'I forgot my password',
  firstTime: 'First time here? Sign in with a code to apply.',
  resetHint: 'With the code you can choose a new password.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  expired: 'Your sign-in has ended. Sign in again to continue.',
  profile: 'Profile',
  language: 'Language',
  languages: {
    es: 'Español',
    en: 'English',
  },
  mailNotices: 'Notices by e-mail',
  mailNoticesHint:
    'Decisions and deadlines. They always reach your inbox here.',
  code: {
    label: 'Code',
    sent: 'We sent a 6-digit code to {{email}}. It works for {{minutes}} minutes.',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    otherEmail: 'Use another e-mail',
  },
  name: {
    ask: 'Welcome. What is your name?',
    label: 'Full name',
    hint: 'As it is on your identity document.',
    change: 'Change my name',
    saved: 'Name saved',
  },
  password: {
    title: 'Password',
    set: 'Set a password',
    change: 'Change my password',
    current: 'Current password',
    new: 'New password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters. A short phrase works well.`,
    setHint: 'With a password you can sign in without waiting for a code.',
    changeHint:
      'Changing it signs out your other devices. If you forgot it, sign out and choose "I forgot my password".',
    saved: 'Password saved',
  },
  devices: {
    title: 'Signed-in devices',
    unnamed: 'Unnamed device',
    current: 'This device',
    since: 'Signed in {{when}}',
    lastSeen: 'Last active {{when}}',
    end: 'Sign it out',
    ended: 'Device signed out',
  },
};
