import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import {
  change,
  drop,
  enroll,
  givenOffer,
  offerFor,
} from '../../../test/server/enrollment';
import { lastNotice } from '../../../test/server/feeds';
import { givenClass } from '../../../test/server/givenClass';
import {
  givenRegistrar,
  statesOf,
  transcriptOf,
} from '../../../test/server/progress';

const world = sharedWorld();
let registrar;
beforeAll(async () => {
  registrar = await givenRegistrar(world);
});

describe('moving to another plan version', () => {
  it('asks for recoded prerequisites until their equivalences exist', async () => {
    const { program, plan, term, student } = await givenOffer(world, {
      'CAL-0': { credits: 4 },
      'ALG-0': { credits: 4 },
      ETHICS: { credits: 2 },
      LATIN: { credits: 1 },
    });
    for (const course of Object.values(plan.courses)) {
      await world.given.result(student, course, term, 4);
    }
    const next = await world.given.plan(
      program,
      {
        'CAL-1': { name: 'Calculus' },
        'ALG-1': { name: 'Algebra' },
        ETHICS: { credits: 1 },
        INTEGRALS: { pre: ['CAL-1', 'ALG-1'] },
      },
      { version: 2 },
    );
    const section = await world.given.section(next.courses.INTEGRALS, term);
    expect(await registrar.preview(student, next)).toMatchObject({
      before: { earnedCredits: 11 },
      after: { earnedCredits: 1, remainingCredits: 9 },
      courses: [
        { code: 'ALG-0', countsAs: [] },
        { code: 'CAL-0', countsAs: [] },
        { code: 'ETHICS', credits: 2, countsAs: [{ credits: 1 }] },
        { code: 'LATIN', countsAs: [] },
      ],
    });

    expect(await registrar.move(student, next)).toMatchObject({
      planVersion: 2,
    });
    expect((await lastNotice(student)).body).toContain('1 of its 10 credits');
    expect((await registrar.history(student.record))[0]).toMatchObject({
      reason: 'Council minute 12',
      changes: [
        { old: 1, new: 2 },
        { old: 11, new: 1 },
      ],
    });
    expect((await refusalOf(enroll(student, section))).reasons).toMatchObject([
      { detail: 'Missing prerequisite: Algebra' },
      { detail: 'Missing prerequisite: Calculus' },
    ]);

    await registrar.equate('CAL-0', 'CAL-1');
    await registrar.equate('ALG-0', 'ALG-1');
    expect(await outcomeOf(enroll(student, section))).toBe('ok');
    expect(await transcriptOf(student)).toMatchObject({
      earnedCredits: 7,
      cumulativeAverage: 4,
    });
  });

  it('leaves a current enrollment gradable, and standing for its equivalent', async () => {
    const lesson = await givenClass(world, { names: ['Ana'] });
    const [ana] = lesson.students;
    const next = await world.given.plan(
      lesson.program,
      { NEW: { credits: 5 }, LAB: { co: ['NEW'] } },
      { version: 2 },
    );
    const enrollIn = async code =>
      outcomeOf(
        enroll(ana, await world.given.section(next.courses[code], lesson.term)),
      );
    await registrar.equate('A', 'NEW');
    expect((await registrar.preview(ana, next)).courses).toMatchObject([
      { code: 'A', inProgress: true, countsAs: [{ code: 'NEW' }] },
    ]);
    await registrar.move(ana, next);

    expect(await statesOf(ana)).toEqual({ NEW: 'in_progress', LAB: 'open' });
    expect(await enrollIn('NEW')).toBe('already_enrolled');
    expect(await enrollIn('LAB')).toBe('ok');
    expect(await outcomeOf(drop(ana, { id: ana.enrollmentId }))).toBe(
      'needed_as_coreq',
    );
    await lesson.fill([[4, 4]]);
    await lesson.submit();
    expect(await transcriptOf(ana)).toMatchObject({
      earnedCredits: 5,
      cumulativeAverage: 4,
    });
  });

  it("refuses a draft, the same plan and another program's", async () => {
    const { program, plan, student } = await givenOffer(world, { A: {} });
    const draft = await world.given.plan(
      program,
      { A: {} },
      { version: 2, status: 'draft' },
    );
    const foreign = await world.given.plan(await world.given.program());
    const outcomes = [draft, plan, foreign].map(to =>
      outcomeOf(registrar.move(student, to)),
    );
    expect(await Promise.all(outcomes)).toEqual([
      'plan_not_published',
      'not_another_version',
      'not_another_version',
    ]);
  });
});

describe('changing status', () => {
  it('frees the ungraded seats of whoever leaves, logs why and tells them', async () => {
    const lesson = await givenClass(world, {
      names: ['Ana'],
      outline: { A: {}, B: {} },
    });
    const [ana] = lesson.students;
    await lesson.fill([[4, 4]]);
    await lesson.submit();
    const section = await world.given.section(
      lesson.plan.courses.B,
      lesson.term,
      { capacity: 1 },
    );
    await enroll(ana, section);

    await registrar.setStatus(ana, 'on_leave');
    expect((await lastNotice(ana)).body).toBe(
      'Enrollments dropped: B. Reason: Council minute 12',
    );
    expect((await registrar.history(ana.record))[0]).toMatchObject({
      reason: 'Council minute 12',
      changes: [{ field: 'status', old: 'active', new: 'on_leave' }],
    });
    expect(await outcomeOf(enroll(ana, section))).toBe('inactive_student');

    await registrar.setStatus(ana, 'active');
    expect(await outcomeOf(enroll(ana, section))).toBe('ok');
  });

  it('leaves no seat to a student who enrolls while being withdrawn', async () => {
    const { plan, term, sections, student } = await givenOffer(world, {
      B: {},
    });
    for (let round = 0; round < 15; round++) {
      const leaving = await world.given.student(plan, term);
      await Promise.all([
        registrar.setStatus(leaving, 'withdrawn'),
        outcomeOf(enroll(leaving, sections.B)),
      ]);
    }
    expect(await offerFor(student, term)).toMatchObject([{ enrolled: 0 }]);
  });

  it('neither graduates a student nor changes a graduate', async () => {
    const { program, student } = await givenOffer(world, { B: {} });
    const next = await world.given.plan(program, { B: {} }, { version: 2 });
    expect(await outcomeOf(registrar.setStatus(student, 'graduated'))).toBe(
      'graduated_by_conferral',
    );
    await change(world, 'studentRecords', student.record, {
      status: 'graduated',
    });
    expect(await outcomeOf(registrar.setStatus(student, 'active'))).toBe(
      'graduated_by_conferral',
    );
    expect(await outcomeOf(registrar.move(student, next))).toBe(
      'graduate_keeps_plan',
    );
  });
});
