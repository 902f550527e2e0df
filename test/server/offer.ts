import type { World } from './world';

export const at = (weekday, startHour, endHour, more = {}) => ({
  weekday,
  startMin: startHour * 60,
  endMin: endHour * 60,
  ...more,
});

/** A program with courses A, B and C (which needs B beside it), a term, a room and a teacher. */
export async function givenOffer({ given }: World, termFields = {}) {
  const program = await given.program();
  const plan = await given.plan(program, { A: {}, B: {}, C: { co: ['B'] } });
  const term = await given.term(termFields);
  const { offer } = program.director.api;
  const params = { id: program.id };

  const draft = (code, fields = {}) =>
    offer.createSection({
      body: {
        courseId: plan.courses[code].id,
        termId: term.id,
        capacity: 30,
        ...fields,
      },
    });
  const publish = ({ id }) => offer.publishSection({ params: { id } });

  return {
    program,
    director: program.director,
    plan,
    term,
    offer,
    params,
    room: await given.room(),
    teacher: await given.person(['teacher']),
    draft,
    publish,
    published: async (code, fields = {}) => publish(await draft(code, fields)),
    change: ({ id }, body) => offer.updateSection({ params: { id }, body }),
    cancel: ({ id }) =>
      offer.cancelSection({
        params: { id },
        body: { reason: 'Too few students' },
      }),
    list: async (query = {}) =>
      (
        await offer.listProgramSections({
          params,
          query: { termId: term.id, ...query },
        })
      ).items,
    async studentIn(...sections) {
      const student = await given.student(plan, term);
      for (const section of sections) {
        await given.enrollment(student, section);
      }
      return student;
    },
  };
}
