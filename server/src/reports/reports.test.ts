import { addDays, role, weekdayOf } from '@aulario/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { sharedWorld } from '../../../test/server';
import { apply, moveApplication } from '../../../test/server/admissions';
import { givenClass } from '../../../test/server/givenClass';

const world = sharedWorld();

const read = (person, route, term, more = {}) =>
  person.api.reports[route]({ query: { termId: term.id, ...more } });

test('the funnel counts each stage that an application reached', async () => {
  const { given } = world;
  const { program, registrar } = await givenClass(world);
  const term = await given.term({ admissionsOpen: true });
  const histories = [
    [],
    ['reject'],
    ['admit', 'withdraw'],
    ['admit', 'matriculate'],
  ];
  for (const [index, moves] of histories.entries()) {
    const applicant = await given.person(['applicant']);
    const application = await apply(applicant, program, term, {
      docNumber: `7000${index}`,
    });
    for (const move of moves) {
      const mover = { withdraw: applicant, matriculate: registrar }[move];
      await moveApplication(mover ?? program.director, move, application);
    }
  }
  const other = await given.program();
  await apply(await given.person(['applicant']), other, term);

  const funnel = async (person, more?) =>
    (await read(person, 'getReportSummary', term, more)).funnel;
  const own = { received: 4, decided: 3, admitted: 2, matriculated: 1 };
  expect(await funnel(program.director)).toEqual(own);
  expect(await funnel(registrar, { programId: program.id })).toEqual(own);
  expect(await funnel(registrar)).toEqual({ ...own, received: 5 });
  expect(
    (await funnel(other.director, { programId: program.id })).received,
  ).toBe(0);
});

test('seats leave out drafts and cancelled sections, and pass rates follow a correction', async () => {
  const { given } = world;
  const { program, plan, term, registrar, students, fill, submit, reopen } =
    await givenClass(world, { outline: { A: {}, B: { name: 'Química' } } });
  const { A, B } = plan.courses;
  await given.section(A, term, { capacity: 100 });
  await given.section(A, term, { status: 'draft' });
  await program.director.api.offer.cancelSection({
    params: { id: (await given.section(B, term)).id },
    body: { reason: 'Empty' },
  });
  await given.enrollment(
    students[0],
    await given.section(B, term, { capacity: 2 }),
  );
  const courses = async more =>
    (await read(registrar, 'listCourseReports', term, more)).items;

  await fill([
    [3, 3],
    [2.9, 2.9],
  ]);
  expect(await courses({ order: 'hardest' })).toEqual([]);
  await submit();
  expect(await courses({ order: 'emptiest' })).toMatchObject([
    { id: 'A', sections: 2, capacity: 500, enrolled: 2, graded: 2, passed: 1 },
    { id: 'B', sections: 1, capacity: 2, enrolled: 1, graded: 0, passed: 0 },
  ]);
  expect(await courses({ search: 'quimica' })).toMatchObject([{ id: 'B' }]);
  const { items, nextCursor } = await read(
    registrar,
    'listCourseReports',
    term,
    { limit: 1 },
  );
  expect([...items, ...(await courses({ cursor: nextCursor }))]).toMatchObject([
    { id: 'B' },
    { id: 'A' },
  ]);

  await reopen();
  await fill([[], [4, 4]]);
  await submit();
  expect((await read(registrar, 'getReportSummary', term)).classes).toEqual({
    capacity: 502,
    enrolled: 3,
    graded: 2,
    passed: 2,
  });
  expect(
    (await read(registrar, 'listSectionReports', term, { courseCode: 'a' }))
      .items,
  ).toMatchObject([
    { groupLabel: '1', passed: 2 },
    { capacity: 100, graded: 0 },
  ]);
});

test("room use counts a slot in its own room, and for its own dates' share of the term", async () => {
  const { given } = world;
  const { program, plan, registrar, students } = await givenClass(world);
  const term = await given.term({ start: '2030-02-04', end: '2030-03-03' });
  const hall = await given.room({ name: 'Hall', capacity: 4 });
  const lab = await given.room({ name: 'Lab', capacity: 2 });
  await given.room({ name: 'Attic' });
  const monday = { weekday: 1, startMin: 480, endMin: 570 };
  const friday = { weekday: 5, startMin: 480, endMin: 720 };
  const once = {
    ...friday,
    roomId: lab.id,
    startDate: '2030-02-08',
    endDate: '2030-02-08',
  };
  const section = fields =>
    given.section(plan.courses.A, term, {
      roomId: hall.id,
      capacity: 2,
      ...fields,
    });
  await given.enrollment(students[0], await section({ slots: [monday, once] }));
  await section({ slots: [friday], status: 'draft' });

  const used = [
    { name: 'Hall', sections: 1, weeklyHours: 1.5, occupancy: 0.25 },
    { name: 'Lab', sections: 1, weeklyHours: 1, occupancy: 0.5 },
  ];
  expect(
    (await read(program.director, 'listRoomReports', term)).items,
  ).toMatchObject(used);
  expect((await read(registrar, 'listRoomReports', term)).items).toMatchObject([
    ...used,
    { name: 'Attic', sections: 0, weeklyHours: 0 },
  ]);
  expect(
    (await read(registrar, 'listSectionReports', term, { roomId: lab.id }))
      .items,
  ).toMatchObject([{ times: [friday] }]);
});

test('counts the weekdays of any dates as a walk through them does', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 7 }),
      fc.nat(6),
      fc.integer({ min: 1, max: 30 }),
      async (weekday, shift, length) => {
        const days = Array.from({ length }, (_, day) =>
          addDays('2030-02-04', shift + day),
        );
        const { rows } = await sql`
        select internal.count_weekdays(${weekday}, daterange(${days[0]}, ${days.at(-1)}, '[]')) as count`.execute(
          world.owner,
        );
        expect(rows[0].count).toBe(
          days.filter(day => weekdayOf(day) === weekday).length,
        );
      },
    ),
    { seed: 6, numRuns: 60 },
  ));

test("only the registrar and the program's director can read its figures in SQL", async () => {
  const { given } = world;
  const { program, plan, term, registrar, fill, submit } = await givenClass(
    world,
    { names: ['Ana'] },
  );
  await given.section(plan.courses.A, term, {
    roomId: (await given.room()).id,
    slots: [{ weekday: 1, startMin: 480, endMin: 600 }],
  });
  await fill([[1, 1]]);
  await submit();
  const counts = async person => {
    const [row] = await person.sql(
      `select array[
        (select count(*) from app.report_courses($1, $2)), (select count(*) from app.report_rooms($1, $2)),
        (select count(*) from app.report_sections($1, $2, null, null)),
        (select count(*) from app.report_low_averages($1, $2)),
        (app.report_summary($1, $2) #>> '{classes,graded}')::int
      ]::int[] as counts`,
      [term.id, program.id],
    );
    return row.counts;
  };

  expect(await counts(registrar)).toEqual([1, 1, 2, 1, 1]);
  expect(await counts(program.director)).toEqual([1, 1, 2, 1, 1]);
  for (const other of role.options.filter(each => each !== 'registrar')) {
    expect(await counts(await given.person([other]))).toEqual([0, 0, 0, 0, 0]);
  }
  for (const table of ['section_outcomes', 'low_averages', 'stale_standings']) {
    await expect(registrar.sql(`select from ${table}`)).rejects.toThrow(
      'permission denied',
    );
  }
});
