export const imports = {
  title: 'Import data',
  import: 'Import',
  action: 'Import',
  scores: 'Import scores',
  what: 'What are you importing?',
  inOrder: 'To move in, go from top to bottom.',
  recent: 'Your recent imports',
  noneYet: 'Choose above what to bring in from a spreadsheet.',
  kinds: {
    people: {
      holds: 'E-mail, name, document and roles',
      rule: 'People are found by e-mail. A file grants roles and never takes one away.',
    },
    rooms: {
      holds: 'Name and capacity',
      rule: 'A room that already has the name takes the new capacity.',
    },
    courses: {
      holds: 'Those of a draft plan',
      rule: 'Courses are found by code. One with an elective group may have no semester.',
    },
    requisites: {
      holds: 'Prerequisites, corequisites and minimum credits',
      rule: 'One row for each. Its kind is Prerequisite, Corequisite or Credits.',
    },
    'student-records': {
      holds: 'Code, program and entry term',
      rule: 'The term and a published plan must exist. New people are added, and nobody gets mail.',
    },
    results: {
      holds: 'From before Aulario, or from elsewhere',
      rule: 'The students and terms must exist. A new result with no score is a pass.',
    },
    graduates: {
      holds: 'Degrees, contact and employment',
      rule: 'One row for each degree. Whoever is a student of that program graduates.',
    },
    sections: {
      holds: "A term's offer",
      rule: 'New sections arrive as drafts. Name teachers by e-mail, document or full name.',
    },
    slots: {
      holds: "Each section's days, hours and rooms",
      rule: "A section's rows replace all the times that it had.",
    },
    scores: {
      holds: "A section's grade book",
      rule: 'Scores are saved as a draft. A blank leaves the old one.',
    },
  },
  steps: {
    file: 'File',
    columns: 'Columns',
    review: 'Review',
    outcome: 'Result',
  },
  stepOf: 'Step {{number}} of {{total}}: {{name}}',
  previous: 'Previous',
  targets: {
    planId: {
      label: 'Study plan',
      none: 'You have no draft plan. Start one, or a new version, in Study plans.',
    },
    termId: {
      label: 'Term',
      none: 'The registrar has not created any term yet.',
    },
    sectionId: {
      label: 'Section',
      none: 'No section is being graded now.',
    },
  },
  planNamed: '{{programName}} · Version {{version}}',
  template: {
    title: 'Template',
    hint: 'Fill it in, or use a file that you already have.',
    roster: 'It holds the roster, and a column for each assessment.',
    xlsx: 'Excel',
    csv: 'CSV',
  },
  limits: 'Up to {{rows}} rows and {{megabytes}} MB.',
  pick: 'Choose the file',
  pickAgain: 'Choose again',
  checkAgain: 'Check the same file again',
  pickFaults: {
    unavailable: 'The file could not be opened. Download it to the phone first',
    wrong_format: 'Choose an .xlsx or .csv file',
    too_large: 'The file is larger than {{megabytes}} MB. Split it',
  },
  sending: 'Sending the file…',
  reading: 'Reading the file…',
  progress: 'Rows: {{done}} of {{total}}',
  columns: {
    title: 'Which column holds each value?',
    headerRow: 'The headers are in row {{row}}.',
    sample: 'For example: {{value}}',
    missing: 'Choose its column',
    unread: 'Not read: {{names}}',
  },
  dateOrder: {
    title: 'What is 01/02 in this file?',
    dmy: '1 February',
    mdy: '2 January',
  },
  preview: {
    running: 'Checking',
    done: 'Preview',
    failed: 'Has faults',
  },
  real: {
    running: 'Importing',
    done: 'Imported',
    failed: 'Not imported',
  },
  checking: {
    title: 'Checking every row',
    message: 'Nothing is saved until you confirm.',
  },
  importing: {
    title: 'You can leave this screen',
    message: 'Your inbox will say when it ends.',
  },
  upToDate: {
    title: 'Already up to date',
    message: 'This file changes nothing.',
  },
  nothingSaved:
    'Nothing was saved. Correct what is listed, then choose the file again.',
  groups: {
    faults: 'Faults',
    notes: 'Notes',
    added: 'New',
    changed: 'Changed',
    unchanged: 'Unchanged',
  },
  cut: 'Only the first {{listed}} are listed.',
  rows_one: 'Row {{row}}',
  rows_other: '{{count}} rows',
  inRows: 'Rows {{rows}}',
  says: 'It says "{{value}}"',
  confirm: {
    label_one: 'Import {{rows}} row',
    label_other: 'Import {{rows}} rows',
    title: 'Import this file?',
    summary:
      'New rows: {{added}}. Changed: {{changed}}. All are saved, or none.',
  },
};
