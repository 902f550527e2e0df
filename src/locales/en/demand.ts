export const demand = {
  title: 'Demand',
  search: 'Course name or code',
  empty:
    "Publish the term's offer, and you will see here what students plan and take.",
  figures: {
    planned: 'Planned',
    enrolled: 'Enrolled',
    waiting: 'Waiting',
    seats: 'Seats',
  },
  short_one: '{{count}} seat short',
  short_other: '{{count}} seats short',
  spare_one: '{{count}} seat spare',
  spare_other: '{{count}} seats spare',
  even: 'Just enough',
  inLine: '{{waiting}} waiting',
  review: 'Review',
  openGroup: 'Open another group',
  seats: {
    add: 'Add seats',
    total: 'Seats in all',
    changeRoom: 'Change its room',
    summary_one:
      'It has {{count}} seat. New ones go first to those on its waitlist.',
    summary_other:
      'It has {{count}} seats. New ones go first to those on its waitlist.',
  },
};
