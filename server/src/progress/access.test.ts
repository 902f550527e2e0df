import { role } from '@aulario/contract';
import { outcomeOf, sharedWorld } from '../../../test/server';
import { givenOffer } from '../../../test/server/enrollment';
import { givenRegistrar, progressOf } from '../../../test/server/progress';

const world = sharedWorld();
const OTHER_ROLES = role.options.filter(each => each !== 'registrar');
let registrar, program, plan, next, term, student, equivalence;
beforeAll(async () => {
  registrar = await givenRegistrar(world, ['registrar', 'student']);
  ({ program, plan, term, student } = await givenOffer(world, {
    A: {},
    B: {},
  }));
  next = await world.given.plan(program, { C: {} }, { version: 2 });
  await registrar.recognise(student, 'OLD', term, {
    courseName: 'Old',
    credits: 2,
  });
  equivalence = await registrar.equate('A', 'C');
});

/** Every call that changes a student's record. */
async function changesTo(person, reason = 'Why') {
  const { id } = person.record;
  const result = await world.given.result(person, plan.courses.A, term, 2);
  const rows = JSON.stringify([
    { recordId: id, termId: term.id, courseCode: 'B' },
  ]);
  return [
    `change_student_status('${id}', 'on_leave', '${reason}')`,
    `move_to_plan('${id}', '${next.id}', '${reason}')`,
    `recognise_results('${rows}', '${reason}', false)`,
    `correct_recognised_result('${result.id}', '${term.id}', 5, '${reason}')`,
    `annul_recognised_result('${result.id}', '${reason}')`,
  ];
}

async function outcomesOf(person, calls) {
  const outcomes = new Set();
  for (const call of calls) {
    outcomes.add(
      await person.sql(`select app.${call}`).then(
        () => 'ok',
        error => error.message,
      ),
    );
  }
  return [...outcomes];
}

it("the registrar can change another's record, with a reason", async () => {
  const other = await world.given.student(plan, term);
  expect(await outcomesOf(registrar, await changesTo(other, ' '))).toEqual([
    'required',
  ]);
  expect(await outcomesOf(registrar, await changesTo(other))).toEqual(['ok']);
});

it('the registrar cannot change their own', async () => {
  const record = await world.given.record(registrar, plan, term);
  expect(await outcomesOf(registrar, await changesTo({ record }))).toEqual([
    'own_record',
  ]);
});

it('nobody else can change a record or an equivalence, or ask what the registrar may', async () => {
  const calls = [
    ...(await changesTo(student)),
    `add_equivalence('A', 'B', null)`,
    `remove_equivalence('${equivalence.id}', 'Why')`,
    `preview_plan_move('${student.record.id}', '${next.id}')`,
    `search_completed_records(null, null, null, null, 1)`,
  ];
  const outsider = await world.given.person(OTHER_ROLES);
  for (const person of [student, program.director, outsider, world.anonymous]) {
    expect(await outcomesOf(person, calls)).toEqual(['forbidden']);
  }
});

it.each([
  `update student_records set status = 'graduated'`,
  'update student_records set plan_id = plan_id',
  'delete from course_results',
  'delete from equivalences',
  'delete from outside_courses',
  `insert into equivalence_chains values ('A', 'B')`,
])('the registrar cannot skip the log: %s', async statement => {
  await expect(registrar.sql(statement)).rejects.toThrow('permission denied');
});

it.each([
  'equivalences',
  'outside_courses',
  `change_log where subject = 'equivalence'`,
])('only the registrar can read %s', async rows => {
  const outsider = await world.given.person(OTHER_ROLES);
  expect(await registrar.sql(`select from ${rows}`)).toHaveLength(1);
  expect(await outsider.sql(`select from ${rows}`)).toEqual([]);
});

it("progress can be read by its student, the registrar and the program's director alone", async () => {
  for (const reader of [registrar, program.director]) {
    expect(await progressOf(student, reader)).toEqual(
      await progressOf(student),
    );
  }
  const classmate = await world.given.student(plan, term);
  const { director } = await world.given.program();
  expect(await outcomeOf(progressOf(student, classmate))).toBe('not_found');
  for (const person of [
    classmate,
    director,
    await world.given.person(OTHER_ROLES),
    world.anonymous,
  ]) {
    expect(
      await person.sql('select app.degree_progress($1) as shown', [
        student.record.id,
      ]),
    ).toEqual([{ shown: null }]);
  }
});
