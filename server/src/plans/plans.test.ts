import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();
let program;
let plans;
let params;
beforeEach(async () => {
  program = await world.given.program();
  plans = program.director.api.plans;
  const { id } = await plans.createPlan({ body: { programId: program.id } });
  params = { id };
});

const addCourse = (code, fields = {}) =>
  plans.createCourse({
    params,
    body: { code, name: code, credits: 3, semester: 1, ...fields },
  });
const addGroup = (name, requiredCredits) =>
  plans.createElectiveGroup({ params, body: { name, requiredCredits } });
const setCreditRange = (minCredits, maxCredits) =>
  world.owner
    .updateTable('institution')
    .set({ minCredits, maxCredits })
    .execute();

async function fillDraft() {
  const group = await addGroup('Arts', 3);
  const first = await addCourse('A', { credits: 4 });
  const elective = await addCourse('B', {
    semester: 2,
    minCredits: 4,
    electiveGroupId: group.id,
    requisites: [{ requiredCourseId: first.id, kind: 'co' }],
  });
  return { group, first, elective };
}

describe('a draft', () => {
  it('totals its required courses and what its groups need', async () => {
    const total = async () => (await plans.getPlan({ params })).totalCredits;
    const { group, first, elective } = await fillDraft();
    await addCourse('C', { credits: 5, electiveGroupId: group.id });
    expect(await total()).toBe(7);
    await plans.updateElectiveGroup({
      params: group,
      body: { requiredCredits: 5 },
    });
    expect(await total()).toBe(9);
    await plans.updateCourse({
      params: elective,
      body: { electiveGroupId: null },
    });
    expect(await total()).toBe(12);
    await plans.deleteCourse({ params: first });
    expect(await total()).toBe(8);
  });

  it('holds each course code and each group name once', async () => {
    await fillDraft();
    expect(await outcomeOf(addCourse(' a '))).toBe('course_code_taken');
    expect(await outcomeOf(addGroup('ÁRTS', 1))).toBe(
      'elective_group_name_taken',
    );
  });

  it('keeps a group until its courses have left it', async () => {
    const { group, elective } = await fillDraft();
    const remove = () =>
      outcomeOf(plans.deleteElectiveGroup({ params: group }));
    expect(await remove()).toBe('elective_group_in_use');
    await plans.deleteCourse({ params: elective });
    expect(await remove()).toBe('ok');
  });

  it('is deleted with everything in it, which the log keeps', async () => {
    await fillDraft();
    await plans.deletePlan({ params });
    expect(await outcomeOf(plans.getPlan({ params }))).toBe('not_found');
    const registrar = await world.given.person(['registrar']);
    const { items } = await registrar.api.history.listHistory({
      query: { subjectId: params.id },
    });
    expect(items.flatMap(entry => entry.changes)).toEqual([
      { field: 'status', old: 'draft', new: 'deleted' },
      { field: 'status', old: null, new: 'draft' },
    ]);
  });
});

describe('credits', () => {
  afterEach(() => setCreditRange(1, 10));

  it.each([0, 12])('of %i need a wider range', async credits => {
    expect((await refusalOf(addCourse('A', { credits }))).detail).toBe(
      "Credits run from 1 to 10. The registrar can widen that range in the institution's settings",
    );
    await setCreditRange(0, 12);
    expect(await addCourse('A', { credits })).toMatchObject({ credits });
  });

  it('that were published survive a narrower range, but gain no company', async () => {
    await setCreditRange(0, 12);
    await addCourse('A', { credits: 12 });
    await plans.publishPlan({ params });
    await setCreditRange(1, 10);
    const [copied] = (await plans.createVersion({ params })).courses;
    expect(copied.credits).toBe(12);
    expect(
      await outcomeOf(
        plans.updateCourse({ params: copied, body: { credits: 11 } }),
      ),
    ).toBe('credits_out_of_range');
  });
});

describe('publishing', () => {
  it('needs a course, and names every group that cannot reach its credits', async () => {
    expect(await outcomeOf(plans.publishPlan({ params }))).toBe('empty_plan');
    await addCourse('A', { electiveGroupId: (await addGroup('Arts', 4)).id });
    await addGroup('Sports', 2);
    expect(
      (await refusalOf(plans.publishPlan({ params }))).reasons,
    ).toMatchObject([
      { code: 'elective_group_short', group: 'Arts', needed: 4, offered: 3 },
      { code: 'elective_group_short', group: 'Sports', needed: 2, offered: 0 },
    ]);
  });

  it('freezes the plan and everything in it', async () => {
    const { group, first, elective } = await fillDraft();
    const other = await addCourse('C');
    const published = await plans.publishPlan({ params });
    const link = { courseId: elective.id, requiredCourseId: first.id };
    const outcomes = await Promise.all(
      [
        addCourse('D'),
        addGroup('Sports', 0),
        plans.updateCourse({ params: first, body: { semester: 2 } }),
        plans.deleteCourse({ params: other }),
        plans.updateElectiveGroup({ params: group, body: { name: 'Music' } }),
        plans.deleteElectiveGroup({ params: group }),
        plans.createRequisite({
          body: { ...link, courseId: other.id, kind: 'pre' },
        }),
        plans.deleteRequisite({ params: link }),
        plans.publishPlan({ params }),
        plans.deletePlan({ params }),
      ].map(outcomeOf),
    );
    expect(new Set(outcomes)).toEqual(new Set(['plan_published']));
    expect(await plans.getPlan({ params })).toEqual(published);
  });
});

describe('a new version', () => {
  it('is a copy with rows of its own', async () => {
    const { group } = await fillDraft();
    await plans.publishPlan({ params });
    const copy = await plans.createVersion({ params });
    expect(copy.electiveGroups[0].id).not.toBe(group.id);
    expect(copy).toMatchObject({
      version: 2,
      status: 'draft',
      totalCredits: 7,
      electiveGroups: [{ name: 'Arts', requiredCredits: 3 }],
      courses: [
        { code: 'A', credits: 4, electiveGroupId: null, requisites: [] },
        {
          code: 'B',
          semester: 2,
          minCredits: 4,
          electiveGroupId: copy.electiveGroups[0].id,
          requisites: [{ requiredCourseId: copy.courses[0].id, kind: 'co' }],
        },
      ],
    });
  });

  it('becomes current when published, and leaves students on theirs', async () => {
    await fillDraft();
    const first = await plans.publishPlan({ params });
    const student = await world.given.student(first, await world.given.term());
    await plans.publishPlan({ params: await plans.createVersion({ params }) });
    await plans.createVersion({ params });

    const versions = async (api, query) =>
      (await api.listPlans({ query })).items.map(plan => [
        plan.version,
        plan.current,
      ]);
    expect(await versions(plans, { mine: true, status: 'draft' })).toEqual([
      [3, false],
    ]);
    expect(
      await versions(student.api.plans, { programId: program.id }),
    ).toEqual([
      [2, true],
      [1, false],
    ]);
    expect((await student.api.registry.listMyRecords()).items).toMatchObject([
      { planId: first.id },
    ]);
  });

  it('gets its own number when several start at once, and lists newest first', async () => {
    await Promise.all([1, 2, 3].map(() => plans.createVersion({ params })));
    const query = { programId: program.id, limit: 3 };
    const first = await plans.listPlans({ query });
    const rest = await plans.listPlans({
      query: { ...query, cursor: first.nextCursor },
    });
    expect([...first.items, ...rest.items].map(plan => plan.version)).toEqual([
      4, 3, 2, 1,
    ]);
  });
});
