import fc from 'fast-check';
import { addDays, weekdayOf } from '../registry/campusTime';
import { meetsThisWeek, nextClass } from './meetings';

// From a Monday to a Friday.
const term = { start: '2027-02-01', end: '2027-03-26' };
const clock = (date, minutes) => ({ date, minutes, weekday: weekdayOf(date) });
const tuesday = { weekday: 2, startMin: 600, endMin: 720 };
const next = (slots, now) => nextClass([{ slots }], term, now);

it.each([
  ['before the term', '2027-01-05', 630, '2027-02-02', false],
  ['a minute early', '2027-02-09', 599, '2027-02-09', false],
  ['as it starts', '2027-02-09', 600, '2027-02-09', true],
  ['as it ends', '2027-02-09', 720, '2027-02-16', false],
])('finds the class %s', (_when, today, minutes, date, isUnderWay) => {
  expect(next([tuesday], clock(today, minutes))).toMatchObject({
    date,
    isUnderWay,
  });
});

it('finds none after the last class, or without slots', () => {
  expect(next([tuesday], clock('2027-03-23', 720))).toBeUndefined();
  expect(next([], clock('2027-02-09', 0))).toBeUndefined();
});

it('knows the weeks of a slot with its own dates', () => {
  const slot = { ...tuesday, startDate: '2027-02-10', endDate: '2027-02-23' };
  const sundays = ['2027-02-14', '2027-02-21', '2027-02-28', '2027-03-07'];
  expect(sundays.map(day => meetsThisWeek(slot, term, clock(day, 0)))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it('agrees with a walk through the calendar', () => {
  const days = Array.from({ length: 54 }, (_, day) => addDays(term.start, day));
  const anyBound = fc.option(fc.constantFrom(...days), { freq: 2 });
  const anySlot = fc
    .record({
      weekday: fc.integer({ min: 1, max: 7 }),
      startMin: fc.nat(1320),
      startDate: anyBound,
      endDate: anyBound,
    })
    .map(slot => ({ ...slot, endMin: slot.startMin + 120 }));
  const anyClock = fc
    .tuple(fc.integer({ min: -10, max: 60 }), fc.nat(1439))
    .map(([day, minutes]) => clock(addDays(term.start, day), minutes));

  fc.assert(
    fc.property(fc.array(anySlot), anyClock, (slots, now) => {
      const [first] = days.flatMap(date =>
        slots
          .filter(
            ({ weekday, endMin, startDate, endDate }) =>
              weekday === weekdayOf(date) &&
              date >= (startDate ?? date) &&
              date <= (endDate ?? date) &&
              (date > now.date || (date === now.date && endMin > now.minutes)),
          )
          .sort((a, b) => a.startMin - b.startMin)
          .map(({ startMin }) => [date, startMin]),
      );
      const found = next(slots, now);
      expect(found && [found.date, found.startMin]).toEqual(first);
    }),
    { seed: 13, numRuns: 300 },
  );
});
