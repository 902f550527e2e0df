export const transcript = {
  title: 'Transcript',
  ofProgram: 'Transcripts',
  average: 'Average',
  cumulativeAverage: 'Cumulative average',
  earnedCredits: 'Credits earned',
  earnedCreditsShort: 'Credits earned',
  passed: 'Passed',
  failed: 'Failed',
  external: 'Transferred or earlier result',
  share: 'Share as text',
  empty: {
    student:
      'A course shows here once its teacher submits the final grades. Until then, follow it in My grades.',
    unrecorded:
      'No results are recorded for you. If some are missing, ask the registrar.',
    program:
      'The students of your programs show here once the registrar makes their records.',
    staff:
      'Results show here once teachers submit them or the registrar records them.',
  },
  text: {
    fileName: 'transcript-{{code}}.txt',
    heading: 'Transcript as of {{date}}',
    student:
      'Student: {{fullName}}\nStudent code: {{studentCode}}\nProgram: {{programName}}',
    termAverage: 'Term average',
    unofficial: 'This copy is for information. It is not a certificate.',
  },
  grades: {
    title: 'My grades',
    provisional: 'Provisional',
    soFar: 'So far',
    final: 'Final score',
    graded: '{{weight}}% graded',
    needed: 'You need {{score}} in the remaining {{weight}}% to pass',
    enough: 'If these scores stand, you already have enough to pass',
    outOfReach:
      'With these scores, the remaining {{weight}}% is not enough to pass. Talk to your teacher',
    noAssessments: 'The teacher has not set the assessments yet.',
    empty: 'You are not enrolled in any course this term.',
  },
};
