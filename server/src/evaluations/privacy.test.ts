import { role } from '@aulario/contract';
import { sql } from 'kysely';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import { givenEvaluation } from '../../../test/server/teaching';
import { serverKey } from '../platform/secrets';

const world = sharedWorld();
let group;
beforeEach(async () => {
  group = await givenEvaluation(world, 6);
});

const rowsOf = async query => (await query.execute(world.owner)).rows;

async function answerAll() {
  for (const position of group.students.keys()) {
    await group.answer(position);
  }
}

async function tableContents() {
  const tables = await rowsOf(sql`
    select tablename, query_to_xml(format('table %I', tablename), true, false, '')::text as content
    from pg_tables where schemaname = 'public' order by tablename collate "C"`);
  return Object.fromEntries(tables.map(Object.values));
}

it('leaves no receipt, log entry or notice, and repeats no answer in its reply', async () => {
  const before = await tableContents();
  expect(await group.answer(0)).toEqual({ sectionId: group.section.id });
  const after = await tableContents();
  expect(
    Object.keys(after).filter(table => after[table] !== before[table]),
  ).toEqual(['evaluation_respondents', 'evaluations', 'questionnaires']);

  // A repeat must not tell whether it guessed the answers.
  expect(await refusalOf(group.answer(0))).toEqual(
    await refusalOf(group.answer(0, [1, 1, 1, 1, 1])),
  );
  expect(await tableContents()).toEqual(after);
});

it('stores nothing that tells in what order people answered', async () => {
  await answerAll();
  const stored = await rowsOf(sql`
    select *, xmin::text as written_by from evaluations where section_id = ${group.section.id} order by ctid`);
  const ids = stored.map(({ id }) => id);
  expect(ids).toHaveLength(6);
  expect(ids).toEqual([...ids].sort());
  expect(new Set(stored.map(row => row.writtenBy)).size).toBe(1);
  expect(stored[0].createdAt).toMatch(/^\d{4}-\d\d-\d\d$/);
  expect(
    await rowsOf(
      sql`select * from evaluation_respondents where section_id = ${group.section.id}`,
    ),
  ).toEqual([
    {
      sectionId: group.section.id,
      studentIds: group.students.map(({ id }) => id).sort(),
    },
  ]);
});

it('refuses a second evaluation under the hash of another secret', async () => {
  await group.answer(0);
  await expect(
    group.students[0].sql(
      `select app.evaluate_section($1, $2, 'another hash', '{1,1,1,1,1}', null, null)`,
      [serverKey(world.settings), group.section.id],
    ),
  ).rejects.toThrow('already_evaluated');
});

it.each([
  'select count(*) from evaluations',
  'select count(*) from evaluation_respondents',
  'delete from evaluation_figures',
  'update questionnaires set frozen = false',
])('no role can: %s', async statement => {
  await group.answer(0);
  for (const person of [
    group.teacher,
    group.students[0],
    await world.given.person(role.options),
  ]) {
    await expect(person.sql(statement)).rejects.toThrow('permission denied');
  }
});

it('SQL alone cannot take a look, answer, or set the questions', async () => {
  const { teacher, students, section, term } = group;
  for (const [person, call, id] of [
    [teacher, `fix_figures('', array[$1::uuid])`, section.id],
    [
      students[0],
      `evaluate_section('', $1, '', '{1,1,1,1,1}', null, '[1]')`,
      section.id,
    ],
    [teacher, `set_questions($1, '[1]')`, term.id],
  ]) {
    await expect(person.sql(`select app.${call}`, [id])).rejects.toThrow(
      'forbidden',
    );
  }
});

it('the teacher and their directors can read the figures, and others cannot', async () => {
  await answerAll();
  const outsider = await world.given.person(role.options);
  const home = await world.given.program();
  await outsider.api.workPlans.setHomeProgram({
    params: { id: group.teacher.id },
    body: { programId: home.id },
  });
  const figures = person =>
    person.sql('select responses from evaluation_figures');

  expect(await outcomeOf(group.look(outsider))).toBe('not_found');
  expect(await figures(group.teacher)).toEqual([]);
  for (const reader of [home.director, group.program.director, group.teacher]) {
    expect((await group.look(reader)).responses).toBe(6);
    expect(await figures(reader)).toEqual([{ responses: 6 }]);
  }
  for (const person of [outsider, group.students[0], world.anonymous]) {
    expect(await figures(person)).toEqual([]);
  }
});
