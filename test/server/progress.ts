import { historyOf } from './feeds';
const reason = 'Council minute 12';
const about = student => ({ id: student.record.id });

export const progressOf = (student, reader = student) =>
  reader.api.progress.getProgress({ params: about(student) });

export const statesOf = async student =>
  Object.fromEntries(
    (await progressOf(student)).courses.map(({ code, state }) => [code, state]),
  );

export const transcriptOf = student =>
  student.api.transcript.getMyTranscript({
    query: { recordId: student.record.id },
  });

/** A registrar, with short ways to act on a student's record. */
export async function givenRegistrar({ given }, roles = ['registrar']) {
  const registrar = await given.person(roles);
  const { progress } = registrar.api;
  return {
    ...registrar,
    equate: (fromCode, toCode) =>
      progress.createEquivalence({ body: { fromCode, toCode } }),
    unequate: ({ id }) =>
      progress.removeEquivalence({ params: { id }, body: { reason } }),
    recognise: (student, courseCode, term, fields = {}) =>
      progress.recogniseResult({
        params: about(student),
        body: { courseCode, termId: term.id, reason, ...fields },
      }),
    correct: ({ id, termId, finalScore }, changes) =>
      progress.correctResult({
        params: { id },
        body: { termId, finalScore, reason, ...changes },
      }),
    annul: ({ id }) =>
      progress.annulResult({ params: { id }, body: { reason } }),
    preview: (student, plan) =>
      progress.previewPlanMove({
        params: about(student),
        query: { planId: plan.id },
      }),
    move: (student, plan) =>
      progress.moveToPlan({
        params: about(student),
        body: { planId: plan.id, reason },
      }),
    setStatus: (student, status) =>
      progress.changeStatus({
        params: about(student),
        body: { status, reason },
      }),
    history: record => historyOf(registrar, record),
  };
}

/** Like `given.plan`, with elective groups: `{ Arts: { needs: 3, of: ['X', 'Y'] } }`. */
export async function givenPlanWithElectives(
  { given },
  program,
  outline,
  groups,
  version = 1,
) {
  const draft = await given.plan(program, outline, {
    status: 'draft',
    version,
  });
  const { plans } = program.director.api;
  const params = { id: draft.id };
  for (const [name, { needs, of }] of Object.entries(groups)) {
    const group = await plans.createElectiveGroup({
      params,
      body: { name, requiredCredits: needs },
    });
    for (const code of of) {
      await plans.updateCourse({
        params: { id: draft.courses[code].id },
        body: { electiveGroupId: group.id },
      });
    }
  }
  await plans.publishPlan({ params });
  return draft;
}
