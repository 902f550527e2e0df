export const enrollment = {
  title: 'Enrollment',
  search: 'Course or teacher',
  termCredits_one: '{{count}} credit this term',
  termCredits_other: '{{count}} credits this term',
  seatsLeft_one: '{{count}} seat left',
  seatsLeft_other: '{{count}} seats left',
  enroll: 'Enroll',
  enrolledIn: 'You are enrolled in {{course}}',
  seeSchedule: 'See my schedule',
  closed:
    'Enrollment for {{term}} is closed. To drop a course, ask the registrar.',
  semester: 'Sem. {{number}}',
  filters: {
    open: 'Open to me',
    enrolled: 'Enrolled',
    waiting: 'Waiting',
    passed: 'Passed',
  },
  standings: {
    enrolled: 'Enrolled',
    passed: 'Passed',
    waiting: 'On the waitlist',
    elsewhere: 'In another group',
    open: 'Open to you',
    full: 'Section full',
    blocked: 'Blocked',
  },
  inactive:
    'Your student record is not active, so you cannot enroll. Ask the registrar.',
  empty: {
    record: 'You have no student record yet. Ask the registrar to make it.',
    offer:
      'No sections of your plan are published for this term yet. Check again later.',
    filter: 'No section fits this filter.',
    passed: 'You have passed every course that is offered this term.',
    showAll: 'Show all sections',
  },
  drop: {
    action: 'Drop',
    title: 'Drop {{course}}?',
    summary:
      'Your seat goes back on offer. You can enroll again while enrollment is open and a seat is left.',
    registrarSummary: 'The seat is freed, and the student is told your reason.',
    neededBy_one:
      'It is a corequisite of {{courses}}, which is dropped with it.',
    neededBy_other:
      '{{courses}} depend on it as a corequisite, and are dropped with it.',
    confirm_one: 'Drop the course',
    confirm_other: 'Drop the {{count}} courses',
    done: 'Enrollment dropped',
  },
  swap: {
    action: 'Swap',
    title: 'Swap to group {{group}} of {{course}}?',
    summary:
      'You give up your seat in group {{group}} only if you get this one.',
    confirm: 'Swap groups',
    done: 'You are now in group {{group}}',
  },
  home: {
    title: 'Enrollment is open',
    start: 'Choose your sections while there are seats.',
    courses_one: '{{count}} course enrolled',
    courses_other: '{{count}} courses enrolled',
    available_one: '{{count}} course is open to you',
    available_other: '{{count}} courses are open to you',
  },
  record: {
    title: 'Enrollments',
    empty: 'The sections that this student enrolls in are listed here.',
    graded: 'Graded',
    enrolledOn: 'Enrolled {{when}}',
    droppedOn: 'Dropped {{when}}',
  },
  log: {
    fields: { enrollment: 'Enrollment', extraSeat: 'Extra seat' },
    values: {
      enrollment: {
        waiting: 'On the waitlist',
        active: 'Active',
        dropped: 'Dropped',
      },
    },
  },
};
