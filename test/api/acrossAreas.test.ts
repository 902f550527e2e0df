import { daysFromToday, outcomeOf, sharedWorld } from '../server';
import { apply, moveApplication } from '../server/admissions';
import {
  change,
  drop,
  editSection,
  enroll,
  givenOffer,
  join,
  offerFor,
  seatsOf,
  swap,
} from '../server/enrollment';
import { historyOf, noticeTitles } from '../server/feeds';
import { givenFinalist } from '../server/graduates';
import { on, openCase } from '../server/offices';
import { givenRegistrar } from '../server/progress';
import { givenCall, setRoles } from '../server/teaching';

const world = sharedWorld();
let registrar, program, plan, term, sections, student;
beforeEach(async () => {
  registrar = await givenRegistrar(world);
  ({ program, plan, term, sections, student } = await givenOffer(
    world,
    { A: {}, B: {}, C: { credits: 4 } },
    { A: { capacity: 1 } },
  ));
});

const anotherGroup = (fields = {}) =>
  world.given.section(plan.courses.A, term, fields);

describe('a client that sends only the core fields', () => {
  it('can apply for the term that it made', async () => {
    const made = await registrar.api.registry.createTerm({
      body: { name: '2031-1', start: '2031-02-01', end: '2031-06-01' },
    });
    const applicant = await world.given.person(['applicant']);
    expect(await outcomeOf(apply(applicant, program, made))).toBe('ok');
  });

  it('moves a section or a call by naming its status', async () => {
    const draft = await anotherGroup({ status: 'draft' });
    const put = status => editSection(program.director, draft, { status });
    for (const status of ['draft', 'published', 'closed']) {
      expect(await put(status)).toMatchObject({ status });
    }
    expect(await outcomeOf(put('draft'))).toBe('section_not_draft');

    const { edit } = await givenCall(world);
    expect((await edit({ status: 'closed' })).status).toBe('closed');
  });
});

describe('a student who is also staff', () => {
  it('cannot take a section that they teach', async () => {
    await setRoles(world, student, ['student', 'teacher']);
    const { A, B, C } = sections;
    await editSection(program.director, A, { teacherId: student.id });
    await editSection(program.director, B, { coTeacherIds: [student.id] });
    expect(await outcomeOf(enroll(student, A))).toBe('own_section');
    expect(await outcomeOf(enroll(student, B))).toBe('own_section');
    expect(await outcomeOf(enroll(student, C))).toBe('ok');
  });

  it('can list the sections beyond their plan', async () => {
    const other = await world.given.plan(await world.given.program(), {
      Z: {},
    });
    await world.given.section(other.courses.Z, term);
    expect(await offerFor(student, term)).toHaveLength(3);
    expect(await offerFor(student, term, { all: true })).toHaveLength(4);
  });

  it('cannot matriculate themselves', async () => {
    const body = { userId: registrar.id, planId: plan.id, termId: term.id };
    expect(
      await outcomeOf(registrar.api.registry.createStudentRecord({ body })),
    ).toBe('own_record');
  });
});

it('lets a student above a lowered credit limit swap, but not for more credits', async () => {
  const seat = await enroll(student, sections.A);
  await change(world, 'terms', term, { creditLimit: 2 });
  expect(await outcomeOf(swap(student, seat, sections.C))).toBe('credit_limit');
  expect(await outcomeOf(swap(student, seat, await anotherGroup()))).toBe('ok');
});

it.each([
  ['takes another group', async () => enroll(student, await anotherGroup())],
  ['goes on leave', () => registrar.setStatus(student, 'on_leave')],
  ['loses the role', () => setRoles(world, student, ['applicant'])],
  ['is disabled', () => change(world, 'users', student, { disabled: true })],
])('takes a student who %s out of the line', async (_case, happen) => {
  const holder = await world.given.student(plan, term);
  const seat = await enroll(holder, sections.A);
  await join(student, sections.A);
  await happen();
  await drop(holder, seat);
  expect(
    (await offerFor(holder, term)).find(({ id }) => id === sections.A.id),
  ).toMatchObject({ enrolled: 0, waiting: 0 });
});

it("keeps the reason for a leave from the section's teacher and director", async () => {
  const teacher = await world.given.person(['teacher']);
  await enroll(student, await anotherGroup({ teacherId: teacher.id }));
  await registrar.setStatus(student, 'on_leave');
  const counts = [];
  for (const { sql } of [student, teacher, program.director]) {
    counts.push((await sql('select drop_reason from enrollments')).length);
  }
  expect(counts).toEqual([1, 0, 0]);
});

it('lets someone who graduated from one program come back to another', async () => {
  const finalist = await givenFinalist(world);
  const record = await world.given.record(finalist.student, plan, term, {
    status: 'withdrawn',
  });
  await finalist.confer();
  await registrar.setStatus({ record }, 'active');
  await enroll(finalist.student, sections.B);
  expect(await seatsOf(finalist.student)).toEqual([sections.B.id]);
});

it("keeps a degree in its holder's name, whatever their profile or a later application says", async () => {
  const { student: graduate, confer } = await givenFinalist(world, {
    fullName: 'Ana Paz',
  });
  const rename = fullName =>
    graduate.api.accounts.updateMe({ body: { fullName } });
  await rename('Luis');
  const degree = await confer();
  await rename('Luis Mora');
  await change(world, 'terms', term, { admissionsOpen: true });
  const sent = await apply(graduate, program, term, { fullName: 'Luis Mora' });
  await moveApplication(program.director, 'admit', sent);
  await moveApplication(registrar, 'matriculate', sent);

  const names = async () => [
    (await graduate.api.certificates.getOffer()).fullName,
    (await registrar.api.graduates.getGraduate({ params: degree })).fullName,
  ];
  expect(degree.fullName).toBe('Ana Paz');
  expect(await names()).toEqual(['Ana Paz', 'Ana Paz']);
  await registrar.api.people.updatePerson(
    on(graduate, { fullName: 'Luis Mora' }),
  );
  expect(await names()).toEqual(['Luis Mora', 'Luis Mora']);
});

describe('removing an equivalence', () => {
  /** A student whose pass in `${code}-OLD` counts as `code`, which NEXT requires. */
  async function givenRecoded(code, credits) {
    const offer = await givenOffer(world, {
      [code]: { credits },
      NEXT: { pre: [code] },
    });
    await registrar.recognise(offer.student, `${code}-OLD`, term, {
      courseName: 'Old',
      credits: 3,
    });
    const equivalence = await registrar.equate(`${code}-OLD`, code);
    return { ...offer, remove: () => registrar.unequate(equivalence) };
  }

  it('tells the student, and flags what they took on its strength', async () => {
    const recoded = await givenRecoded('MATH', 3);
    await enroll(recoded.student, recoded.sections.NEXT);
    await recoded.remove();
    expect(await noticeTitles(recoded.student)).toContain(
      'MATH no longer counts as passed',
    );
    expect(await registrar.sql('select kind from notifications')).toEqual([
      { kind: 'pass_reversed' },
    ]);
  });

  it('is refused when a degree rests on it, even for a course without credits', async () => {
    await registrar.api.registry.updateInstitution({ body: { minCredits: 0 } });
    const recoded = await givenRecoded('ENGLISH', 0);
    await change(world, 'studentRecords', recoded.student.record, {
      status: 'graduated',
    });
    expect(await outcomeOf(recoded.remove())).toBe('equivalence_in_degree');
  });
});

it('does not revive a past term whose section no longer fits its room', async () => {
  const room = await world.given.room();
  const past = await world.given.term({
    start: daysFromToday(-200),
    end: daysFromToday(-100),
    enrollOpen: false,
  });
  await world.given.section(plan.courses.A, past, { roomId: room.id });
  const { updateRoom, updateTerm } = registrar.api.registry;
  await updateRoom(on(room, { capacity: 10 }));

  const outcomes = [];
  for (const body of [
    { enrollOpen: true },
    { end: daysFromToday(10) },
    { end: daysFromToday(-90) },
  ]) {
    outcomes.push(await outcomeOf(updateTerm(on(past, body))));
  }
  expect(outcomes).toEqual(['room_too_small', 'room_too_small', 'ok']);
});

it('logs who deleted a legal case', async () => {
  const officer = await world.given.person(['legal_officer']);
  const mistake = await openCase(officer);
  await officer.api.legal.deleteCase(on(mistake));
  expect((await historyOf(officer, mistake))[0].changes).toMatchObject([
    { old: 'open', new: 'deleted' },
  ]);
});
