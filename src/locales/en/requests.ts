import { MAX_DOCUMENT_MEGABYTES } from '@aulario/contract';

export const requests = {
  title: 'Requests',
  one: 'Request',
  add: 'New request',
  edit: 'Edit request',
  submit: 'Submit',
  saved: 'Saved, not yet submitted',
  check: 'Check the marked answers.',
  underWay: 'My requests under way',
  answers: 'Answers',
  unanswered: 'No answer',
  section: '{{courseName}} · Group {{groupLabel}} · {{termName}}',
  step: 'Step {{step}} of {{stepCount}} · {{role}}',
  returned: 'Returned: {{comment}}',
  correct: 'Correct and reply',
  reply: 'Your reply',
  replyHint:
    'It goes with the request when you submit. A draft does not keep it.',
  deleteSummary: 'Its answers and files are deleted.',
  tabs: {
    start: 'New',
    mine: 'Mine',
    decided: 'Decided by me',
  },
  empty: {
    start:
      'No process is open to your role. Ask the registrar for what you need.',
    mine: 'Pick a process under “New”. You follow it from here.',
    decided: 'What you decide in “Pending approvals” stays here.',
  },
  noSections: {
    grade_appeal: 'You have no final grade to appeal yet.',
    extra_seat: 'No section that you could enroll in now is full.',
    taken: 'You are not taking any course now.',
  },
  appeal: {
    score: 'Score before the review: {{score}}',
    pending: 'The teacher has yet to review it and submit the grades again.',
    lapsed:
      'The time for the review ran out, so the score has not changed. Ask the registrar to reopen the grades.',
    stands: 'After the review, the score stays at {{score}}.',
    changed: 'After the review, the score is {{score}}.',
  },
  seats: {
    taken: '{{enrolled}} of {{capacity}} seats taken · {{waiting}} waiting',
    room_one: 'Its room holds {{count}}',
    room_other: 'Its room holds {{count}}',
  },
  effects: {
    grade_appeal:
      "The section's grades reopen, so that its teacher can correct them.",
    late_drop: 'The student is dropped from this course.',
    extra_seat: 'The section gains a seat, and the student is enrolled in it.',
    leave_of_absence:
      'The student goes on leave, and their courses without a final grade are dropped.',
  },
  file: {
    choose: 'Choose a file',
    download: 'Download {{name}}',
    denied:
      "Aulario has no permission to use the camera or your photos. Allow it in your phone's settings, or choose a file.",
    unavailable: 'No file could be had that way. Try another.',
    too_large: `That file is larger than ${MAX_DOCUMENT_MEGABYTES} MB. Choose another.`,
    wrong_format: 'That file is not a PDF, JPEG or PNG. Choose another.',
  },
};
