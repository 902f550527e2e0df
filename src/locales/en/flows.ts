export const flows = {
  pending: 'Pending approvals',
  upToDate: 'Nothing waits for you',
  upToDateHint: 'You will be notified when something needs your decision.',
  since: 'Waiting since {{when}}',
  timeline: 'Timeline',
  comment: 'Comment',
  log: { fields: { state: 'Status' } },
};
