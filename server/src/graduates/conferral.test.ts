import { role } from '@aulario/contract';
import {
  daysFromToday,
  eventually,
  outcomeOf,
  refusalOf,
  sharedWorld,
} from '../../../test/server';
import { givenFinalist } from '../../../test/server/graduates';

const world = sharedWorld();
const rolesOf = async person => (await person.api.accounts.getMe()).roles;
const candidates = async ({ registrar, program }) =>
  (
    await registrar.api.graduates.listCandidates({
      query: { programId: program.id },
    })
  ).items.map(record => record.id);

it('graduates a student who completed the plan, and tells them', async () => {
  const finalist = await givenFinalist(world);
  const { student, program, confer, history } = finalist;
  expect(await candidates(finalist)).toEqual([student.record.id]);

  const fields = {
    conferredOn: daysFromToday(-2),
    employer: 'EPM',
    jobTitle: 'Analyst',
  };
  expect(await confer(fields)).toMatchObject({
    ...fields,
    userId: student.id,
    programId: program.id,
    occupation: 'employed',
    contactEmail: student.email,
  });

  expect(await candidates(finalist)).toEqual([]);
  expect(await rolesOf(student)).toEqual(['graduate']);
  expect((await history(student.record))[0].changes).toEqual([
    { field: 'status', old: 'active', new: 'graduated' },
  ]);
  expect(
    await student.api.transcript.getMyTranscript({ query: {} }),
  ).toMatchObject({ earnedCredits: 6 });
  await eventually(() =>
    expect(
      world.mailbox.mails.find(mail => mail.to === student.email)?.subject,
    ).toBe('Congratulations on your degree'),
  );
});

it('keeps the student role of someone who studies another program', async () => {
  const { student, term, confer } = await givenFinalist(world);
  await world.given.record(
    student,
    await world.given.plan(await world.given.program()),
    term,
  );
  await confer();

  expect(await rolesOf(student)).toEqual(['student', 'graduate']);
});

it('confers on an incomplete plan only with a reason, which it logs', async () => {
  const finalist = await givenFinalist(world, { passed: ['B'] });
  const { student, confer, history } = finalist;
  expect(await candidates(finalist)).toEqual([]);
  expect(await outcomeOf(confer({ reason: ' ' }))).toBe('plan_incomplete');
  expect(await rolesOf(student)).toEqual(['student']);

  const [entry] = await history(await confer({ reason: 'Council ruling 12' }));
  expect(entry.reason).toBe('Council ruling 12');
  expect(entry.changes).toContainEqual({
    field: 'exception',
    old: null,
    new: 'plan_incomplete',
  });
});

it('records an earlier degree, which has no student record', async () => {
  const { confer } = await givenFinalist(world);
  const alumna = await world.given.person(['teacher']);
  const body = { userId: alumna.id, conferredOn: '1998-12-11' };
  expect(await outcomeOf(confer(body))).toBe('not_a_current_student');

  expect(await confer({ ...body, reason: 'Book 4' })).toMatchObject({
    ...body,
    recordId: null,
  });
  expect(await rolesOf(alumna)).toEqual(['teacher', 'graduate']);
});

it('waits for a course that has no final grade, even by exception', async () => {
  const { student, plan, term, confer } = await givenFinalist(world, {
    passed: ['A'],
  });
  await world.given.enrollment(
    student,
    await world.given.section(plan.courses.B, term),
  );

  expect((await refusalOf(confer({ reason: 'Ruling' }))).detail).toMatch(
    /^Still enrolled in B\./,
  );
});

it('waits for a section whose grades are reopened', async () => {
  const { student, registrar, plan, term, confer } = await givenFinalist(
    world,
    { passed: ['A'] },
  );
  const section = await world.given.section(plan.courses.B, term);
  const seat = await world.given.enrollment(student, section);
  const result = await world.given.result(student, plan.courses.B, term, 4);
  await world.owner
    .updateTable('courseResults')
    .set({ enrollmentId: seat.id })
    .where('id', '=', result.id)
    .execute();
  await registrar.sql(`select app.reopen_grades($1, 'Appeal', $2)`, [
    section.id,
    daysFromToday(3),
  ]);
  expect((await refusalOf(confer())).detail).toMatch(/^Still enrolled in B\./);

  await world.owner
    .deleteFrom('gradeReopenings')
    .where('sectionId', '=', section.id)
    .execute();
  expect(await outcomeOf(confer())).toBe('ok');
});

it('dates no degree before the last term with results starts', async () => {
  const { student, registrar, plan, confer } = await givenFinalist(world, {
    passed: ['A'],
  });
  const last = await world.given.term({ start: daysFromToday(-10) });
  await world.given.result(student, plan.courses.B, last, 4);
  const body = { conferredOn: daysFromToday(-11) };
  expect(await outcomeOf(confer(body))).toBe('conferred_before_last_term');

  const params = await confer({ conferredOn: last.start });
  expect(
    await outcomeOf(registrar.api.graduates.updateGraduate({ params, body })),
  ).toBe('conferred_before_last_term');
});

it('confers once when two requests race', async () => {
  const { confer } = await givenFinalist(world);
  const outcomes = await Promise.all([confer(), confer()].map(outcomeOf));

  expect(outcomes.sort()).toEqual(['already_graduated', 'ok']);
});

it('lets no registrar confer or redate their own degree', async () => {
  const { student, confer } = await givenFinalist(world, {
    roles: ['student', 'registrar'],
  });
  expect(await outcomeOf(confer({}, student))).toBe('own_degree');

  const params = { id: (await confer()).id };
  const body = { conferredOn: '2020-01-01' };
  expect(
    await outcomeOf(student.api.graduates.updateGraduate({ params, body })),
  ).toBe('own_degree');
});

it('takes no future date, and logs the correction that only a registrar makes', async () => {
  const { student, registrar, confer, history } = await givenFinalist(world);
  expect(await outcomeOf(confer({ conferredOn: daysFromToday(2) }))).toBe(
    'conferred_in_future',
  );
  const degree = await confer({ conferredOn: daysFromToday(-9) });
  const redate = (person, conferredOn) =>
    outcomeOf(
      person.api.graduates.updateGraduate({
        params: degree,
        body: { conferredOn },
      }),
    );

  expect(await redate(student, daysFromToday(-8))).toBe('forbidden');
  expect(
    await student.sql(
      `update graduates set conferred_on = '2001-01-01' returning id`,
    ),
  ).toEqual([]);
  expect(await redate(registrar, daysFromToday(2))).toBe('conferred_in_future');
  expect(await redate(registrar, daysFromToday(-8))).toBe('ok');
  expect((await history(degree))[0].changes).toEqual([
    { field: 'conferredOn', old: daysFromToday(-9), new: daysFromToday(-8) },
  ]);
});

it('cannot be done in SQL by other roles, nor by writing the table', async () => {
  const { student, program, registrar } = await givenFinalist(world);
  const other = await world.given.person(role.exclude(['registrar']).options);
  const ids = [student.id, program.id];

  await expect(
    other.sql('select app.confer_degree($1, $2, null, null)', ids),
  ).rejects.toThrow('forbidden');
  await expect(
    registrar.sql(
      'insert into graduates (user_id, program_id) values ($1, $2)',
      ids,
    ),
  ).rejects.toThrow('permission denied');
  await expect(registrar.sql('delete from graduates')).rejects.toThrow(
    'permission denied',
  );
});
