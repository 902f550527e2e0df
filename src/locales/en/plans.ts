export const plans = {
  title: 'Study plans',
  plan: 'Study plan',
  planVersion: 'Study plan · Version {{version}}',
  context: 'Version {{version}} · {{credits}}',
  add: 'New blank plan',
  start: 'Start the study plan',
  searchPrograms: 'Program name',
  searchCourses: 'Course name or code',
  noProgram:
    'You do not direct a program yet. Ask the registrar to assign you one.',
  checkAgain: 'Check again',
  semester: 'Semester {{semester}}',
  semesterShort: 'Sem. {{semester}}',
  electives: 'Electives',
  electivesApart: 'Electives count in their groups',
  courses_one: '{{count}} course',
  courses_other: '{{count}} courses',
  credits_one: '{{count}} credit',
  credits_other: '{{count}} credits',
  toGraduate_one: '{{count}} credit to graduate',
  toGraduate_other: '{{count}} credits to graduate',
  empty: {
    director:
      'Set out the courses by semester. Students and sections need a published plan.',
    registrar:
      'Plans show here as each program’s director creates and publishes them.',
  },
  standing: {
    draft: 'Still to be finished and published',
    current: 'New students join this version',
    earlier: 'Still applies to its own students',
  },
  course: {
    title: 'Course',
    add: 'New course',
    addTo: 'Add to semester {{semester}}',
    addFirst:
      'Add the first course. Later you can drag it to another semester.',
    none: 'The director has not added courses yet.',
    code: 'Code',
    codeHint: 'The same code in another plan or version is the same course.',
    credits: 'Credits',
    semester: 'Semester',
    groupHint:
      'Without one, the course is required. With one, its semester is a suggestion.',
    minCredits: 'Minimum earned credits',
    minCreditsHint: 'What a student must have earned before taking it.',
    needsCredits_one: 'Needs {{count}} earned credit',
    needsCredits_other: 'Needs {{count}} earned credits',
    electiveOf: 'Elective · {{group}}',
    suggestedIn: 'Suggested in semester {{semester}}',
    saved: 'Course saved',
  },
  requisites: {
    late: '{{name}} comes too late, in semester {{semester}}',
    pre: {
      title: 'Prerequisites',
      add: 'Add a prerequisite',
      hint: 'They must be passed first.',
    },
    co: {
      title: 'Corequisites',
      add: 'Add a corequisite',
      hint: 'They are passed first, or taken in the same term.',
    },
  },
  group: {
    title: 'Elective group',
    add: 'New group',
    addFirst:
      'Add a group with the credits it needs, then the courses that students choose from.',
    none: 'This plan has no electives.',
    addCourse: 'Add an elective',
    requiredCredits: 'Credits needed',
    requiredCreditsHint:
      'What each student must earn among its courses to graduate.',
    needs_one: 'Needs {{count}} credit · offers {{offered}}',
    needs_other: 'Needs {{count}} credits · offers {{offered}}',
    short: 'To publish, add electives or lower the credits needed.',
    saved: 'Group saved',
  },
  drag: {
    title: 'Drop it on a semester',
    cancelHint: 'Let go anywhere else to leave it where it is.',
    target: 'Move to semester {{semester}}',
    here: 'Now here',
    done: '{{name}} moved to semester {{semester}}',
  },
  publish: {
    action: 'Publish',
    title: 'Publish version {{version}}?',
    summary:
      'Students can then join it, and its courses can be offered. Any later change takes a new version.',
    misplaced_one: '{{count}} course has a requisite that comes too late',
    misplaced_other: '{{count}} courses have a requisite that comes too late',
    done: 'Plan published',
  },
  newVersion: {
    action: 'New version',
    title: 'Create a new version?',
    summary:
      'It starts as a draft copy of version {{version}}. Students stay on the version that they have.',
    confirm: 'Create the draft',
    done: 'Draft created',
  },
  delete: {
    draft: {
      action: 'Delete the draft',
      title: 'Delete this draft?',
      summary:
        'Its courses, requisites and elective groups go with it. Other versions stay as they are.',
      done: 'Draft deleted',
    },
    course: {
      action: 'Delete the course',
      title: 'Delete this course?',
      summary: 'It leaves this draft only. No other course requires it.',
      requiredBy:
        'It leaves this draft, and stops being a requisite of: {{names}}',
      done: 'Course deleted',
    },
    group: {
      action: 'Delete the group',
      title: 'Delete this group?',
      summary: 'Its credits will no longer be needed to graduate.',
      done: 'Group deleted',
    },
  },
  log: {
    fields: {
      status: 'Status',
    },
    values: {
      status: {
        draft: 'Draft',
        published: 'Published',
        deleted: 'Deleted',
      },
    },
  },
};
