import { daysFromToday } from './given';
import type { World } from './world';

export const setRoles = ({ owner }: World, { id }, roles) =>
  owner.updateTable('users').set({ roles }).where('id', '=', id).execute();

/** An open call, with short ways to apply to it and decide. */
export async function givenCall(world: World, fields = {}) {
  const program = await world.given.program();
  const { director } = program;
  const call = await director.api.calls.createCall({
    body: {
      programId: program.id,
      profile: 'Lecturer in databases',
      deadline: daysFromToday(10),
      ...fields,
    },
  });
  const params = { id: call.id };
  return {
    ...{ program, director, call, params },
    async apply(person?) {
      const teacher = person ?? (await world.given.person(['teacher']));
      const application = await teacher.api.calls.applyToCall({
        params,
        body: { note: 'Ten years of teaching' },
      });
      return { ...application, teacher };
    },
    move: (move, { id }, person = director) =>
      person.api.calls[`${move}CallApplication`]({ params: { id }, body: {} }),
    edit: body => director.api.calls.updateCall({ params, body }),
    close: (comment?) =>
      director.api.calls.closeTeachingCall({ params, body: { comment } }),
    tally: async () => (await director.api.calls.getCall({ params })).tally,
  };
}

export const HOURS = { teachingH: 20, researchH: 10, extensionH: 6, adminH: 4 };

export async function filePlan({ api: { workPlans } }, term) {
  const { id } = await workPlans.createWorkPlan({
    body: { termId: term.id, ...HOURS },
  });
  return workPlans.submitWorkPlan({ params: { id }, body: {} });
}

/** A section whose evaluation is open. Its students go by their position. */
export async function givenEvaluation({ given }: World, size) {
  const program = await given.program();
  const plan = await given.plan(program, { A: { name: 'Algebra' } });
  const term = await given.term({ evalOpen: true });
  const teacher = await given.person(['teacher']);
  const section = await given.section(plan.courses.A, term, {
    teacherId: teacher.id,
  });
  const students = [];
  while (students.length < size) {
    students.push(await given.student(plan, term));
    await given.enrollment(students.at(-1), section);
  }
  return {
    ...{ program, plan, term, teacher, section, students },
    answer: (position, answers = [4, 4, 4, 4, 4], more = {}) =>
      students[position].api.evaluations.createEvaluation({
        body: { sectionId: section.id, answers, ...more },
        headers: { 'idempotency-key': 'the same' },
      }),
    look: (person = teacher) =>
      person.api.evaluations.getSectionEvaluation({
        params: { id: section.id },
      }),
  };
}
