import type { Section } from '@aulario/contract';
import { chance } from '../seededRandom';
import type { Campus } from './campus';
import { TEST_LOGINS } from './testLogins';

const ASSESSMENTS = [
  { name: 'Quiz', weight: 20 },
  { name: 'Parcial', weight: 40 },
  { name: 'Final', weight: 40 },
];

// The test student failed one course, so that the offer has something blocked for her.
const FAILED_COURSE = 'MAT-302';

function scoreOf(
  student: string,
  course: string,
  assessment: string,
  isFinished: boolean,
): number {
  const isTestLogin = Object.values(TEST_LOGINS).some(
    login => login.fullName === student,
  );
  const usual =
    isTestLogin || course.startsWith('MCD') ? 4.1 : 2.9 + 1.6 * chance(student);
  const level =
    isTestLogin && isFinished && course === FAILED_COURSE ? 2.2 : usual;
  const luck =
    chance(student, course) + chance(student, course, assessment) / 2 - 0.75;
  return Math.min(5, Math.round((level + luck) * 10) / 10);
}

/** A finished section is graded and submitted. One under way has only its quiz released. */
export async function gradeSection(
  { teachers }: Campus,
  section: Section,
  isFinished: boolean,
): Promise<void> {
  const grades = teachers.find(({ id }) => id === section.teacherId)?.api
    .grades;
  const params = { id: section.id };
  const roster = (await grades?.getGradeBook({ params }))?.roster;
  if (!grades || !roster?.length) {
    return;
  }

  const { items } = await grades.setAssessments({
    params,
    body: { items: ASSESSMENTS },
  });
  const held = isFinished ? items : items.slice(0, 1);
  const scores = held.flatMap(assessment =>
    roster.map(({ enrollmentId, fullName }) => ({
      enrollmentId,
      assessmentId: assessment.id,
      score: scoreOf(fullName, section.courseCode, assessment.name, isFinished),
    })),
  );
  await grades.saveScores({ body: { sectionId: section.id, scores } });
  await (isFinished
    ? grades.submitGrades({ body: { sectionId: section.id } })
    : Promise.all(
        held.map(({ id }) =>
          grades.releaseAssessment({
            params: { id },
            body: { released: true },
          }),
        ),
      ));
}
