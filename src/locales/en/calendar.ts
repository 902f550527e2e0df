export const calendar = {
  title: 'Calendar',
  pitch: 'Your classes, in your calendar',
  pitchHint:
    'Subscribe once from Apple Calendar, Google Calendar or Outlook. Changes of time, room and enrollment then arrive by themselves.',
  create: 'Create my address',
  created: 'Your address is ready',
  address: 'Your calendar address',
  subscribe: 'Add to my calendar',
  copy: 'Copy the address',
  noApp:
    'No app on this phone subscribes to calendars. Copy the address and add it as described below.',
  byHand:
    'For Google Calendar or Outlook, open their website, add a calendar from a URL, and paste the address.',
  delay: 'Some calendars take up to a day to show a change.',
  private: 'Keep it private',
  privateHint:
    'Anyone who has the address sees when and where your classes are. If it gets out, replace it.',
  stopsUpdating: 'Calendars that use the present address will stop updating.',
  replace: {
    action: 'Replace',
    question: 'Replace the address?',
  },
  revoke: {
    action: 'Turn off',
    question: 'Turn off the address?',
    done: 'The address no longer works',
  },
};
