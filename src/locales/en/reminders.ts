export const reminders = {
  periods: {
    overdue: 'Overdue',
    week: 'This week',
    later: 'Later',
  },
  due: {
    on: 'Due {{date}}',
    today: 'Due today',
    tomorrow: 'Due tomorrow',
    soon: 'Due in {{count}} days',
    ago_one: 'Was due yesterday',
    ago_other: '{{count}} days overdue',
  },
  nothingDue: 'Nothing is due',
  seeAll: 'See all',
  what: 'What is due',
  edit: 'Edit {{title}}',
  ticked: 'Marked as done',
  unticked: 'Marked as open again',
  deleteSummary: 'It leaves the agenda, and its reminders stop.',
  log: {
    fields: {
      title: 'Title',
      due: 'Due date',
      done: 'Done',
      removedDeadline: 'Removed',
    },
  },
};
