import type { StudentRecord, Term } from '@aulario/contract';
import type { RefusedCall } from '../apiClient';
import type { Campus, DemoProgram } from './campus';
import type { Actor, Demo } from './demo';
import { addPeople } from './names';

export interface DemoStudent extends Actor {
  record: StudentRecord;
  /** How many terms came before their first. */
  entry: number;
}

const COHORT = { systems: 24, masters: 5 };

/** The students who enter in a term. The test student and graduate are among the first. */
export async function addCohort(
  demo: Demo,
  campus: Campus,
  term: Term,
  entry: number,
): Promise<DemoStudent[]> {
  const { registrar, student, graduate } = demo.logins;

  async function matriculate(
    program: DemoProgram,
    count: number,
    login: Actor,
  ): Promise<DemoStudent[]> {
    const people = await addPeople(
      demo,
      `${program.code.toLowerCase()}${entry + 1}`,
      count,
      ['student'],
    );
    return Promise.all(
      (entry === 0 ? [login, ...people] : people).map(async person => ({
        ...person,
        entry,
        record: await registrar.api.registry.createStudentRecord({
          body: { userId: person.id, planId: program.plan.id, termId: term.id },
        }),
      })),
    );
  }

  return [
    ...(await matriculate(campus.systems, COHORT.systems, student)),
    ...(await matriculate(campus.masters, COHORT.masters, graduate)),
  ];
}

/** Takes what is open to the student up to their semester, favouring one of the two groups. */
export async function enrollStudent(
  { api }: DemoStudent,
  term: Term,
  wish: { semester: number; group: string; courses: number },
): Promise<void> {
  const { items } = await api.enrollment.listSections({
    query: { termId: term.id },
  });
  // A corequisite comes earlier in the list than the course that needs it.
  const candidates = items
    .filter(
      ({ semester, reasons }) =>
        semester <= wish.semester &&
        reasons.every(({ code }) => code === 'missing_coreq'),
    )
    .sort(
      (a, b) =>
        Number(b.groupLabel === wish.group) -
        Number(a.groupLabel === wish.group),
    );

  const taken = new Set<string>();
  for (const { id: sectionId, courseCode } of candidates) {
    if (taken.size < wish.courses && !taken.has(courseCode)) {
      await api.enrollment.enroll({ body: { sectionId } }).then(
        () => taken.add(courseCode),
        (error: RefusedCall) =>
          error.problem?.status === 409 || Promise.reject(error),
      );
    }
  }
}
