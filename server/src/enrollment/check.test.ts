import fc from 'fast-check';
import { daysFromToday, sharedWorld } from '../../../test/server';
import { enroll, offerFor } from '../../../test/server/enrollment';

const world = sharedWorld();

const CODES = ['A', 'B', 'C', 'D'];
const CREDITS = 3;
const anyCode = fc.constantFrom(...CODES);
const between = (min, max) => fc.integer({ min, max });

// A course requires only earlier ones, so no plan has a cycle.
const anyCourse = index =>
  fc
    .tuple(
      fc.array(fc.constantFrom(null, null, 'pre', 'co'), {
        minLength: index,
        maxLength: index,
      }),
      fc.constantFrom(0, 0, index * CREDITS),
    )
    .map(([kinds, minCredits]) => ({
      minCredits,
      pre: CODES.filter((_code, at) => kinds[at] === 'pre'),
      co: CODES.filter((_code, at) => kinds[at] === 'co'),
    }));

const anySlot = weekday =>
  fc
    .tuple(
      between(8, 10),
      between(1, 2),
      fc.constantFrom(
        {},
        { endDate: daysFromToday(10) },
        { startDate: daysFromToday(10) },
        { startDate: daysFromToday(11) },
      ),
    )
    .map(([hour, hours, dates]) => ({
      weekday,
      startMin: hour * 60,
      endMin: (hour + hours) * 60,
      ...dates,
    }));

const anyCase = fc.record({
  outline: fc.record(
    Object.fromEntries(CODES.map((code, at) => [code, anyCourse(at)])),
  ),
  results: fc.array(
    fc.record({ code: anyCode, score: fc.constantFrom(2.9, 3, null) }),
    { maxLength: 3 },
  ),
  offered: fc.array(
    fc.record({
      code: anyCode,
      isFull: fc.constantFrom(false, false, false, true),
      slots: fc.subarray([1, 2]).chain(days => fc.tuple(...days.map(anySlot))),
    }),
    { minLength: 4, maxLength: 7 },
  ),
});

const overlap = (a, b) =>
  a.weekday === b.weekday &&
  a.startMin < b.endMin &&
  b.startMin < a.endMin &&
  (a.startDate ?? '0') <= (b.endDate ?? '9') &&
  (b.startDate ?? '0') <= (a.endDate ?? '9');

function modelReasons({ outline, results }, held, section) {
  const { code, isFull, slots } = section;
  const { pre, co, minCredits } = outline[code];
  const passed = new Set(
    results.filter(({ score }) => score !== 2.9).map(result => result.code),
  );
  const taking = new Set(held.map(each => each.code));
  const clashing = held
    .filter(other => other.slots.some(a => slots.some(b => overlap(a, b))))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const reasons = [
    taking.has(code) && `already_enrolled ${code}`,
    passed.has(code) && `already_passed ${code}`,
    isFull && `full ${code}`,
    passed.size * CREDITS < minCredits && `missing_prereq ${code}`,
    ...pre.map(each => !passed.has(each) && `missing_prereq ${each}`),
    ...co.map(
      each => !passed.has(each) && !taking.has(each) && `missing_coreq ${each}`,
    ),
    ...clashing.map(other => `clash ${other.code}`),
  ];
  return held.includes(section) ? [] : reasons.filter(Boolean);
}

async function build({ outline, results, offered }) {
  const { given } = world;
  const term = await given.term();
  const plan = await given.plan(await given.program(), outline);
  const student = await given.student(plan, term);
  for (const { code, score } of results) {
    await given.result(student, plan.courses[code], await given.term(), score);
  }
  const sections = [];
  for (const each of offered) {
    const section = await given.section(plan.courses[each.code], term, {
      capacity: 1,
      slots: each.slots,
    });
    if (each.isFull) {
      await given.enrollment(await given.student(plan, term), section);
    }
    sections.push({ ...each, id: section.id });
  }
  return { term, student, sections };
}

const inWords = ({ reasons }) =>
  reasons.map(({ code, course }) => `${code} ${course}`);

it('agrees with a plain model, in the offer and on enrolling', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(anyCase, async sample => {
      const { term, student, sections } = await build(sample);
      const held = [];
      for (const section of sections) {
        const listed = await offerFor(student, term);
        expect(new Map(listed.map(each => [each.id, inWords(each)]))).toEqual(
          new Map(
            sections.map(each => [each.id, modelReasons(sample, held, each)]),
          ),
        );

        const refused = await enroll(student, section).then(
          () => [],
          error => inWords(error.problem),
        );
        expect(refused).toEqual(modelReasons(sample, held, section));
        refused.forEach(reason => seen.add(reason.split(' ')[0]));
        if (refused.length === 0) {
          held.push(section);
        }
      }
    }),
    { seed: 2027, numRuns: 20 },
  );
  expect([...seen].sort()).toEqual([
    'already_enrolled',
    'already_passed',
    'clash',
    'full',
    'missing_coreq',
    'missing_prereq',
  ]);
}, 90_000);
