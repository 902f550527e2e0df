import fc from 'fast-check';
import { weightsOf } from './ranking';
import { DEFAULT_PREFERENCES } from './schemas';
import { findTimetables } from './timetables';

const at = (weekday, hour, hours = 2, dates = {}) => ({
  slots: [
    { weekday, startMin: hour * 60, endMin: (hour + hours) * 60, ...dates },
  ],
});
const course = (...sections) => ({ sections });
const find = (courses, steps?) =>
  findTimetables(courses, DEFAULT_PREFERENCES, steps);

const anyHours = fc
  .tuple(fc.integer({ min: 42, max: 110 }), fc.integer({ min: 2, max: 18 }))
  .map(([start, length]) => ({
    startMin: start * 10,
    endMin: (start + length) * 10,
  }));
const anySlot = fc
  .tuple(
    fc.constantFrom(1, 2, 3, 7),
    anyHours,
    fc.constantFrom(
      {},
      {},
      {},
      { endDate: '2027-03-31' },
      { startDate: '2027-03-31' },
      { startDate: '2027-04-01' },
    ),
  )
  .map(([weekday, hours, dates]) => ({ weekday, ...hours, ...dates }));
const anyCourses = (courses, sections) =>
  fc.array(
    fc.record({
      sections: fc.uniqueArray(
        fc.record({ slots: fc.array(anySlot, { maxLength: 3 }) }),
        {
          minLength: 1,
          maxLength: sections,
          selector: ({ slots }) =>
            slots
              .map(slot => JSON.stringify(slot))
              .sort()
              .join(),
        },
      ),
    }),
    { minLength: 1, maxLength: courses },
  );
const anyPreferences = fc.record({
  fewerDays: fc.boolean(),
  fewerGaps: fc.boolean(),
  earliestMin: fc.constantFrom(0, 540),
  blocked: fc.array(
    anyHours.map(hours => ({ weekdays: [1, 3], ...hours })),
    { maxLength: 1 },
  ),
});

const overlap = (a, b) =>
  a.weekday === b.weekday &&
  a.startMin < b.endMin &&
  b.startMin < a.endMin &&
  (a.startDate ?? '0') <= (b.endDate ?? '9') &&
  (b.startDate ?? '0') <= (a.endDate ?? '9');
const classesOf = sections => sections.flatMap(({ slots }) => slots);

const everyTimetable = courses =>
  courses.reduce(
    (timetables, { sections }) =>
      timetables.flatMap(taken =>
        sections
          .filter(
            ({ slots }) =>
              !slots.some(a => classesOf(taken).some(b => overlap(a, b))),
          )
          .map(section => [...taken, section]),
      ),
    [[]],
  );

/** Draws each day as text, a letter for each half hour, and so shares no arithmetic with the search. */
function costOf(timetable, preferences) {
  const weights = weightsOf(preferences);
  const days = {};
  let cost = 0;
  for (const { weekday, startMin, endMin } of classesOf(timetable)) {
    for (let minute = startMin; minute < endMin; minute += 10) {
      (days[weekday] ??= Array(48).fill(' '))[Math.floor(minute / 30)] = 'x';
      const isBlocked = preferences.blocked.some(
        kept =>
          kept.weekdays.includes(weekday) &&
          kept.startMin <= minute &&
          minute < kept.endMin,
      );
      cost += minute < preferences.earliestMin ? 10 * weights.earlyMinutes : 0;
      cost += isBlocked ? 10 * weights.blockedMinutes : 0;
    }
  }
  for (const day of Object.values(days)) {
    const gaps = day.join('').trim().replaceAll('x', '').length;
    cost += weights.days + gaps * 30 * weights.gapMinutes;
  }
  return cost;
}

it('finds the same best 20 as brute force', () => {
  fc.assert(
    fc.property(anyCourses(5, 5), anyPreferences, (courses, preferences) => {
      const { timetables, stopped } = findTimetables(courses, preferences);
      const all = everyTimetable(courses);
      const cost = timetable => costOf(timetable, preferences);
      const name = timetable =>
        timetable
          .map((section, index) => courses[index].sections.indexOf(section))
          .join();

      expect(stopped).toBe(false);
      expect(timetables.map(cost)).toEqual(
        all
          .map(cost)
          .sort((a, b) => a - b)
          .slice(0, 20),
      );
      expect(all.map(name)).toEqual(
        expect.arrayContaining(timetables.map(name)),
      );
      expect(new Set(timetables.map(name)).size).toBe(timetables.length);
    }),
    { seed: 7, numRuns: 500 },
  );
});

it('names courses that collide, of which none can be spared', () => {
  const sizes = new Set();
  fc.assert(
    fc.property(anyCourses(9, 2), courses => {
      const { colliding } = find(courses);
      const fit = some => everyTimetable(some).length > 0;
      sizes.add(colliding.length);

      expect(fit(colliding)).toBe(fit(courses));
      expect(
        colliding.filter(
          spared => !fit(colliding.filter(each => each !== spared)),
        ),
      ).toEqual([]);
    }),
    { seed: 7, numRuns: 500 },
  );
  expect([...sizes]).toEqual(expect.arrayContaining([0, 2, 3]));
});

it('takes the first of the sections that meet at the same times', () => {
  const [first, twin, other] = [at(1, 8), at(1, 8), at(2, 8)];
  const { timetables } = find([course(first, twin, other)]);
  expect(timetables).toHaveLength(2);
  expect(timetables[0][0]).toBe(first);
});

describe('out of steps', () => {
  const competing = (courses, hours) =>
    Array.from({ length: courses }, () =>
      course(...Array.from({ length: hours }, (_none, hour) => at(1, hour, 1))),
    );

  it('gives the timetables that it has found', () => {
    const { timetables, stopped } = find(competing(8, 20), 3000);
    expect(stopped).toBe(true);
    expect(timetables.length).toBeGreaterThan(0);
  });

  it('claims no collision that it has not proved', () => {
    expect(find(competing(16, 15))).toEqual({
      timetables: [],
      colliding: [],
      stopped: true,
    });
  });
});
