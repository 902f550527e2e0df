import { randomUUID } from 'node:crypto';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import {
  change,
  enroll,
  givenOffer,
  monday,
  offerFor,
} from '../../../test/server/enrollment';

const world = sharedWorld();

it('lists every reason, the main one first, each naming its course', async () => {
  const { student, term, plan, sections } = await givenOffer(
    world,
    { A: {}, B: { pre: ['A'], co: ['C'], minCredits: 6 }, C: {}, D: {} },
    { D: monday(480, 600) },
  );
  const wanted = await world.given.section(plan.courses.B, term, {
    capacity: 1,
    ...monday(540, 660),
  });
  await world.given.enrollment(await world.given.student(plan, term), wanted);
  await world.given.enrollment(student, sections.B);
  await world.given.enrollment(student, sections.D);
  await world.given.result(student, plan.courses.B, term, 4);
  await change(world, 'sections', wanted, { status: 'closed' });
  await change(world, 'terms', term, { enrollOpen: false });
  await change(world, 'studentRecords', student.record, { status: 'on_leave' });

  const problem = await refusalOf(enroll(student, wanted));
  expect(problem).toMatchObject({ status: 409, code: 'enrollment_closed' });
  expect(
    problem.reasons.map(({ code, course, detail }) => [code, course, detail]),
  ).toEqual([
    ['enrollment_closed', 'B', 'Enrollment in B is closed for this term'],
    ['not_published', 'B', 'This section of B is not taking students'],
    ['inactive_student', 'B', 'Only active students can enroll in B'],
    ['already_enrolled', 'B', 'You are already in another section of B'],
    ['already_passed', 'B', 'You have already passed B'],
    ['full', 'B', 'Section full'],
    [
      'missing_prereq',
      'B',
      'Missing prerequisite: 6 earned credits for B (you have 3)',
    ],
    ['missing_prereq', 'A', 'Missing prerequisite: A'],
    ['missing_coreq', 'C', 'Missing corequisite: C'],
    ['clash', 'D', 'Time clash with D: Mon 08:00–10:00'],
  ]);
});

it('answers a repeat with the seat already held, though it was the last and enrollment has closed', async () => {
  const { student, term, sections } = await givenOffer(
    world,
    { A: {} },
    { A: { capacity: 1 } },
  );
  const seat = await enroll(student, sections.A);
  await change(world, 'terms', term, { enrollOpen: false });

  expect(await enroll(student, sections.A)).toEqual(seat);
  expect(await offerFor(student, term)).toMatchObject([
    { enrolled: 1, seatsLeft: 0, enrollment: seat, reasons: [] },
  ]);
});

it('refuses a draft, a graded section, a course outside the plan and a student with no record', async () => {
  const { student, term, plan, sections } = await givenOffer(world, {
    A: {},
    B: {},
  });
  const draft = await world.given.section(plan.courses.A, term, {
    status: 'draft',
  });
  const other = await givenOffer(world, { Z: {} });
  await change(world, 'sections', sections.B, {
    gradesSubmittedAt: new Date(),
  });

  expect(await outcomeOf(enroll(student, draft))).toBe('not_published');
  expect(await outcomeOf(enroll(student, sections.B))).toBe('not_published');
  expect(await outcomeOf(enroll(student, other.sections.Z))).toBe(
    'not_in_plan',
  );
  expect(await outcomeOf(enroll(student, { id: randomUUID() }))).toBe(
    'not_found',
  );
  expect(
    await outcomeOf(enroll(student, sections.A, other.student.record.id)),
  ).toBe('not_found');
  expect(
    await outcomeOf(enroll(await world.given.person(['student']), sections.A)),
  ).toBe('inactive_student');
});

it("offers another program's section under the student's own credits, semester and requisites", async () => {
  const { term, sections } = await givenOffer(world, {
    MATH: { credits: 3 },
    LAW: {},
  });
  const plan = await world.given.plan(await world.given.program(), {
    LOGIC: {},
    MATH: { credits: 5, semester: 2, pre: ['LOGIC'] },
  });
  await world.given.section(plan.courses.LOGIC, term, { status: 'draft' });
  const student = await world.given.student(plan, term);

  expect(await offerFor(student, term)).toMatchObject([
    {
      id: sections.MATH.id,
      credits: 5,
      semester: 2,
      reasons: [{ code: 'missing_prereq', course: 'LOGIC' }],
    },
  ]);
  await world.given.result(student, plan.courses.LOGIC, term, null);
  expect(await outcomeOf(enroll(student, sections.MATH))).toBe('ok');
});

it('enrolls under the newest record that has the course, and finds clashes across records', async () => {
  const { student, term, sections } = await givenOffer(
    world,
    { A: {}, BOTH: {} },
    { A: monday(480, 600) },
  );
  const second = await world.given.plan(await world.given.program(), {
    BOTH: {},
    X: {},
  });
  const newest = await world.given.record(student, second, term);
  const clashing = await world.given.section(
    second.courses.X,
    term,
    monday(599, 660),
  );

  expect((await enroll(student, sections.A)).recordId).toBe(student.record.id);
  expect((await enroll(student, sections.BOTH)).recordId).toBe(newest.id);
  expect(await outcomeOf(enroll(student, clashing))).toBe('clash');
  expect(
    await offerFor(student, term, { recordId: student.record.id }),
  ).toMatchObject([{ courseCode: 'A' }, { courseCode: 'BOTH' }]);
});

it('keeps a closed section in the offer only for those who hold a seat in it', async () => {
  const { student, term, plan, sections } = await givenOffer(world, { A: {} });
  await enroll(student, sections.A);
  await change(world, 'sections', sections.A, { status: 'closed' });

  expect(await offerFor(student, term)).toHaveLength(1);
  expect(await offerFor(await world.given.student(plan, term), term)).toEqual(
    [],
  );
});

it('pages the sections that someone without a student record may read', async () => {
  const { program, term, plan } = await givenOffer(world, { A: {}, B: {} });
  await world.given.section(plan.courses.A, term, { status: 'draft' });
  const { listSections } = program.director.api.enrollment;
  const query = { termId: term.id, limit: 2 };

  const first = await listSections({ query });
  expect(first.items).toMatchObject([{ courseCode: 'A' }, { courseCode: 'A' }]);
  expect(
    await listSections({ query: { ...query, cursor: first.nextCursor } }),
  ).toMatchObject({
    items: [{ courseCode: 'B', credits: 3, reasons: [] }],
    nextCursor: null,
  });
  expect(
    await offerFor(await world.given.person(['teacher']), term),
  ).toHaveLength(2);
  expect(
    await outcomeOf(listSections({ query: { ...query, cursor: 'x' } })),
  ).toBe('invalid_value');
});
