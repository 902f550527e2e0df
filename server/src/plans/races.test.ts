import { sql } from 'kysely';
import { eventually, outcomeOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();
let director;
let plan;
beforeEach(async () => {
  const program = await world.given.program();
  director = program.director;
  plan = await world.given.plan(
    program,
    { A: {}, B: { pre: ['A'] }, C: {}, D: { co: ['C'] } },
    { status: 'draft' },
  );
});

const publish = () =>
  `update study_plans set status = 'published' where id = '${plan.id}'`;
const emptyPlan = () => `delete from courses where plan_id = '${plan.id}'`;
const link = (code, required) =>
  `insert into requisites values ('${plan.courses[code].id}', '${plan.courses[required].id}', 'pre')`;

/** Commits `first` only once `second` waits for it. Resolves to what became of `second`. */
async function overlap(first, second) {
  let outcome;
  await world.owner.transaction().execute(async db => {
    await sql.raw(first).execute(db);
    outcome = director.sql(second).then(
      () => 'ok',
      error => error.message,
    );
    await eventually(async () => {
      const { rows } = await sql`
        select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))`.execute(
        db,
      );
      expect(rows).not.toEqual([]);
    });
  });
  return outcome;
}

it('refuses an edit that overlaps publishing', async () => {
  expect(await overlap(publish(), link('C', 'A'))).toBe('plan_published');
});

it('refuses to publish a plan that is being emptied', async () => {
  expect(await overlap(emptyPlan(), publish())).toBe('empty_plan');
});

it('refuses the second of two links that share no course but close a cycle', async () => {
  expect(await overlap(link('A', 'D'), link('C', 'B'))).toBe('requisite_cycle');
});

it('refuses that link too when its transaction cannot see the first', async () => {
  const stale = world.owner
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async db => {
      await sql`select from requisites`.execute(db);
      await director.sql(link('A', 'D'));
      await sql.raw(link('C', 'B')).execute(db);
    });
  await expect(stale).rejects.toThrow('could not serialize');
});

it('saves one of two courses that come to require each other at once', async () => {
  const { A, C } = plan.courses;
  const save = (course, required) =>
    director.api.plans.updateCourse({
      params: course,
      body: {
        code: `${course.code}2`,
        requisites: [{ requiredCourseId: required.id, kind: 'co' }],
      },
    });
  const outcomes = await Promise.all([save(A, C), save(C, A)].map(outcomeOf));
  expect(outcomes.sort()).toEqual(['ok', 'requisite_cycle']);
});
