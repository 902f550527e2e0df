// The phone's rules for picking courses, on the offer and the progress that the server really gives.
import {
  canBePicked,
  courseChoices,
  coursesUnderWay,
  DEFAULT_PREFERENCES,
  findTimetables,
  suggestCourses,
} from '@aulario/contract';
import { daysFromToday, sharedWorld } from '../../../test/server';
import {
  change,
  enroll,
  enrollAll,
  givenOffer,
  monday,
  offerFor,
  seatsOf,
} from '../../../test/server/enrollment';

const world = sharedWorld();

const takeable = (offer, picked, underWay?) =>
  courseChoices(offer, [...picked], underWay)
    .filter(({ sections }) => sections.length > 0)
    .map(({ code }) => code)
    .join('');

it('plans through closed enrollment, a hold and a turn to come', async () => {
  const { student, term } = await givenOffer(
    world,
    { A: {}, B: { pre: ['A'] }, C: {} },
    { C: { capacity: 0 } },
  );
  const { registration } = (await world.given.person(['registrar'])).api;
  await change(world, 'terms', term, { enrollOpen: false });
  await registration.placeHold({
    body: { recordId: student.record.id, reason: 'Library fine' },
  });
  await registration.setRules({
    params: { id: term.id },
    body: { turns: [{ minimum: 0, date: daysFromToday(3), startMin: 480 }] },
  });

  const offer = await offerFor(student, term);
  expect(offer[0].reasons).toHaveLength(3);
  expect(takeable(offer, 'ABC')).toBe('A');
  expect(courseChoices(offer, []).map(canBePicked)).toEqual([
    true,
    false,
    true,
  ]);
});

it('meets a corequisite with a picked course that can itself be taken', async () => {
  const { student, term, sections } = await givenOffer(world, {
    A: {},
    B: { co: ['A'] },
    C: { co: ['B'] },
  });
  const offer = await offerFor(student, term);
  expect(takeable(offer, 'ABC')).toBe('ABC');
  expect(takeable(offer, 'BC')).toBe('A');

  await change(world, 'sections', sections.A, { capacity: 0 });
  expect(takeable(await offerFor(student, term), 'ABC')).toBe('');
});

it('does not take a namesake for the corequisite', async () => {
  const { student, term } = await givenOffer(world, {
    A: { name: 'Laboratory' },
    B: { name: 'Laboratory' },
    C: { co: ['B'] },
  });
  const offer = await offerFor(student, term);
  expect(takeable(offer, 'AC')).toBe('AB');
  expect(takeable(offer, 'BC')).toBe('ABC');
});

it('counts on passing what is under way in an earlier term', async () => {
  const { student, plan, term, sections } = await givenOffer(world, {
    A: { credits: 3 },
    B: { pre: ['A'] },
    C: { co: ['B'] },
    D: { minCredits: 3 },
    E: { minCredits: 4 },
    F: { pre: ['B'] },
  });
  const next = await world.given.term({
    start: daysFromToday(100),
    end: daysFromToday(200),
  });
  for (const course of Object.values(plan.courses)) {
    await world.given.section(course, next);
  }
  await enroll(student, sections.A);
  const progress = await student.api.progress.getProgress({
    params: { id: student.record.id },
  });
  const offer = await offerFor(student, next);
  const underWay = coursesUnderWay(progress, next);

  expect(coursesUnderWay(progress, term)).toEqual([]);
  expect(suggestCourses(offer, progress, null, underWay).join('')).toBe('BCD');
  expect(courseChoices(offer, [], underWay)[1].awaited).toMatchObject([
    { code: 'A' },
  ]);
  expect(takeable(offer, 'BCDEF', underWay)).toBe('ABCD');
  expect(takeable(offer, 'ABCD', underWay)).toBe('A');
  expect(takeable(offer, 'BCD')).toBe('A');
});

it('builds around a seat held, and the server takes the result', async () => {
  const { student, plan, term, sections } = await givenOffer(
    world,
    { A: {}, B: { co: ['C'] }, C: {} },
    {
      A: monday(480, 600),
      B: monday(540, 660),
      C: monday(600, 720, { endDate: daysFromToday(10) }),
    },
  );
  await world.given.section(plan.courses.A, term, monday(900, 960));
  const later = await world.given.section(
    plan.courses.B,
    term,
    monday(600, 720, { startDate: daysFromToday(11) }),
  );
  await enroll(student, sections.A);

  const { timetables } = findTimetables(
    courseChoices(await offerFor(student, term), ['B', 'C']),
    DEFAULT_PREFERENCES,
  );
  expect(timetables).toHaveLength(1);
  await enrollAll(student, timetables[0]);
  expect(await seatsOf(student)).toEqual([
    sections.A.id,
    later.id,
    sections.C.id,
  ]);
});

it('suggests the earliest courses still needed, up to a full load', async () => {
  const { student, plan, term, sections } = await givenOffer(world, {
    A: {},
    B: {},
    C: {},
    D: { semester: 2, pre: ['B'] },
    E: { semester: 2, co: ['F'] },
    F: { semester: 3 },
    G: { semester: 3 },
  });
  const suggested = async (limit, edit = progress => progress) =>
    suggestCourses(
      await offerFor(student, term),
      edit(
        await student.api.progress.getProgress({
          params: { id: student.record.id },
        }),
      ),
      limit,
      [],
    ).join('');
  expect(await suggested(null)).toBe('ABC');
  expect(await suggested(7)).toBe('AB');

  const withOneOfBAndC = progress => ({
    ...progress,
    parts: [{ electiveGroupId: 'group', remainingCredits: 3 }],
    courses: progress.courses.map(each =>
      'BC'.includes(each.code) ? { ...each, electiveGroupId: 'group' } : each,
    ),
  });
  expect(await suggested(null, withOneOfBAndC)).not.toContain('C');

  for (const passed of [plan.courses.A, plan.courses.C]) {
    await world.given.result(student, passed, term, 4);
  }
  await enroll(student, sections.B);
  expect(await suggested(null)).toBe('EF');
  expect(await suggested(6)).not.toContain('E');
});
