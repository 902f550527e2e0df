import {
  addDays,
  type Course,
  type Program,
  type ProgramLevel,
  type Room,
  type StudyPlan,
  type Term,
} from '@aulario/contract';
import { cycle } from '../seededRandom';
import { DATA_SCIENCE, SYSTEMS, type Curriculum } from './curricula';
import type { Actor, Demo } from './demo';
import { addPeople } from './names';

export interface DemoProgram extends Program {
  director: Actor;
  plan: StudyPlan;
}

export interface Campus {
  systems: DemoProgram;
  masters: DemoProgram;
  /** Oldest first. */
  pastTerms: Term[];
  liveTerm: Term;
  nextTerm: Term;
  rooms: Room[];
  teachers: Actor[];
}

const ROOMS =
  '19-110,19-204,19-205,20-101,20-102,21-310,21-312,6-201,12-305,Lab 6-12,Lab 18-210,Auditorio'.split(
    ',',
  );
const HALF_A_YEAR = 182;

/** The live term began three weeks ago. */
function addTerm({ today, logins }: Demo, termsAgo: number): Promise<Term> {
  const middle = new Date(addDays(today, 40));
  const half =
    middle.getUTCFullYear() * 2 +
    Math.floor(middle.getUTCMonth() / 6) -
    termsAgo;
  const start = addDays(today, -21 - termsAgo * HALF_A_YEAR);
  return logins.registrar.api.registry.createTerm({
    body: {
      name: `${Math.floor(half / 2)}-${(half % 2) + 1}`,
      start,
      end: addDays(start, 122),
      admissionsOpen: false,
      enrollOpen: termsAgo >= 0,
      gradesOpen: termsAgo >= 0,
    },
  });
}

async function publishPlan(
  { api: { plans } }: Actor,
  programId: string,
  { semesters, electives }: Curriculum,
): Promise<StudyPlan> {
  const params = { id: (await plans.createPlan({ body: { programId } })).id };
  const group =
    electives && (await plans.createElectiveGroup({ params, body: electives }));
  const courses: Course[] = [];

  for (const [index, lines] of semesters.entries()) {
    for (const [code, name, credits, needs = {}] of lines) {
      const requisites = (['pre', 'co'] as const).flatMap(kind =>
        courses
          .filter(course => needs[kind]?.includes(course.code))
          .map(({ id }) => ({ kind, requiredCourseId: id })),
      );
      const electiveGroupId = needs.elective ? group?.id : null;
      const body = {
        code,
        name,
        credits,
        semester: index + 1,
        minCredits: needs.minCredits,
        electiveGroupId,
        requisites,
      };
      courses.push(await plans.createCourse({ params, body }));
    }
  }
  return plans.publishPlan({ params });
}

async function addProgram(
  demo: Demo,
  fields: { code: string; name: string; level: ProgramLevel },
  director: Actor,
  curriculum: Curriculum,
): Promise<DemoProgram> {
  const program = await demo.logins.registrar.api.registry.createProgram({
    body: { ...fields, directorId: director.id },
  });
  return {
    ...program,
    director,
    plan: await publishPlan(director, program.id, curriculum),
  };
}

export async function addCampus(demo: Demo): Promise<Campus> {
  const { registrar, director, teacher } = demo.logins;
  const colleagues = await addPeople(demo, 'docente', 11, ['teacher']);
  const mastersDirector = cycle(
    await addPeople(demo, 'posgrados', 1, ['teacher', 'director']),
    0,
  );

  const campus = {
    teachers: [teacher, director, ...colleagues],
    systems: await addProgram(
      demo,
      { code: 'SIS', name: 'Ingeniería de Sistemas', level: 'undergrad' },
      director,
      SYSTEMS,
    ),
    masters: await addProgram(
      demo,
      { code: 'MCD', name: 'Maestría en Ciencia de Datos', level: 'grad' },
      mastersDirector,
      DATA_SCIENCE,
    ),
    pastTerms: await Promise.all(
      [3, 2, 1].map(termsAgo => addTerm(demo, termsAgo)),
    ),
    liveTerm: await addTerm(demo, 0),
    nextTerm: await addTerm(demo, -1),
    rooms: await Promise.all(
      ROOMS.map((name, index) =>
        registrar.api.registry.createRoom({
          body: { name, capacity: cycle([32, 40, 60], index) },
        }),
      ),
    ),
  };

  demo.show(['Program'], { id: campus.systems.id });
  demo.show(
    ['Term', 'EditTerm', 'RecordHistory'],
    { id: campus.liveTerm.id },
    'registrar',
  );
  demo.show(['Room'], { id: cycle(campus.rooms, 0).id });
  demo.show(['Person', 'EditPerson', 'PersonRoles'], {
    id: demo.logins.student.id,
  });
  return campus;
}
