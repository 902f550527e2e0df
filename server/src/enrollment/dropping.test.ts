import { sql } from 'kysely';
import {
  eventually,
  outcomeOf,
  refusalOf,
  sharedWorld,
} from '../../../test/server';
import {
  change,
  drop,
  enroll,
  givenOffer,
  offerFor,
} from '../../../test/server/enrollment';

const world = sharedWorld();
let registrar;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
});

const reason = 'Medical leave';
const CHAIN = { A: {}, B: { co: ['A'] }, C: { co: ['B'] } };

it('frees the seat once, however often it is asked, and lets the student come back', async () => {
  const { student, term, sections } = await givenOffer(world, { A: {} });
  const seat = await enroll(student, sections.A);
  await drop(student, seat);

  expect(await drop(student, seat)).toEqual({ ...seat, status: 'dropped' });
  expect(await offerFor(student, term)).toMatchObject([
    { enrolled: 0, enrollment: null },
  ]);
  const again = await enroll(student, sections.A);
  const { items } = await registrar.api.enrollment.listRecordEnrollments({
    params: { id: student.record.id },
    query: {},
  });
  expect(items).toMatchObject([again, { id: seat.id, status: 'dropped' }]);
});

it('drops a corequisite only together with the whole chain that needs it', async () => {
  const { student, term, sections } = await givenOffer(world, CHAIN);
  const a = await enroll(student, sections.A);
  const b = await enroll(student, sections.B);
  const c = await enroll(student, sections.C);

  expect((await offerFor(student, term))[0].enrollment.neededBy).toEqual([
    { id: b.id, courseName: 'B' },
    { id: c.id, courseName: 'C' },
  ]);
  expect((await refusalOf(drop(student, a))).detail).toBe(
    'B needs A as a corequisite. Drop them together',
  );
  expect(await outcomeOf(drop(registrar, a, { reason }))).toBe(
    'needed_as_coreq',
  );
  expect(await outcomeOf(drop(student, a, { together: [b.id] }))).toBe(
    'needed_as_coreq',
  );
  await drop(student, a, { together: [b.id, c.id] });
  expect((await offerFor(student, term)).map(each => each.enrolled)).toEqual([
    0, 0, 0,
  ]);
});

it('lets go of a corequisite that has since been passed', async () => {
  const { student, term, plan, sections } = await givenOffer(world, CHAIN);
  const a = await enroll(student, sections.A);
  await enroll(student, sections.B);
  await world.given.result(student, plan.courses.A, term, null);
  expect(await outcomeOf(drop(student, a))).toBe('ok');
});

it('leaves a late drop to the registrar, whose reason is logged and sent to the student', async () => {
  const { student, term, sections } = await givenOffer(world, { A: {} });
  const seat = await enroll(student, sections.A);
  await change(world, 'terms', term, { enrollOpen: false });

  expect(await outcomeOf(drop(student, seat))).toBe('enrollment_closed');
  expect(await outcomeOf(drop(registrar, seat, { reason: ' ' }))).toBe(
    'required',
  );
  await drop(registrar, seat, { reason });

  const history = await registrar.api.history.listHistory({
    query: { subjectId: student.record.id },
  });
  expect(history.items[0]).toMatchObject({
    actorName: registrar.fullName,
    changes: [
      { field: 'enrollment', about: 'A', old: 'active', new: 'dropped' },
    ],
    reason,
  });
  expect(
    (await student.api.inbox.listNotifications({ query: {} })).items,
  ).toMatchObject([
    {
      title: 'The registrar dropped you from A',
      body: 'Reason: Medical leave',
    },
  ]);
  await eventually(() =>
    expect(world.mailbox.mails.map(mail => mail.to)).toContain(student.email),
  );
});

it('stops the student at the first score, even one who is a registrar, and everyone at the result', async () => {
  const { student, sections } = await givenOffer(world, { A: {}, B: {} });
  await change(world, 'users', student, {
    roles: ['student', 'registrar'],
    mailNotices: false,
  });
  const scored = await enroll(student, sections.A);
  const finished = await enroll(student, sections.B);
  await sql`
    with exam as (
      insert into assessments (section_id, position, name, weight)
      values (${sections.A.id}, 0, 'Exam', 100) returning id
    )
    insert into grades (enrollment_id, assessment_id, score) select ${scored.id}, id, 0 from exam
  `.execute(world.owner);
  await change(world, 'sections', sections.B, {
    gradesSubmittedAt: new Date(),
  });

  expect(await outcomeOf(drop(student, scored, { reason }))).toBe(
    'drop_after_scores',
  );
  expect(await outcomeOf(drop(registrar, scored, { reason }))).toBe('ok');
  expect(await outcomeOf(drop(registrar, finished, { reason }))).toBe(
    'drop_after_result',
  );
});

it('empties a cancelled section and names the corequisites that it strands', async () => {
  const { student, term, sections } = await givenOffer(world, CHAIN);
  await enroll(student, sections.A);
  await enroll(student, sections.B);

  const { rows } =
    await sql`select * from internal.drop_section(${sections.A.id}, 'No teacher')`.execute(
      world.owner,
    );
  expect(rows).toEqual([
    { studentId: student.id, studentName: student.fullName, courseName: 'B' },
  ]);
  expect((await offerFor(student, term)).map(each => each.enrolled)).toEqual([
    0, 1, 0,
  ]);
});
