import { chance, cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';

/** For the test teacher's three largest sections, and the first three that the director sees. */
const RESPONSES = [8, 5, 2, 4, 3, 4];

/** Opens the live term's evaluation. The test student has not answered yet. */
export async function addEvaluations(
  demo: Demo,
  { liveTerm, pastTerms, students }: University,
): Promise<void> {
  const { registrar, director, teacher, student } = demo.logins;
  const params = { id: liveTerm.id };
  await registrar.api.registry.updateTerm({ params, body: { evalOpen: true } });
  const questions = await registrar.api.evaluations.getQuestions({ params });
  const taught = await teacher.api.grades.listMyGradeBooks({
    query: { termId: liveTerm.id },
  });
  const largest = taught.items
    .sort((a, b) => b.enrolled - a.enrolled)
    .slice(0, 3);
  const directed = await director.api.evaluations.listSectionEvaluations({
    query: { termId: liveTerm.id },
  });
  const others = directed.items.filter(({ id }) =>
    largest.every(own => own.id !== id),
  );
  const sections = [...largest, ...others].slice(0, RESPONSES.length);

  for (const [turn, { id: sectionId, courseCode }] of sections.entries()) {
    const seats = await demo.owner
      .selectFrom('enrollments')
      .select('studentId')
      .where('sectionId', '=', sectionId)
      .where('status', '=', 'active')
      .execute();
    const respondents = students
      .filter(
        ({ id }) =>
          id !== student.id && seats.some(seat => seat.studentId === id),
      )
      .slice(0, RESPONSES[turn]);
    for (const [place, { api }] of respondents.entries()) {
      const answers = questions.items.map(
        ({ es }) =>
          3 + Math.floor(3 * Math.sqrt(chance(`${courseCode} ${place} ${es}`))),
      );
      await api.evaluations.createEvaluation({ body: { sectionId, answers } });
    }
  }

  const waiting = await student.api.evaluations.listSectionsToEvaluate({});
  demo.show(['EvaluateSection'], { id: cycle(waiting.items, 0).id });
  demo.show(['SectionEvaluation'], { id: cycle(largest, 0).id });
  demo.show(['Questionnaire'], { id: cycle(pastTerms, 0).id });
}
