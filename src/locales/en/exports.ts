// CommonJS keeps the name `exports` for itself.
export const exportTexts = {
  title: 'Export',
  titleOf: 'Export {{name}}',
  listHint:
    'The file holds the whole list, with the search and filters that you have chosen.',
  bookHint:
    'The file holds what is saved. Save your draft first if you have typed scores.',
  contents: 'Contents',
  format: 'Format',
  save: 'Save file',
  choices: {
    xlsx: 'Excel',
    csv: 'CSV',
    roster: 'Roster',
    scores: 'Grade sheet',
    sections: 'Sections',
    slots: 'Class times',
    applications: 'Applications',
    students: 'Students',
    graduates: 'Graduates',
    projects: 'Projects',
    courseReport: 'Seats and pass rates',
    roomReport: 'Room use',
    lowAverages: 'Low averages',
  },
};
