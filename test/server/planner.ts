export const savePlan = (student, term, courseCodes, rest = {}) =>
  student.api.planner.saveTimetablePlan({
    params: { id: term.id },
    body: { courseCodes, ...rest },
  });

export const planOf = async (student, term, query = {}) =>
  (
    await student.api.planner.getTimetablePlan({
      params: { id: term.id },
      query,
    })
  ).plan;
