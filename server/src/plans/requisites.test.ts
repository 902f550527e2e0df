import fc from 'fast-check';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();

const coursesNamed = codes => Object.fromEntries(codes.map(code => [code, {}]));

async function draftOf(outline) {
  const program = await world.given.program();
  const plan = await world.given.plan(program, outline, { status: 'draft' });
  const { plans } = program.director.api;
  const link = (code, required, kind = 'pre') =>
    plans.createRequisite({
      body: {
        courseId: plan.courses[code].id,
        requiredCourseId: (plan.courses[required] ?? required).id,
        kind,
      },
    });
  return { ...plan, program, plans, link };
}

it('refuses a course itself, a repeat, and a course of another plan', async () => {
  const { program, link } = await draftOf({ A: {}, B: { pre: ['A'] } });
  const other = await world.given.plan(program, { C: {} }, { version: 2 });
  expect(await outcomeOf(link('A', 'A'))).toBe('self_requisite');
  expect(await outcomeOf(link('B', 'A', 'co'))).toBe('requisite_repeated');
  expect(await outcomeOf(link('A', other.courses.C))).toBe(
    'requisite_outside_plan',
  );
});

it('shows the path of a mixed cycle', async () => {
  const { link } = await draftOf({
    A: { name: 'Algebra' },
    B: { name: 'Calculus', co: ['A'] },
    C: { name: 'Physics', pre: ['B'] },
  });
  expect(await refusalOf(link('A', 'C', 'co'))).toMatchObject({
    status: 409,
    detail:
      'Requisites cannot form a cycle: Algebra → Physics → Calculus → Algebra',
  });
});

it('saves a course and its requisites together or not at all', async () => {
  const { id, plans, courses } = await draftOf({
    A: {},
    B: { pre: ['A'] },
    C: { pre: ['B'] },
  });
  const before = await plans.getPlan({ params: { id } });
  const change = body => plans.updateCourse({ params: courses.B, body });
  const requisites = [{ requiredCourseId: courses.C.id, kind: 'pre' }];
  expect(await outcomeOf(change({ credits: 5, requisites }))).toBe(
    'requisite_cycle',
  );
  expect(await plans.getPlan({ params: { id } })).toEqual(before);

  expect((await change({ semester: 2 })).requisites).toHaveLength(1);
  await plans.deleteRequisite({
    params: { courseId: courses.C.id, requiredCourseId: courses.B.id },
  });
  expect((await change({ requisites })).requisites).toEqual(requisites);
});

it('checks a plan with more paths than could ever be walked', async () => {
  // Twenty layers of three courses, each needing the whole layer below: 3^19 paths.
  const codes = Array.from({ length: 60 }, (_, index) => String(index));
  const { id, program, link } = await draftOf(coursesNamed(codes));
  await program.director.sql(
    `insert into requisites (course_id, required_course_id, kind)
     select c.id, below.id, 'pre' from courses c join courses below using (plan_id)
     where plan_id = $1
       and (array_position($2, c.name) - 1) / 3 = (array_position($2, below.name) - 1) / 3 + 1`,
    [id, codes],
  );
  expect((await refusalOf(link('0', '59'))).reasons[0].path).toHaveLength(21);
  expect(await outcomeOf(link('58', '59'))).toBe('ok');
});

it('refuses exactly the links that would close a cycle, each with a real path', async () => {
  const codes = ['A', 'B', 'C', 'D', 'E'];
  const pairs = codes.flatMap(from =>
    codes.filter(to => to !== from).map(to => from + to),
  );
  const attempts = fc.uniqueArray(
    fc.tuple(fc.constantFrom(...pairs), fc.constantFrom('pre', 'co')),
    { selector: ([pair]) => pair, minLength: 6, maxLength: 12 },
  );

  await fc.assert(
    fc.asyncProperty(attempts, async links => {
      const { link } = await draftOf(coursesNamed(codes));
      const kept = [];
      const reaches = (from, to) =>
        from === to ||
        kept.some(([start, next]) => start === from && reaches(next, to));

      for (const [[from, to], kind] of links) {
        if (reaches(to, from)) {
          const [{ path }] = (await refusalOf(link(from, to, kind))).reasons;
          const [attempted, ...wayBack] = path
            .slice(1)
            .map((code, index) => path[index] + code);
          expect([attempted, path.at(-1)]).toEqual([from + to, from]);
          expect(kept).toEqual(expect.arrayContaining(wayBack));
        } else {
          await link(from, to, kind);
          kept.push(from + to);
        }
      }
    }),
    { seed: 7, numRuns: 12 },
  );
});
