export const evaluations = {
  title: 'Teacher evaluation',
  evaluateTeachers: 'Evaluate teachers',
  invitation: 'Evaluate your teachers',
  invitationHint: 'Confidential, and about a minute each',
  left_one: '{{count}} section left to evaluate',
  left_other: '{{count}} sections left to evaluate',
  empty:
    'Your sections appear here when the registrar opens teacher evaluation.',
  privacy:
    'Nobody sees your answers. Teachers and their director see only averages of 3 or more students.',
  final: 'Once sent, they cannot be changed.',
  evaluate: 'Evaluate',
  answered: 'Evaluated',
  allDone: 'You have evaluated every section. Thank you!',
  progress: '{{answered}} of {{total}} answered',
  chooseRating: 'Choose from 1 to 5',
  ratings: {
    '1': 'Strongly disagree',
    '2': 'Disagree',
    '3': 'Neither agree nor disagree',
    '4': 'Agree',
    '5': 'Strongly agree',
  },
  send: 'Send my evaluation',
  sent: 'Evaluation sent. Thank you!',
  recorded: {
    title: 'Your evaluation is recorded',
    message: 'Each section is evaluated once. Thank you!',
  },
  closed: {
    title: 'This evaluation is not open',
    message:
      'You can evaluate your own sections while the registrar keeps teacher evaluation open.',
  },
  results: {
    mine: 'My evaluations',
    search: 'Course or teacher',
    empty: 'There are no published sections in this term. Try another term.',
    covers: 'Out of {{top}}, from {{responses}} responses',
    byQuestion: 'Average by question',
    notEnough: 'Not enough responses',
    notEnoughHint:
      'Averages appear once 3 students have answered, so that nobody can be singled out.',
    steps:
      'To protect each student, these figures change only once 3 more have answered.',
  },
  questions: {
    title: 'Questionnaire',
    about: 'What students are asked about their teachers',
    hint: 'Write statements about the teacher, which students rate from 1 to 5. You can change them until the first student answers.',
    frozen: 'Students have answered, so these questions can no longer change.',
    numbered: 'Question {{number}}',
    in: { es: 'In Spanish', en: 'In English' },
    add: 'Add a question',
    moveUp: 'Move up',
    remove: 'Remove the question',
    saved: 'Questionnaire saved',
  },
  log: { fields: { question: 'Evaluation question' } },
};
