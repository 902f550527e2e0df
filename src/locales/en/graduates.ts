export const graduates = {
  title: 'Graduates',
  conferredOn: 'Degree conferred on {{date}}',
  empty: 'Each person appears here once the registrar confers their degree.',
  noneFiltered: 'Try another program or year.',
  mine: {
    title: 'My degrees',
    certificate: 'Get a certificate',
    empty:
      'No degree is recorded in your name. Ask the registrar to record it.',
  },
  conferral: {
    title: 'Degrees to confer',
    context: 'Plan completed',
    confer: 'Confer degree',
    question: 'Confer this degree?',
    summary:
      '{{name}} graduates from {{program}} on {{date}}, and will be told.',
    done: 'Degree conferred',
    empty:
      'A student appears here once they have passed every required course and the credits of each elective group.',
  },
  exception: {
    title: 'Confer by exception',
    intro:
      'For someone whose plan is incomplete, or who graduated before Aulario.',
    person: 'Person',
    reasonHint: 'Name the ruling or record. It stays in the history.',
    lacking:
      'Credits still needed: {{credits}}. Required courses not passed: {{courses}}.',
    complete: 'This person has completed the plan.',
    noRecord: 'This person has no student record in that program.',
  },
  details: {
    title: 'Contact and employment',
    edit: 'Update details',
    updated: 'Updated {{when}}',
    saved: 'Details saved',
    whoSees:
      "Only the registrar and your program's director see these details.",
    occupation: 'Present occupation',
    employer: 'Employer',
    jobTitle: 'Job title',
    contactEmail: 'Contact e-mail',
    phone: 'Phone',
    city: 'City',
  },
  occupations: {
    employed: 'Employed',
    self_employed: 'Self-employed',
    studying: 'Studying',
    seeking: 'Looking for work',
    other: 'Another occupation',
    unknown: 'Occupation not reported',
  },
  employment: {
    title: 'Graduate employment',
    chart: 'Working, by year of graduation',
    hint: 'Employed or self-employed, among those who reported their occupation.',
    detail:
      'Graduates: {{graduates}} · Reported: {{reported}} · Working: {{working}}',
    noReports: 'No reports',
    empty:
      'Figures appear here for the degrees conferred in the last ten years.',
  },
  log: {
    fields: {
      conferredOn: 'Date of conferral',
      exception: 'Exception',
    },
    values: {
      exception: {
        plan_incomplete: 'Plan not completed',
        not_a_current_student: 'Not a current student',
      },
    },
  },
};
