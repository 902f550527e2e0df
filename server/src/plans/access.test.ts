import { role } from '@aulario/contract';
import { sql } from 'kysely';
import { outcomeOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();
let program;
let published;
let draft;
beforeAll(async () => {
  program = await world.given.program();
  const { plans } = program.director.api;
  const params = await world.given.plan(
    program,
    { A: {}, B: { pre: ['A'] }, C: {} },
    { status: 'draft' },
  );
  await plans.createElectiveGroup({
    params,
    body: { name: 'Arts', requiredCredits: 0 },
  });
  published = await plans.publishPlan({ params });
  draft = await plans.createVersion({ params });
});

const EVERYTHING = { plans: 1, courses: 3, groups: 1, requisites: 1 };
const NOTHING = { plans: 0, courses: 0, groups: 0, requisites: 0 };

async function seenBy(person, plan) {
  const [counts] = await person.sql(
    `select (select count(*) from study_plans where id = $1) as plans,
      (select count(*) from courses where plan_id = $1) as courses,
      (select count(*) from elective_groups where plan_id = $1) as groups,
      (select count(*) from requisites where course_id = $2) as requisites`,
    [plan.id, plan.courses[1].id],
  );
  return counts;
}

const historySeenBy = person =>
  person.sql('select from change_log where subject_id = $1', [published.id]);

const everyChangeTo = ({ id, courses: [a, b, c] }) => [
  `insert into courses (plan_id, code, name, credits, semester) values ('${id}', 'D', 'D', 3, 1)`,
  `insert into elective_groups (plan_id, name, required_credits) values ('${id}', 'Sports', 0)`,
  `insert into requisites values ('${c.id}', '${a.id}', 'co')`,
  `update courses set credits = 4 where plan_id = '${id}'`,
  `update elective_groups set required_credits = 1 where plan_id = '${id}'`,
  `update study_plans set status = 'draft' where id = '${id}'`,
  `delete from requisites where course_id = '${b.id}'`,
  `delete from elective_groups where plan_id = '${id}'`,
  `delete from courses where plan_id = '${id}'`,
  `delete from study_plans where id = '${id}'`,
];

async function changesMade(run, plan) {
  const made = [];
  for (const change of everyChangeTo(plan)) {
    const rows = await run(`${change} returning 1`).catch(error => {
      expect(error.message).toMatch(/plan_published|row-level security/);
      return [];
    });
    if (rows.length > 0) {
      made.push(change);
    }
  }
  return made;
}

describe.each(role.options)('in SQL, a %s from outside the program', name => {
  const isRegistrar = name === 'registrar';
  let person;
  beforeAll(async () => {
    person = await world.given.person([name]);
  });

  it(`can read a published plan, and ${isRegistrar ? 'can' : 'cannot'} read drafts and history`, async () => {
    expect(await seenBy(person, published)).toEqual(EVERYTHING);
    expect(await seenBy(person, draft)).toEqual(
      isRegistrar ? EVERYTHING : NOTHING,
    );
    expect(await historySeenBy(person)).toHaveLength(isRegistrar ? 2 : 0);
  });

  it('cannot change a draft or start one', async () => {
    expect(await changesMade(person.sql, draft)).toEqual([]);
    expect(await person.sql('select from app.directed_plans()')).toEqual([]);
    await expect(
      person.sql('select app.start_plan($1, null)', [program.id]),
    ).rejects.toThrow('forbidden');
  });
});

describe("in SQL, the program's director", () => {
  it('can read the history, and change everything in a draft', async () => {
    const { director } = program;
    const copy = await director.api.plans.createVersion({ params: published });
    expect(await historySeenBy(director)).toHaveLength(2);
    expect(await changesMade(director.sql, copy)).toEqual(everyChangeTo(copy));
  });

  it("cannot change a published plan, and nor can the database's owner", async () => {
    const asOwner = async text =>
      (await sql.raw(text).execute(world.owner)).rows;
    expect(await changesMade(program.director.sql, published)).toEqual([]);
    expect(await changesMade(asOwner, published)).toEqual([]);
  });

  it.each([
    'update study_plans set total_credits = 1',
    'update study_plans set version = 9',
    'update courses set plan_id = plan_id',
  ])('cannot %s', statement =>
    expect(program.director.sql(statement)).rejects.toThrow(
      'permission denied',
    ),
  );

  it("cannot copy another program's draft into their own", async () => {
    const other = await world.given.program();
    await expect(
      other.director.sql('select app.start_plan($1, $2)', [other.id, draft.id]),
    ).rejects.toThrow('not_found');
  });
});

it('the anonymous cannot read a plan', async () => {
  expect(await seenBy(world.anonymous, published)).toEqual(NOTHING);
});

it("the API refuses another program's director, and hides its drafts", async () => {
  const { plans } = (await world.given.program()).director.api;
  const calls = [
    plans.createVersion({ params: published }),
    plans.deleteCourse({ params: published.courses[0] }),
    plans.deletePlan({ params: draft }),
  ];
  expect(await Promise.all(calls.map(outcomeOf))).toEqual([
    'forbidden',
    'forbidden',
    'not_found',
  ]);
});
