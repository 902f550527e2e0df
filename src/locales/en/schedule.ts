export const schedule = {
  title: 'My schedule',
  view: 'View',
  views: { grid: 'Week', list: 'List' },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  today: 'Today',
  groupNamed: 'Group {{label}}',
  tomorrow: 'Tomorrow',
  underWay: 'Under way',
  nextAt: 'Next at {{time}}',
  noneLeft: 'No classes are left this term.',
  noTimes: 'Your sections have no times yet.',
  someDates: 'Only on some dates',
  notThisWeek: 'Not this week',
  termStarts: 'This term starts on {{date}}',
  termEnded: 'This term ended on {{date}}',
  seeOffer: 'See the offer',
  empty: {
    student: 'Enroll in a section, and its classes will show here.',
    teacher:
      'Your sections show here once they are published. If one is missing, ask the program director.',
  },
};
