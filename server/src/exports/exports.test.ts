import { MAX_EXPORT_ROWS } from '@aulario/contract';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { daysFromToday, outcomeOf, sharedWorld } from '../../../test/server';
import { apply, moveApplication } from '../../../test/server/admissions';
import { bytesOf, cellsOf } from '../../../test/server/exports';
import { givenClass } from '../../../test/server/givenClass';
import { givenFinalist } from '../../../test/server/graduates';
import { approvedProject, draftProject } from '../../../test/server/offices';
import { readWhole } from './wholeList';

const world = sharedWorld();

const rowsOf = async (person, kind, query = {}, params?) =>
  (
    await cellsOf(
      await person.api.exports[kind]({
        query,
        params,
        headers: { 'accept-language': 'en' },
      }),
    )
  ).slice(1);

test("a grade sheet and a roster are in the reader's language, for those who read the book", async () => {
  const { teacher, section, students, fill, submit } = await givenClass(world);
  await fill([
    [4, 2.5],
    [1, 2],
  ]);
  await submit();
  const params = { id: section.id };
  const [ana, beto] = students.map(({ record }) => record.studentCode);

  const file = await teacher.api.exports.scores({
    params,
    query: {},
    headers: { 'accept-language': 'es' },
  });
  expect(file.name).toBe(`Notas A-1 ${daysFromToday(0)}.xlsx`);
  expect(await cellsOf(file)).toEqual([
    [
      'Código de estudiante',
      'Nombre completo',
      'Midterm',
      'Final',
      'Nota definitiva entregada',
    ],
    [ana, 'Ana', 4, 2.5, 3.1],
    [beto, 'Beto', 1, 2, 1.6],
  ]);
  expect(await rowsOf(teacher, 'roster', {}, params)).toEqual([
    [ana, 'Ana'],
    [beto, 'Beto'],
  ]);

  const stranger = await world.given.person(['teacher', 'director']);
  for (const kind of ['scores', 'roster']) {
    expect(await outcomeOf(rowsOf(stranger, kind, {}, params))).toBe(
      'not_found',
    );
  }
});

test("a report's file holds its figures, for the programs that its reader oversees", async () => {
  const { program, plan, term, students, fill, submit } =
    await givenClass(world);
  await fill([
    [4, 2.5],
    [1, 2],
  ]);
  await submit();
  const room = await world.given.room({ name: 'Hall', capacity: 50 });
  const [, beto] = students;
  const later = await world.given.term();
  await world.given.enrollment(
    beto,
    await world.given.section(plan.courses.A, later, {
      roomId: room.id,
      slots: [{ weekday: 1, startMin: 480, endMin: 570 }],
    }),
  );
  const query = { termId: term.id };

  expect(await rowsOf(program.director, 'courseReport', query)).toEqual([
    ['A', 'A', 1, 400, 2, 0.5, 2, 1, 50],
  ]);
  expect(await rowsOf(program.director, 'lowAverages', query)).toEqual([
    [beto.record.studentCode, 'Beto', program.name, 1.6],
  ]);
  expect(
    await rowsOf(program.director, 'roomReport', {
      termId: later.id,
      search: 'Hall',
    }),
  ).toEqual([['Hall', 1, 1.5, 2]]);
  const { director } = await world.given.program();
  expect(await rowsOf(director, 'lowAverages', query)).toEqual([]);
});

test('a cell that starts with = stays text', async () => {
  const formula = '=HYPERLINK("x")';
  const { teacher, section } = await givenClass(world, { names: [formula] });
  const roster = format =>
    teacher.api.exports.roster({
      params: { id: section.id },
      query: { format },
    });

  expect((await cellsOf(await roster('csv')))[1][1]).toBe(`'${formula}`);
  const workbook = await roster('xlsx');
  expect((await cellsOf(workbook))[1][1]).toBe(formula);
  const xml = strFromU8(
    unzipSync(bytesOf(workbook))['xl/worksheets/sheet1.xml'],
  );
  expect(xml).toMatch(/<c [^>]*r="B2"[^>]*t="s"/);
  expect(xml).not.toContain('<f>');
});

test("the offer follows the list's filters, and is refused to another program's director", async () => {
  const { program, plan, term } = await givenClass(world);
  await world.given.section(plan.courses.A, term, {
    status: 'draft',
    groupLabel: 'N',
  });
  const offer = (person, query) =>
    rowsOf(
      person,
      'sections',
      { termId: term.id, ...query },
      { id: program.id },
    );

  expect(await offer(program.director, {})).toHaveLength(2);
  expect(
    (await offer(program.director, { show: 'draft' })).map(row => row[1]),
  ).toEqual(['N']);
  const { director } = await world.given.program();
  expect(await outcomeOf(offer(director, {}))).toBe('forbidden');
});

test('students and graduates show each reader only what they may read', async () => {
  const { program, registrar, student, confer } = await givenFinalist(world, {
    fullName: 'Zoe Ibáñez',
  });
  await confer({ employer: 'Acme' });
  const { director: stranger } = await world.given.program();
  const cells = async (person, kind, more = {}) =>
    (await rowsOf(person, kind, { search: 'ibanez', ...more })).flat();

  expect(await cells(registrar, 'students')).toContain(student.email);
  expect(await cells(registrar, 'students', { status: 'active' })).toEqual([]);
  expect(await cells(program.director, 'students')).toContain('Zoe Ibáñez');
  expect(await cells(program.director, 'students')).not.toContain(
    student.email,
  );
  expect(await cells(stranger, 'students')).toEqual([]);

  expect(await cells(program.director, 'graduates')).toContain('Acme');
  expect((await cells(stranger, 'graduates')).filter(Boolean)).toEqual([
    'Zoe Ibáñez',
    program.code,
    new Date(daysFromToday(0)),
    program.name,
  ]);
});

test('applications and projects follow their filters and their readers', async () => {
  const { given } = world;
  const [program, other, term] = [
    await given.program(),
    await given.program(),
    await given.term({ admissionsOpen: true }),
  ];
  const applicant = await given.person(['applicant']);
  const admitted = await apply(applicant, program, term);
  await apply(await given.person(['applicant']), program, term);
  await moveApplication(program.director, 'admit', admitted, 'Welcome');
  await moveApplication(
    other.director,
    'admit',
    await apply(applicant, other, term),
  );

  expect(
    await rowsOf(program.director, 'applications', { state: 'admitted' }),
  ).toEqual([
    [
      admitted.reference,
      applicant.fullName,
      applicant.email,
      '1.020.304',
      program.name,
      term.name,
      'Liceo del Norte',
      new Date(daysFromToday(0)),
      'Admitted',
      'Welcome',
    ],
  ]);

  const [leader, member] = [
    await given.person(['teacher']),
    await given.person(['teacher']),
  ];
  const officer = await given.person(['research_officer']);
  await approvedProject(leader, officer, { memberIds: [member.id] });
  await approvedProject(leader, officer, { type: 'extension' });
  await draftProject(leader);
  expect(await rowsOf(officer, 'projects', { type: 'research' })).toEqual([
    [
      'Páramo water',
      'Research',
      'Approved',
      leader.fullName,
      member.fullName,
      12_500_000.5,
      new Date('2027-02-01'),
      new Date('2027-12-15'),
      0,
      0,
    ],
  ]);
});

test('a list of many pages comes whole and in its order', async () => {
  const leader = await world.given.person(['teacher']);
  await sql`
    insert into projects (type, title, leader_id, budget, start, "end", created_at)
    select 'research', 'Study', ${leader.id}, n, '2027-02-01', '2027-12-15', now() - n * interval '1 minute'
    from generate_series(1, 2100) n`.execute(world.owner);
  const rows = await rowsOf(leader, 'projects');
  expect(rows.map(row => row[5])).toEqual(
    Array.from({ length: 2100 }, (_, index) => index + 1),
  );
});

test('a list past the limit is refused before any of its records is read', async () => {
  const items = Array(MAX_EXPORT_ROWS + 1).fill({ id: 'unreadable' });
  await expect(
    readWhole(
      world.owner,
      'projectSummaries',
      { items, nextCursor: null },
      sql`title`,
    ),
  ).rejects.toMatchObject({
    reasons: [{ code: 'export_too_long', limit: MAX_EXPORT_ROWS }],
  });
});
