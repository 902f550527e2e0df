const monday = (startMin, endMin) => ({
  slots: [{ weekday: 1, startMin, endMin }],
});

/** A small term, the same in the fake and on the real server. */
export async function givenTerm({ given }, termFields = {}) {
  const term = await given.term(termFields);
  const plan = await given.plan(await given.program(), {
    A: {},
    B: { pre: ['A'] },
    C: { co: ['D'] },
    D: {},
    E: {},
  });
  const teacher = await given.person(['teacher']);
  const { A, B, C, D, E } = plan.courses;
  return {
    teacher,
    student: await given.student(plan, term, { fullName: 'Ana Ruiz' }),
    sections: {
      A: await given.section(A, term, {
        teacherId: teacher.id,
        ...monday(480, 600),
      }),
      B: await given.section(B, term),
      C: await given.section(C, term),
      D: await given.section(D, term, monday(540, 660)),
      E: await given.section(E, term, { capacity: 0 }),
    },
  };
}

/** That term, with its student in section A and an assessment for each weight. */
export async function givenGradeBook(world, weights, termFields?) {
  const { teacher, student, sections } = await givenTerm(world, termFields);
  const enrollment = await world.given.enrollment(student, sections.A);
  const assessments = [];
  for (const [name, weight] of Object.entries(weights)) {
    assessments.push(await world.given.assessment(sections.A, name, weight));
  }
  return { teacher, enrollment, assessments, sectionId: sections.A.id };
}
