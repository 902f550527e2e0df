import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';

/** A new version of the master's recodes two courses, and only one has its equivalence yet. */
async function addPlanReform(
  demo: Demo,
  { masters, students }: University,
): Promise<void> {
  const { plans } = masters.director.api;
  const draft = await plans.createVersion({ params: { id: masters.plan.id } });
  for (const { id, code } of draft.courses.slice(0, 2)) {
    await plans.updateCourse({ params: { id }, body: { code: `${code}B` } });
  }
  await plans.publishPlan({ params: { id: draft.id } });

  const { code } = cycle(draft.courses, 0);
  await demo.logins.registrar.api.progress.createEquivalence({
    body: {
      fromCode: code,
      toCode: `${code}B`,
      reason: 'Acuerdo 14 del Consejo Académico',
    },
  });
  const midway = students.filter(
    ({ record, entry }) => record.programId === masters.id && entry === 2,
  );
  demo.show(['PlanMove'], { id: cycle(midway, 0).record.id });
}

export async function addProgress(
  demo: Demo,
  university: University,
): Promise<void> {
  const { progress } = demo.logins.registrar.api;
  const { students, systems, liveTerm } = university;
  const newcomers = students.filter(
    ({ record }) =>
      record.programId === systems.id && record.termId === liveTerm.id,
  );

  const params = { id: cycle(newcomers, 0).record.id };
  const termId = liveTerm.id;
  await progress.recogniseResult({
    params,
    body: { termId, courseCode: 'HUM-301', reason: 'Examen de suficiencia' },
  });
  const result = await progress.recogniseResult({
    params,
    body: {
      termId,
      courseCode: 'HUM-501',
      finalScore: 4.3,
      reason: 'Homologación, Universidad del Litoral',
    },
  });

  demo.show(['RecognisedResults', 'RecogniseResult'], params);
  demo.show(['CorrectResult'], { id: result.id });
  demo.show(['StudentProgress'], { id: cycle(students, 0).record.id });
  await addPlanReform(demo, university);
}
