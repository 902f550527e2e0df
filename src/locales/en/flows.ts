export const flows = {
  pending: 'Pending approvals',
  upToDate: 'Nothing waits for you',
  upToDateHint: 'You will be notified when something needs your decision.',
  since: 'Waiting since {{when}}',
  timeline: 'Timeline',
  comment: 'Comment',
  bulk: {
    select: 'Select',
    selectShown: 'Select these {{count}}',
    selected: '{{count}} selected',
    clear: 'Clear the selection',
    mixed: 'No one step fits them all. Filter by status first.',
    done: 'Done for {{moved}} of {{total}}',
    refused: 'Left unchanged',
  },
  log: { fields: { state: 'Status' } },
};
