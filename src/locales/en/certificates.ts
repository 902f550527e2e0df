export const certificates = {
  title: 'Certificates',
  code: 'Verification code',
  download: 'Download PDF',
  empty:
    'Students and graduates get their own certificates. Each one appears here, where you can revoke it.',
  mine: {
    title: 'My certificates',
    empty:
      'Get a PDF of your enrollment, grades or degree at once. Whoever receives it can check it by its code.',
  },
  request: {
    title: 'New certificate',
    which: 'Which one do you need?',
    submit: 'Get the PDF',
    holder:
      'It will be issued to {{name}}. If that name is wrong, ask the registrar to correct it.',
    empty:
      'You can get a certificate once you are enrolled in a course, have a final grade, or hold a degree.',
  },
  revoke: {
    action: 'Revoke',
    question: 'Revoke this certificate?',
    summary:
      'Whoever checks {{code}} will see that it is revoked. {{fullName}} will be told the reason.',
    done: 'Certificate revoked',
  },
  log: {
    fields: {
      validity: 'Validity',
    },
    values: {
      validity: {
        valid: 'Valid',
        revoked: 'Revoked',
      },
    },
  },
};
