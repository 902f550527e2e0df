import { sql } from 'kysely';
import { daysFromToday, outcomeOf, sharedWorld } from '../../../test/server';
import { givenClass } from '../../../test/server/givenClass';

const world = sharedWorld();
let group, outsider;
beforeEach(async () => {
  group = await givenClass(world);
  await group.fill([
    [4, 2.5],
    [1, 2],
  ]);
  outsider = await world.given.person(['student', 'teacher', 'director']);
});

const column = async (person, query) =>
  (await person.sql(`${query} order by 1`)).flatMap(Object.values);
const scoresSeenBy = person => column(person, 'select score from grades');
const resultsSeenBy = person =>
  column(person, 'select final_score from course_results');

it('a student can read their own scores once released or submitted, and no later edit', async () => {
  const [ana] = group.students;
  expect(await column(ana, 'select weight from assessments')).toEqual([40, 60]);
  expect(await scoresSeenBy(ana)).toEqual([]);
  await group.release(0);
  expect(await scoresSeenBy(ana)).toEqual([4]);
  await group.submit();
  expect(await scoresSeenBy(ana)).toEqual([2.5, 4]);

  await group.reopen();
  await group.fill([[4, 5]]);
  expect(await scoresSeenBy(ana)).toEqual([4]);
  expect(await resultsSeenBy(ana)).toEqual([3.1]);
  expect(await ana.sql('select from grade_reopenings')).toEqual([]);
  await group.release(0, false);
  expect(await scoresSeenBy(ana)).toEqual([]);
});

it('its teacher, its director and the registrar can read a grade book, and others cannot', async () => {
  await group.submit();
  for (const reader of [group.teacher, group.program.director]) {
    expect(await scoresSeenBy(reader)).toEqual([1, 2, 2.5, 4]);
    expect(await resultsSeenBy(reader)).toEqual([1.6, 3.1]);
  }
  expect(await group.read(group.registrar)).toMatchObject({
    teaches: false,
    roster: [{ result: { passed: true } }, { result: { passed: false } }],
  });

  expect(await outcomeOf(group.read(outsider))).toBe('not_found');
  for (const person of [outsider, world.anonymous]) {
    expect(await scoresSeenBy(person)).toEqual([]);
    expect(await resultsSeenBy(person)).toEqual([]);
    expect(await person.sql('select from assessments')).toEqual([]);
  }
  for (const person of [outsider, group.students[0]]) {
    expect(
      await person.sql(
        'select count(*), app.count_scores($1) from app.grade_roster($1)',
        [group.section.id],
      ),
    ).toEqual([{ count: 0, count_scores: 0 }]);
  }
});

it('nobody but its teachers can grade a section, and only the registrar can reopen it', async () => {
  const { enrollmentId, assessmentId } = group.entry(0, 0, 5);
  const { id } = group.section;
  const others = [
    outsider,
    group.students[0],
    group.program.director,
    world.anonymous,
  ];
  for (const call of [
    `save_scores('${id}', '{${enrollmentId}}', '{${assessmentId}}', '{5}', '{}', '{}')`,
    `set_assessments('${id}', '[]', '{}')`,
    `release_assessment('${assessmentId}', true)`,
    `submit_grades('${id}')`,
  ]) {
    for (const person of [...others, group.registrar]) {
      await expect(person.sql(`select app.${call}`)).rejects.toThrow(
        'forbidden',
      );
    }
  }
  for (const person of [...others, group.teacher]) {
    await expect(
      person.sql("select app.reopen_grades($1, 'Why', app.today())", [id]),
    ).rejects.toThrow('forbidden');
  }
});

it('no request can write the tables, and what is submitted cannot be changed even by their owner', async () => {
  await group.submit();
  const destructive = [
    'update grades set score = 5',
    'delete from grades',
    'delete from course_results',
  ];
  for (const statement of destructive) {
    await expect(sql.raw(statement).execute(world.owner)).rejects.toThrow(
      'grades_locked',
    );
  }
  for (const statement of [
    ...destructive,
    'update course_results set final_score = 5',
    'update assessments set weight = 1',
    'update sections set grades_submitted_at = null',
    "insert into grade_reopenings select id, app.today(), 'Why' from sections",
  ]) {
    await expect(group.registrar.sql(statement)).rejects.toThrow(
      'permission denied',
    );
  }
});

it('a co-teacher can grade the class but never themselves, and the registrar cannot grade', async () => {
  const person = await world.given.person(['student', 'teacher']);
  const record = await world.given.record(person, group.plan, group.term);
  await world.owner
    .insertInto('sectionCoTeachers')
    .values({ sectionId: group.section.id, teacherId: person.id })
    .execute();
  await group.seat({ ...person, record });

  const give = (row, grader) =>
    outcomeOf(group.save([group.entry(row, 0, 5)], grader));
  expect(await give(0, person)).toBe('ok');
  expect(await give(2, person)).toBe('own_grade');
  expect(await give(2, group.registrar)).toBe('forbidden');
});

it("keeps a past term's section on its teacher's list while it can be graded", async () => {
  const { teacher, registrar, term } = group;
  const states = async () =>
    (await teacher.api.grades.listMyGradeBooks({ query: {} })).items.map(
      book => book.state,
    );
  await world.given.term();
  await registrar.api.registry.updateTerm({
    params: { id: term.id },
    body: { end: daysFromToday(-5) },
  });
  expect(await states()).toEqual(['open']);
  await group.closeGrading();
  expect(await states()).toEqual([]);
  await group.reopen();
  expect(await states()).toEqual(['reopened']);
});

it("lists a teacher's sections, and those with students for whoever oversees them", async () => {
  const { given } = world;
  const { plan, term, teacher, registrar } = group;
  const offer = fields => given.section(plan.courses.A, term, fields);
  await offer({ groupLabel: '2', teacherId: teacher.id });
  await offer({ groupLabel: '3', teacherId: teacher.id, status: 'draft' });
  const colleague = await given.person(['teacher'], { fullName: 'Inés Peña' });
  await given.enrollment(
    await given.student(plan, term),
    await offer({ groupLabel: '10', teacherId: colleague.id }),
  );
  await group.submit();

  const labels = async (list, more = {}) =>
    (await list({ query: { termId: term.id, ...more } })).items.map(
      book => book.groupLabel,
    );
  const all = registrar.api.grades.listGradeBooks;
  const { nextCursor } = await all({ query: { termId: term.id, limit: 1 } });
  expect(await labels(teacher.api.grades.listMyGradeBooks)).toEqual(['1', '2']);
  expect(
    await labels(group.program.director.api.grades.listGradeBooks),
  ).toEqual(['1', '10']);
  expect(await labels(outsider.api.grades.listGradeBooks)).toEqual([]);
  expect(await labels(all, { submitted: true })).toEqual(['1']);
  expect(await labels(all, { submitted: false })).toEqual(['10']);
  expect(await labels(all, { search: 'ines pena' })).toEqual(['10']);
  expect(
    await world.anonymous.sql(
      "select app.search_grade_books($1, 'ines', null, null, null, 10)",
      [term.id],
    ),
  ).toEqual([]);
  expect(await labels(all, { cursor: nextCursor })).toEqual(['10']);
});
