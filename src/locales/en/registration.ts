export const registration = {
  title: 'Turns and credit limit',
  configure: 'Set up',
  saved: 'Turns and credit limit saved',
  limit: {
    none: 'No credit limit',
    upTo_one: 'Up to {{count}} credit',
    upTo_other: 'Up to {{count}} credits',
    used: '{{credits}} of {{limit}} credits',
    hint: 'The most that a student may enroll in this term. Seats already taken stay.',
  },
  turns: {
    none: 'No turns: everyone may enroll as soon as enrollment opens.',
    hint: 'Times are the institution’s ({{zone}}). Enrollment must also be open, and a turn lasts until it closes. Students without results get the last turn.',
    add: 'Add a turn',
    remove: 'Remove the turn',
    numbered: 'Turn {{number}}',
    date: 'Starts on',
    time: 'Time',
    everyone: 'All students',
    rest: 'Everyone else',
    minimum: { credits: 'Minimum earned credits', average: 'Minimum average' },
    from: {
      credits: '{{minimum}} or more earned credits',
      average: 'Average of {{minimum}} or more',
    },
    students_one: '{{number}} student',
    students_other: '{{number}} students',
    uncounted:
      'The students in each turn could not be counted. You can still save.',
  },
  holds: {
    title: 'Enrollment holds',
    search: 'Name, code or reason',
    empty: 'Nobody is on hold. To place a hold, open the student’s record.',
    findStudent: 'Find a student',
    noneHere:
      'This student has no holds. Place one to keep them from enrolling.',
    inForce_one: '{{count}} in force',
    inForce_other: '{{count}} in force',
    since: 'Since {{when}}',
    place: 'Place a hold',
    placeTitle: 'Put this student’s enrollment on hold?',
    placeSummary:
      'They keep their seats, but cannot take or swap any until you lift it. They are told your reason.',
    placed: 'Hold placed',
    lift: 'Lift the hold',
    liftTitle: 'Lift the hold on {{name}}?',
    liftSummary:
      'They are told, and can enroll again unless they have another hold.',
    lifted: 'Hold lifted',
  },
  home: {
    turn: 'Your turn to enroll',
    turnHelp: 'Campus time. It lasts until enrollment closes.',
    hold: 'Your enrollment is on hold',
    holdHelp:
      'You keep your seats. To take more, settle it with the registrar.',
  },
  log: {
    fields: {
      creditLimit: 'Credit limit',
      turnBasis: 'Turns go by',
      turns: 'Turns',
      hold: 'Enrollment hold',
    },
    values: {
      turnBasis: { credits: 'Earned credits', average: 'Average' },
      hold: { placed: 'Placed', lifted: 'Lifted' },
    },
  },
};
