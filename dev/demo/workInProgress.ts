import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';
import { draftElectives } from './offer';

/** The drafts that wait for the director, and the records that the term's screens show. */
export async function addWorkInProgress(
  demo: Demo,
  university: University,
): Promise<void> {
  const { director, teacher } = demo.logins;
  const { systems, liveTerm, liveSections, students } = university;

  const plan = await director.api.plans.createVersion({
    params: { id: systems.plan.id },
  });
  demo.show(['Plan'], { id: plan.id }, 'director');
  demo.show(['NewCourse', 'NewElectiveGroup'], { planId: plan.id });
  demo.show(['Course'], {
    planId: plan.id,
    id: cycle(
      plan.courses.filter(course => course.requisites.length > 1),
      0,
    ).id,
  });
  demo.show(['ElectiveGroup'], {
    planId: plan.id,
    id: cycle(plan.electiveGroups, 0).id,
  });

  const drafts = await draftElectives(university, cycle(liveSections, 0));
  demo.show(['NewSection'], { programId: systems.id, termId: liveTerm.id });
  demo.show(
    ['Section', 'EditSection'],
    { id: cycle(drafts, 0).id },
    'director',
  );

  const live = await teacher.api.grades.listMyGradeBooks({ query: {} });
  const past = await teacher.api.grades.listMyGradeBooks({
    query: { termId: university.pastTerms.at(-1)?.id },
  });
  demo.show(
    ['GradeBook', 'Assessments'],
    {
      id: cycle(
        live.items.filter(book => book.enrolled > 9),
        0,
      ).id,
    },
    'teacher',
  );
  demo.show(['ReopenGrades'], {
    id: cycle(
      past.items.filter(book => book.state === 'submitted'),
      0,
    ).id,
  });

  demo.show(
    [
      'StudentRecord',
      'EditStudentRecord',
      'StudentTranscript',
      'RecordEnrollments',
    ],
    { id: cycle(students, 0).record.id },
    'registrar',
  );
}
