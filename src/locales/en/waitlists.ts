export const waitlists = {
  join: 'Join waitlist',
  leave: 'Leave waitlist',
  joined: 'You are on the waitlist for {{course}}',
  left: 'You left the waitlist',
  waiting: '{{number}} waiting',
  place: 'You are number {{place}} in line.',
  placeIn: 'Number {{place}} in line for {{course}}',
  outlooks: {
    automatic: 'When a seat reaches you, we enroll you and tell you.',
    free: 'A seat is free, so you can take it now.',
    skipped: 'Seats pass you by while something else blocks you.',
  },
  seatGoesOn:
    'Others are waiting for your seat, so you may not be able to get it back.',
};
