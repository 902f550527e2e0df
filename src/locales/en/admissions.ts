import { MAX_DOCUMENT_MEGABYTES } from '@aulario/contract';

export const admissions = {
  apply: 'Apply to a program',
  application: 'Application',
  reference: 'Reference',
  closed: 'Admissions are closed',
  closedHint:
    'No term takes applications now. Come back later, or ask the registrar for the next dates.',
  mine: {
    title: 'My applications',
    empty: 'Applying takes a few minutes. Have your identity document at hand.',
    alreadyHere:
      'If you already study or work here, ask the registrar for your role.',
  },
  fields: {
    programId: 'Program',
    termId: 'Entry term',
    fullName: 'Full name',
    docNumber: 'Document number',
    priorSchool: 'Prior school',
    photo: 'Document photo',
    consent: 'Consent',
  },
  form: {
    title: 'New application',
    nameHint: 'As it is written on your document.',
    schoolHint: 'The school or university where you last studied.',
    consent:
      'I allow the university to store and use my personal data and the photo of my document for my admission and academic record.',
    check: 'Check: {{fields}}',
    submit: 'Submit application',
    sending: 'Sending, {{percent}}%',
    sent: 'Application submitted',
  },
  draft: {
    new: 'Saved as you type',
    saving: 'Saving…',
    saved: 'Draft saved',
    unsaved: 'Your latest changes are not in the draft yet.',
    resume: 'Continue my application',
    discard: 'Discard draft',
    discardSummary: 'What you have filled in will be deleted.',
    discarded: 'Draft discarded',
  },
  photo: {
    hint: 'The side with your name, sharp and whole. The draft does not keep the photo.',
    camera: 'Camera',
    gallery: 'Gallery',
    open: 'Enlarge the photo',
    turn: 'Rotate',
    zoom: 'Zoom',
    denied:
      "Aulario has no permission to use the camera or your photos. You can allow it in your phone's settings. Go on with the form meanwhile: you need the photo only to submit.",
    unavailable: 'No photo could be had that way. Try the other one.',
    too_large: `That photo is larger than ${MAX_DOCUMENT_MEGABYTES} MB. Choose another.`,
    wrong_format: 'That photo is not a JPEG or PNG. Choose another.',
  },
  next: {
    submitted:
      'We have your application. We will tell you of each step, here and by e-mail.',
    under_review: 'The program is reviewing your application.',
    admitted: 'Congratulations! The registrar will now matriculate you.',
    matriculated: 'You are now a student of this program.',
    rejected:
      'You were not admitted this time. You can apply again while admissions are open.',
    withdrawn:
      'This application was withdrawn. You can apply again while admissions are open.',
  },
  queue: {
    title: 'Admissions',
    search: 'Name, document or reference',
    empty:
      "Applications arrive here while a term's admissions are open. Try another term or filter.",
  },
};
