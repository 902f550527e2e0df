import { historyOf } from './feeds';
import type { World } from './world';

/** A student who has passed the listed courses of a plan of A and B, and a registrar to confer on them. */
export async function givenFinalist(
  { given }: World,
  { passed = ['A', 'B'], termStart = undefined, ...person } = {},
) {
  const program = await given.program();
  const plan = await given.plan(program, { A: {}, B: { semester: 2 } });
  const term = await given.term(termStart && { start: termStart });
  const registrar = await given.person(['registrar']);
  const student = await given.student(plan, term, person);
  for (const code of passed) {
    await given.result(student, plan.courses[code], term, 4.2);
  }
  const confer = (more = {}, by = registrar) =>
    by.api.graduates.conferDegree({
      body: { userId: student.id, programId: program.id, ...more },
    });
  const history = record => historyOf(registrar, record);
  return { program, plan, term, registrar, student, confer, history };
}
