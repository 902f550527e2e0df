import { addDays, campusTime } from './campusTime';

it.each([
  ['America/Bogota', { date: '2027-02-07', weekday: 7, minutes: 19 * 60 + 5 }],
  ['UTC', { date: '2027-02-08', weekday: 1, minutes: 5 }],
])('tells the time in %s', (timeZone, expected) => {
  expect(campusTime(new Date('2027-02-08T00:05:00Z'), timeZone)).toEqual(
    expected,
  );
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-27', 3)).toBe('2028-03-01');
});
