import type { Course, Section, Term } from '@aulario/contract';
import { cycle } from '../seededRandom';
import type { Campus, DemoProgram } from './campus';

type Band = [weekdays: number[], startHour: number, endHour: number];

// No two bands overlap, so only courses in the same band need different rooms and teachers.
const MORNINGS: Band[] = [
  [[1, 3], 8, 10],
  [[2, 4], 8, 10],
  [[1, 3], 10, 12],
  [[2, 4], 10, 12],
  [[5], 8, 11],
];
const AFTERNOONS: Band[] = MORNINGS.map(([weekdays, start, end]) => [
  weekdays,
  start + 6,
  end + 6,
]);
const WEEKENDS: Band[] = [
  [[5], 18, 21],
  [[6], 8, 12],
];

function placeOf(course: Course, { plan }: DemoProgram): number {
  return plan.courses
    .filter(({ semester }) => semester === course.semester)
    .indexOf(course);
}

async function addGroups(
  campus: Campus,
  program: DemoProgram,
  term: Term,
  courses: Course[],
  groups: Band[][],
): Promise<Section[]> {
  const sections: Section[] = [];
  for (const course of courses) {
    for (const [group, bands] of groups.entries()) {
      const place = placeOf(course, program);
      const [weekdays, start, end] = cycle(bands, place);
      const turn = course.semester + place * 3 + group * 5;
      const body = {
        courseId: course.id,
        termId: term.id,
        capacity: group === 0 ? 20 : 12,
        teacherId: cycle(campus.teachers, turn).id,
        roomId: cycle(campus.rooms, turn).id,
        slots: weekdays.map(weekday => ({
          weekday,
          startMin: start * 60,
          endMin: end * 60,
        })),
      };
      sections.push(await program.director.api.offer.createSection({ body }));
    }
  }
  await program.director.api.offer.publishOffer({
    params: { id: program.id },
    body: { termId: term.id },
  });
  return sections;
}

/** Publishes both programs' courses up to a semester. */
export async function publishOffer(
  campus: Campus,
  term: Term,
  lastSemester: number,
): Promise<Section[]> {
  const due = ({ plan }: DemoProgram): Course[] =>
    plan.courses.filter(({ semester }) => semester <= lastSemester);
  const { systems, masters } = campus;
  return [
    ...(await addGroups(campus, systems, term, due(systems), [
      MORNINGS,
      AFTERNOONS,
    ])),
    ...(await addGroups(campus, masters, term, due(masters), [WEEKENDS])),
  ];
}

/** Next term repeats the live one and adds these courses, of which the first has a single group. */
export async function publishNextOffer(
  campus: Campus,
  courses: Course[],
): Promise<void> {
  const { systems, liveTerm, nextTerm } = campus;
  await systems.director.api.offer.copyOffer({
    params: { id: systems.id },
    body: { termId: nextTerm.id, fromTermId: liveTerm.id },
  });
  await addGroups(campus, systems, nextTerm, courses.slice(0, 1), [MORNINGS]);
  await addGroups(campus, systems, nextTerm, courses.slice(1), [
    MORNINGS,
    AFTERNOONS,
  ]);
}

/** Leaves the director work to do: electives in draft, one in a room that is taken. */
export async function draftElectives(
  { systems, liveTerm }: Campus,
  taken: Section,
): Promise<Section[]> {
  const electives = systems.plan.courses.filter(
    course => course.electiveGroupId,
  );
  return Promise.all(
    electives.map(({ id: courseId }, index) =>
      systems.director.api.offer.createSection({
        body: {
          courseId,
          termId: liveTerm.id,
          capacity: 25,
          roomId: taken.roomId,
          slots:
            index === 0
              ? taken.slots
              : [{ weekday: index, startMin: 18 * 60, endMin: 21 * 60 }],
        },
      }),
    ),
  );
}
