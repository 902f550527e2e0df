import { addDays, finalScoreOf } from '@aulario/contract';
import fc from 'fast-check';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import { noticeTitles } from '../../../test/server/feeds';
import { givenClass } from '../../../test/server/givenClass';

const world = sharedWorld();
const oneExam = { names: ['Ana'], weights: { Exam: 100 } };
const resultsIn = book => book.roster.map(entry => entry.result);

describe('submitting', () => {
  it('checks the weights, then names the students with a blank', async () => {
    const group = await givenClass(world, { weights: { Quiz: 30, Exam: 60 } });
    expect((await refusalOf(group.submit())).detail).toBe(
      'Weights must total 100',
    );

    await group.setAssessments(
      group.assessments.map(each => ({ ...each, weight: 50 })),
    );
    await group.fill([[0, 0], [4]]);
    expect(await refusalOf(group.submit())).toMatchObject({
      code: 'missing_scores',
      detail: 'Scores are missing for Beto',
    });
  });

  it('refuses a section without students', async () => {
    const group = await givenClass(world, { names: [] });
    expect(await outcomeOf(group.submit())).toBe('nobody_to_grade');
  });

  it.each([
    [[4, 2.5], { A: 40, B: 60 }, 3.1, true],
    [[0.5, 4], { A: 30, B: 70 }, 3, true],
    [[3, 2.9], { A: 45, B: 55 }, 2.9, false],
  ])('makes %j at %j a %p', async (scores, weights, finalScore, passed) => {
    const group = await givenClass(world, { names: ['Ana'], weights });
    await group.fill([scores]);
    expect(resultsIn(await group.submit())).toEqual([{ finalScore, passed }]);
  });

  it('agrees with the arithmetic that the app shows', async () => {
    const score = fc.nat(50).map(tenths => tenths / 10);
    const rows = fc.sample(fc.tuple(score, score, score), {
      seed: 1,
      numRuns: 40,
    });
    const group = await givenClass(world, {
      names: rows.map(String),
      weights: { A: 33.4, B: 33.3, C: 33.3 },
    });
    await group.fill(rows);
    const { roster, assessments } = await group.submit();
    expect(roster).toHaveLength(40);
    for (const { scores, result } of roster) {
      expect(result.finalScore).toBe(
        finalScoreOf(
          assessments.map(each => ({ ...each, score: scores[each.id] })),
        ),
      );
    }
  });

  it("stores the name and credits of the student's own plan, and tells them", async () => {
    const { given } = world;
    const group = await givenClass(world, oneExam);
    const ownPlan = await given.plan(await given.program(), {
      A: { name: 'Algebra', credits: 5 },
    });
    const guest = await group.seat(await given.student(ownPlan, group.term));
    await group.fill([[3], [4]]);
    await group.submit();
    expect(
      await guest.sql('select course_name, credits from course_results'),
    ).toEqual([{ course_name: 'Algebra', credits: 5 }]);
    expect(await noticeTitles(guest)).toEqual([
      'Your final score in A is ready',
    ]);
  });

  it('counts a score saved at the same moment, or refuses it', async () => {
    const group = await givenClass(world, oneExam);
    await group.fill([[0]]);
    for (const score of [1, 2, 3, 4, 5]) {
      await Promise.all([group.submit(), outcomeOf(group.fill([[score]]))]);
      const [{ scores, result }] = (await group.reopen()).roster;
      expect(Object.values(scores)).toEqual([result.finalScore]);
    }
  });
});

describe('reopening', () => {
  it('opens one section of a closed term, and keeps the old result until the new one', async () => {
    const group = await givenClass(world, oneExam);
    const { grades } = group.registrar.api;
    const count = () =>
      grades.countSubmissions({ params: { id: group.term.id } });
    await group.fill([[2]]);
    await group.submit();
    expect(await outcomeOf(group.fill([[4]]))).toBe('grades_locked');
    expect(await outcomeOf(group.setAssessments([]))).toBe('grades_locked');
    expect(await count()).toEqual({ submitted: 1, unsubmitted: 0 });

    await group.closeGrading();
    expect(await outcomeOf(group.reopen({ reason: ' ' }))).toBe('required');
    await group.reopen();
    expect((await group.history())[0]).toMatchObject({
      actorName: group.registrar.fullName,
      reason: 'Appeal upheld',
      changes: [{ old: 'submitted', new: 'draft' }, { field: 'reopenedUntil' }],
    });
    expect(await noticeTitles(group.teacher)).toContain(
      'Grades reopened in A, group 1',
    );
    expect(await count()).toEqual({ submitted: 0, unsubmitted: 1 });

    await group.fill([[4]]);
    expect(resultsIn(await group.read())).toMatchObject([{ finalScore: 2 }]);
    expect(resultsIn(await group.submit())).toMatchObject([{ finalScore: 4 }]);
    expect(await outcomeOf(group.fill([[5]]))).toBe('grades_locked');
    expect(await noticeTitles(group.students[0])).toContain(
      'Your final score in A was corrected',
    );
  });

  it('serves a teacher who missed the deadline, through its last day', async () => {
    const group = await givenClass(world, oneExam);
    const [{ today }] = await group.teacher.sql('select app.today()');
    const until = addDays(today, -1);
    await group.closeGrading();
    expect(await outcomeOf(group.fill([[4]]))).toBe('grades_closed');
    expect(await outcomeOf(group.reopen({ until }))).toBe('reopening_in_past');
    expect((await group.reopen()).reopenedUntil).toBe(addDays(today, 7));

    await group.reopen({ until: today });
    expect(await outcomeOf(group.fill([[4]]))).toBe('ok');
    await world.owner.updateTable('gradeReopenings').set({ until }).execute();
    expect(await outcomeOf(group.submit())).toBe('grades_closed');
  });

  it('flags what relied on a pass that becomes a fail', async () => {
    const { given } = world;
    const group = await givenClass(world, {
      ...oneExam,
      names: ['Ana', 'Beto'],
      outline: {
        A: {},
        B: { pre: ['A'] },
        C: { co: ['A'] },
        D: { minCredits: 3 },
        E: {},
      },
    });
    const [ana] = group.students;
    await group.fill([[3], [3]]);
    await group.submit();
    const nextTerm = await given.term();
    for (const code of 'BCDE') {
      await given.enrollment(
        ana,
        await given.section(group.plan.courses[code], nextTerm),
      );
    }

    await group.reopen();
    await group.fill([[2.9], [2.9]]);
    await group.submit();
    expect(await noticeTitles(group.registrar)).toEqual([
      'Ana no longer passes A',
    ]);
    expect((await group.history(ana.record.id))[0]).toMatchObject({
      reason: 'Appeal upheld',
      changes: [
        { field: 'finalScore', about: 'A', old: 3, new: 2.9 },
        { field: 'dependents', new: ['B', 'C', 'D'] },
      ],
    });
  });
});
