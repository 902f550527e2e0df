import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import { noticeTitles } from '../../../test/server/feeds';
import { givenClass } from '../../../test/server/givenClass';

const world = sharedWorld();

async function scoresIn(group) {
  const { roster, assessments } = await group.read();
  return roster.map(({ scores }) =>
    assessments.map(({ id }) => scores[id] ?? null),
  );
}

describe('saving scores', () => {
  it('logs one entry per save, keeps a blank apart from zero, and repeats harmlessly', async () => {
    const group = await givenClass(world);
    await group.fill([[4, 2.5]]);
    const scores = [
      group.entry(0, 0, 0, { lastSeen: 4 }),
      group.entry(0, 1, null, { lastSeen: 2.5 }),
      group.entry(1, 0, null),
    ];
    expect(await group.save(scores)).toEqual({
      sectionId: group.section.id,
      changed: 2,
      scores: expect.arrayContaining([
        group.entry(0, 0, 0),
        group.entry(0, 1, null),
        group.entry(1, 0, null),
      ]),
    });
    expect(await group.save(scores)).toMatchObject({ changed: 0 });

    expect((await scoresIn(group))[0]).toEqual([0, null]);
    expect((await group.read()).scoreCount).toBe(1);
    expect((await group.history())[0]).toMatchObject({
      actorName: group.teacher.fullName,
      subjectName: `A · ${group.section.groupLabel} · ${group.term.name}`,
      changes: [
        { field: 'score', about: 'Midterm · Ana', old: 4, new: 0 },
        { field: 'score', about: 'Final · Ana', old: 2.5, new: null },
      ],
    });
  });

  it('saves nothing when one score is wrong, or belongs elsewhere', async () => {
    const group = await givenClass(world);
    const other = (await givenClass(world)).entry(0, 0, 3);
    const { entry } = group;
    for (const [faulty, code] of [
      [entry(1, 0, 3.55), 'score_too_precise'],
      [entry(1, 0, 5.1), 'score_out_of_range'],
      [entry(0, 0, 3), 'score_repeated'],
      [
        entry(1, 0, 3, { enrollmentId: other.enrollmentId }),
        'not_in_grade_book',
      ],
      [
        entry(1, 0, 3, { assessmentId: other.assessmentId }),
        'not_in_grade_book',
      ],
      [entry(1, 0, 3, { enrollmentId: group.term.id }), 'not_in_grade_book'],
    ]) {
      expect(await outcomeOf(group.save([entry(0, 0, 4), faulty]))).toBe(code);
    }
    expect((await group.read()).scoreCount).toBe(0);
  });

  it('names the scores that a stale copy would overwrite', async () => {
    const group = await givenClass(world);
    await group.fill([[4]]);
    const refusal = await refusalOf(
      group.save([0, 1].map(row => group.entry(row, 0, 3, { lastSeen: null }))),
    );
    expect(refusal).toMatchObject({
      status: 409,
      detail:
        'These scores changed after you last saw them: Ana (Midterm: 4.0)',
      reasons: [{ scores: [{ student: 'Ana', saved: 4, sent: 3 }] }],
    });
    expect((await scoresIn(group)).flat()).toEqual([4, null, null, null]);
  });

  it('lets one of several saves made at once from the same copy win', async () => {
    const group = await givenClass(world);
    const outcomes = await Promise.all(
      [0, 1, 2, 3, 4, 5].map(score =>
        outcomeOf(group.save([group.entry(0, 0, score, { lastSeen: null })])),
      ),
    );
    expect(outcomes.filter(code => code === 'stale_scores')).toHaveLength(5);
    expect((await scoresIn(group))[0][0]).toBe(outcomes.indexOf('ok'));
  });

  it('tells students of a released score, and of a change to it', async () => {
    const group = await givenClass(world);
    await group.fill([[4]]);
    await group.release(0);
    await group.release(0);
    await group.fill([[4, 2]]);
    await group.fill([[4.5]]);
    expect(await noticeTitles(group.students[0])).toEqual([
      'A score changed in A',
      'Midterm released in A',
    ]);
    expect(await noticeTitles(group.students[1])).toEqual([]);
  });
});

describe('replacing the assessments', () => {
  it('keeps scores by name without ids, and by id through a rename', async () => {
    const group = await givenClass(world);
    const [midterm, final] = group.assessments;
    await group.fill([[4, 2]]);
    await group.setAssessments([
      { name: 'Quiz', weight: 10 },
      { name: 'final', weight: 50 },
      { name: 'Midterm', weight: 40 },
    ]);
    expect((await scoresIn(group))[0]).toEqual([null, 2, 4]);

    await group.setAssessments([
      { id: midterm.id, name: 'Final', weight: 40 },
      { id: final.id, name: 'Project', weight: 50 },
      { name: 'Midterm', weight: 10 },
    ]);
    expect((await scoresIn(group))[0]).toEqual([4, 2, null]);
  });

  it('drops scores only when told to, and logs them', async () => {
    const group = await givenClass(world);
    await group.fill([[4, 2]]);
    const items = [{ name: 'Final', weight: 100 }];
    expect((await refusalOf(group.setAssessments(items))).detail).toBe(
      'Removing Midterm would lose its scores',
    );
    expect((await group.read()).assessments).toEqual(group.assessments);

    await group.setAssessments(items, {
      discardScoresOf: [group.assessments[0].id],
    });
    expect((await group.history())[0].changes).toEqual([
      { field: 'weight', about: 'Final', old: 60, new: 100 },
      { field: 'assessment', old: 'Midterm', new: null },
      { field: 'score', about: 'Midterm · Ana', old: 4, new: null },
    ]);
  });

  it('refuses a name that is repeated', async () => {
    const group = await givenClass(world);
    const items = ['Quiz', ' quiz'].map(name => ({ name, weight: 50 }));
    expect(
      (await refusalOf(group.setAssessments(items))).reasons,
    ).toMatchObject([{ code: 'assessment_name_taken', field: 'items.1.name' }]);
  });
});
