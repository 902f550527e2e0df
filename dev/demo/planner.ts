import {
  courseChoices,
  coursesUnderWay,
  DEFAULT_PREFERENCES,
  findTimetables,
  suggestCourses,
} from '@aulario/contract';
import { cycle } from '../seededRandom';
import type { University } from './academicYears';
import type { Demo } from './demo';
import { publishNextOffer } from './offer';

/** Next term's offer, and the plans of the first cohort, who outnumber the seats of one course. */
export async function addTimetablePlans(
  demo: Demo,
  university: University,
): Promise<void> {
  const { systems, pastTerms, nextTerm, students } = university;
  const due = systems.plan.courses.filter(
    ({ semester }) => semester === pastTerms.length + 2,
  );
  await publishNextOffer(university, due);

  const params = { id: nextTerm.id };
  const cohort = students.filter(
    ({ entry, record }) => entry === 0 && record.programId === systems.id,
  );
  await Promise.all(
    cohort.slice(1).map(({ api }, index) =>
      api.planner.saveTimetablePlan({
        params,
        body: {
          courseCodes: due
            .slice(0, cycle([4, 3, 4, 2], index))
            .map(({ code }) => code),
        },
      }),
    ),
  );

  const { api, record } = cycle(cohort, 0);
  const { items: offer } = await api.enrollment.listSections({
    query: { termId: nextTerm.id },
  });
  const progress = await api.progress.getProgress({
    params: { id: record.id },
  });
  const underWay = coursesUnderWay(progress, nextTerm);
  const courseCodes = suggestCourses(offer, progress, null, underWay);
  const { timetables } = findTimetables(
    courseChoices(offer, courseCodes, underWay).filter(({ code }) =>
      courseCodes.includes(code),
    ),
    DEFAULT_PREFERENCES,
  );
  await api.planner.saveTimetablePlan({
    params,
    body: { courseCodes, sectionIds: timetables[0]?.map(({ id }) => id) },
  });
  demo.show(['Planner', 'Timetables', 'Demand'], { termId: nextTerm.id });
}
