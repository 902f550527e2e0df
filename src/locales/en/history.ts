export const history = {
  title: 'History',
  changeLog: 'Change log',
  system: 'System',
  empty: 'Each change is listed here, with who made it and when.',
  showMore: 'Show {{count}} more',
  subjects: {
    equivalence: 'Equivalence',
    institution: 'Institution',
    plan: 'Study plan',
    program: 'Program',
    room: 'Room',
    section: 'Section',
    student_record: 'Student',
    term: 'Term',
    user: 'Person',
  },
};
