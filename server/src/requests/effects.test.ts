import { sql } from 'kysely';
import { REOPENING_DAYS } from '@aulario/contract';
import { daysFromToday, outcomeOf, sharedWorld } from '../../../test/server';
import {
  change,
  drop,
  enroll,
  givenOffer,
  monday,
  seatsOf,
} from '../../../test/server/enrollment';
import { historyOf, inboxOf, noticeTitles } from '../../../test/server/feeds';
import { givenClass } from '../../../test/server/givenClass';
import {
  moveRequest,
  openProcesses,
  readRequest,
  sentRequest,
} from '../../../test/server/requests';

const world = sharedWorld();
let registrar;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
});

const ask = async (student, effect, section?) =>
  sentRequest(
    student,
    (await openProcesses(student)).find(process => process.effect === effect),
    { sectionId: section?.id, reason: 'I was in hospital' },
  );
const choicesOf = async (student, effect) =>
  (
    await student.api.requests.listSectionChoices({ query: { effect } })
  ).items.map(({ courseName }) => courseName);
const atLastStep = async ({ student, program }, ...about) =>
  moveRequest(program.director, 'approve', await ask(student, ...about));
const finish = request => outcomeOf(moveRequest(registrar, 'approve', request));
const seatCountOf = async ({ id }) =>
  (
    await registrar.sql(
      'select enrolled, capacity from sections where id = $1',
      [id],
    )
  )[0];

async function expectRefusal(student, request, code) {
  const traces = () =>
    Promise.all([
      readRequest(student, request),
      historyOf(student, request),
      inboxOf(student),
      seatsOf(student),
    ]);
  const before = await traces();
  expect(await finish(request)).toBe(code);
  expect(await traces()).toEqual(before);
}

it("reopens a section once its teacher and the registrar uphold a student's appeal", async () => {
  const group = await givenClass(world, { names: ['Ana'] });
  const {
    teacher,
    section,
    students: [student],
  } = group;
  await change(world, 'users', teacher, { language: 'es' });
  expect(await outcomeOf(ask(student, 'grade_appeal', section))).toBe(
    'section_not_eligible',
  );
  await group.fill([[2, 3]]);
  await group.submit();
  await group.closeGrading();
  expect(await choicesOf(student, 'grade_appeal')).toEqual(['A']);
  expect(await choicesOf(student, 'late_drop')).toEqual([]);

  const appeal = await ask(student, 'grade_appeal', section);
  expect(await outcomeOf(ask(student, 'grade_appeal', section))).toBe(
    'already_requested',
  );
  const { items } = await teacher.api.inbox.listNotifications({
    query: {},
    headers: { 'accept-language': 'es' },
  });
  expect(items[0].body).toBe(
    `Revisión de calificación · Ana · ${appeal.reference}`,
  );

  await moveRequest(teacher, 'approve', appeal);
  expect((await group.read()).state).toBe('submitted');
  expect(await finish(appeal)).toBe('ok');
  expect(await group.read()).toMatchObject({
    state: 'reopened',
    reopenedUntil: daysFromToday(REOPENING_DAYS),
  });
  expect((await group.history())[0].reason).toBe(
    `Grade appeal ${appeal.reference}`,
  );

  await group.reopen({ until: daysFromToday(20) });
  expect(
    await finish(
      await moveRequest(
        teacher,
        'approve',
        await ask(student, 'grade_appeal', section),
      ),
    ),
  ).toBe('ok');
  expect((await group.read()).reopenedUntil).toBe(daysFromToday(20));
});

it('tells a student how their approved appeal ended, once', async () => {
  const group = await givenClass(world, { names: ['Ana', 'Beto', 'Cata'] });
  const { teacher, section, students } = group;
  await group.fill(students.map(() => [2, 3]));
  await group.submit();
  const appeals = [];
  for (const student of students.slice(0, 2)) {
    const appeal = await ask(student, 'grade_appeal', section);
    await finish(await moveRequest(teacher, 'approve', appeal));
    appeals.push(appeal);
  }
  const scoresOf = async place => {
    const read = await readRequest(students[place], appeals[place]);
    return [read.appealedScore, read.reviewedScore];
  };
  expect(await scoresOf(0)).toEqual([2.6, null]);

  await group.save([group.entry(1, 0, 3)]);
  await group.submit();
  await group.reopen();
  await group.submit();
  expect([await scoresOf(0), await scoresOf(1)]).toEqual([
    [2.6, 2.6],
    [2.6, 3],
  ]);
  const verdicts = async student =>
    (await noticeTitles(student)).filter(title => /stands|corr/.test(title));
  expect(await Promise.all(students.map(verdicts))).toEqual([
    ['Your final score in A stands'],
    ['Your final score in A was corrected'],
    [],
  ]);
});

it('says so when grading closes before an approved appeal is reviewed', async () => {
  const group = await givenClass(world, { names: ['Ana'] });
  const { teacher, section, students } = group;
  await group.fill([[2, 3]]);
  await group.submit();
  const appeal = await ask(students[0], 'grade_appeal', section);
  await finish(await moveRequest(teacher, 'approve', appeal));
  const hasLapsed = async () =>
    (await readRequest(students[0], appeal)).reviewLapsed;

  await sql`update terms set grades_open = false where id = ${section.termId}`.execute(
    world.owner,
  );
  expect(await hasLapsed()).toBe(false);
  await sql`update grade_reopenings set until = app.today() - 1 where section_id = ${section.id}`.execute(
    world.owner,
  );
  expect(await hasLapsed()).toBe(true);
  await group.reopen();
  expect(await hasLapsed()).toBe(false);
});

it('drops a course late, unless the rules object', async () => {
  const offer = await givenOffer(world, { A: {}, B: { co: ['A'] }, C: {} });
  const { student, term, sections } = offer;
  const seat = await enroll(student, sections.A);
  await enroll(student, sections.B);
  await change(world, 'terms', term, { enrollOpen: false });
  expect(await choicesOf(student, 'late_drop')).toEqual(['A', 'B']);
  expect(await outcomeOf(ask(student, 'late_drop', sections.C))).toBe(
    'section_not_eligible',
  );

  const needed = await atLastStep(offer, 'late_drop', sections.A);
  await expectRefusal(student, needed, 'needed_as_coreq');
  expect(await finish(await atLastStep(offer, 'late_drop', sections.B))).toBe(
    'ok',
  );
  expect(await seatsOf(student)).toEqual([sections.A.id]);

  await drop(registrar, seat, { reason: 'Asked at the desk' });
  await expectRefusal(student, needed, 'no_longer_enrolled');
});

it("adds a seat to a full section, within the room's and the student's rules", async () => {
  const room = await world.given.room({ capacity: 1 });
  const offer = await givenOffer(
    world,
    { A: {}, B: {}, C: { pre: ['A'] }, D: {} },
    {
      A: { capacity: 0, ...monday(480, 600) },
      B: monday(540, 660),
      C: { capacity: 0 },
      D: { capacity: 1, roomId: room.id },
    },
  );
  const { student, plan, term, sections } = offer;
  await enroll(await world.given.student(plan, term), sections.D);
  const clashing = await enroll(student, sections.B);
  expect(await choicesOf(student, 'extra_seat')).toEqual(['A', 'D']);

  await expectRefusal(
    student,
    await atLastStep(offer, 'extra_seat', sections.D),
    'room_too_small',
  );
  const request = await atLastStep(offer, 'extra_seat', sections.A);
  expect((await readRequest(registrar, request)).seats).toMatchObject({
    enrolled: 0,
    capacity: 0,
    waiting: 0,
  });
  await expectRefusal(student, request, 'clash');
  expect(await seatCountOf(sections.A)).toEqual({ enrolled: 0, capacity: 0 });

  await drop(student, clashing);
  expect(await finish(request)).toBe('ok');
  expect(await seatsOf(student)).toEqual([sections.A.id]);
  expect(await seatCountOf(sections.A)).toEqual({ enrolled: 1, capacity: 1 });
});

it('puts an active student on leave, which frees their seats', async () => {
  const offer = await givenOffer(world, { A: {} });
  const { student, sections } = offer;
  await enroll(student, sections.A);
  const request = await atLastStep(offer, 'leave_of_absence');
  await change(world, 'studentRecords', student.record, {
    status: 'withdrawn',
  });
  await expectRefusal(student, request, 'needs_active_record');

  await change(world, 'studentRecords', student.record, { status: 'active' });
  expect(await finish(request)).toBe('ok');
  expect(await student.sql('select status from student_records')).toEqual([
    { status: 'on_leave' },
  ]);
  expect(await seatsOf(student)).toEqual([]);
  expect(await outcomeOf(ask(student, 'leave_of_absence'))).toBe(
    'needs_active_record',
  );
});

it('is either withdrawn or carried out, when both are asked at once', async () => {
  const offer = await givenOffer(world, { A: {} });
  const { student, sections } = offer;
  await enroll(student, sections.A);
  const request = await atLastStep(offer, 'late_drop', sections.A);
  const outcomes = await Promise.all([
    finish(request),
    outcomeOf(moveRequest(student, 'withdraw', request)),
  ]);
  expect(await seatsOf(student)).toHaveLength(outcomes.indexOf('ok'));
  expect(outcomes.sort()).toEqual(['move_out_of_order', 'ok']);
});

it("cannot list the sections of someone else's record", async () => {
  const { student } = await givenOffer(world, { A: {} });
  await expect(
    registrar.sql('select app.eligible_sections(null, $1)', [
      student.record.id,
    ]),
  ).rejects.toThrow('not_found');
});
