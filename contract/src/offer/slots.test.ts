import fc from 'fast-check';
import { clockTime } from '../core';
import { parseClockTime, groupSlots, ungroupSlots } from './slots';

describe('parseClockTime', () => {
  it.each([
    ['8', '08:00'],
    ['14', '14:00'],
    ['830', '08:30'],
    ['130', '01:30'],
    ['1430', '14:30'],
    [' 8.15 ', '08:15'],
    ['14h', '14:00'],
    ['2pm', '14:00'],
    ['2:30 p. m.', '14:30'],
    ['12 PM', '12:00'],
    ['12am', '00:00'],
    ['24:00', '24:00'],
  ])('reads %p as %s', (typed, time) => {
    expect(clockTime(parseClockTime(typed))).toBe(time);
  });

  it.each(['25', '24:01', '8:60', '8:5', '14pm', '0am', '-8', 'noon'])(
    'refuses %p',
    typed => {
      expect(parseClockTime(typed)).toBeNaN();
    },
  );

  it('reads a blank as nothing, and every time as the app writes it', () => {
    expect(parseClockTime(' ')).toBeNull();
    for (let minutes = 0; minutes <= 1440; minutes++) {
      expect(parseClockTime(clockTime(minutes))).toBe(minutes);
    }
  });
});

it('groups slots without losing or adding one', () => {
  const slot = fc.record({
    startMin: fc.constantFrom(480, 540),
    endMin: fc.constant(600),
    roomId: fc.constantFrom(null, 'lab'),
    startDate: fc.constantFrom(null, '2027-03-01'),
    endDate: fc.constant(null),
    weekday: fc.integer({ min: 1, max: 7 }),
  });
  const inOrder = slots => slots.map(each => JSON.stringify(each)).sort();
  fc.assert(
    fc.property(fc.array(slot), slots => {
      expect(inOrder(ungroupSlots(groupSlots(slots)))).toEqual(inOrder(slots));
    }),
    { seed: 13 },
  );
});
