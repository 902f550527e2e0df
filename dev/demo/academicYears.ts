import type { Section } from '@aulario/contract';
import { cycle } from '../seededRandom';
import type { Campus } from './campus';
import type { Demo } from './demo';
import { gradeSection } from './grading';
import { publishOffer } from './offer';
import { addCohort, enrollStudent, type DemoStudent } from './students';

/** What the other areas of the demo build on. */
export interface University extends Campus {
  students: DemoStudent[];
  liveSections: Section[];
}

/** Runs each past term to its end, and the live one to its third week. */
export async function runTerms(
  demo: Demo,
  campus: Campus,
): Promise<University> {
  const { registrar, student: testStudent } = demo.logins;
  const students: DemoStudent[] = [];
  let sections: Section[] = [];

  for (const [index, term] of [
    ...campus.pastTerms,
    campus.liveTerm,
  ].entries()) {
    const isPast = term !== campus.liveTerm;
    sections = await publishOffer(campus, term, index + 1);
    students.push(...(await addCohort(demo, campus, term, index)));

    for (const [turn, student] of students.entries()) {
      // The test student still has courses to choose.
      const courses = student.id === testStudent.id && !isPast ? 3 : 5;
      await enrollStudent(student, term, {
        semester: index - student.entry + 1,
        group: cycle(['1', '2'], turn),
        courses,
      });
    }
    await Promise.all(
      sections.map(section => gradeSection(campus, section, isPast)),
    );

    if (isPast) {
      await registrar.api.registry.updateTerm({
        params: { id: term.id },
        body: { enrollOpen: false, gradesOpen: false },
      });
      // They would all be dated today.
      await demo.owner.deleteFrom('notifications').execute();
    }
  }

  return { ...campus, students, liveSections: sections };
}
