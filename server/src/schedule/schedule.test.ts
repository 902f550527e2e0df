import { daysFromToday, sharedWorld } from '../../../test/server';

const world = sharedWorld();
let plan, term, nextTerm, A, B, C;
beforeAll(async () => {
  plan = await world.given.plan(await world.given.program(), {
    A: {},
    B: {},
    C: {},
  });
  ({ A, B, C } = plan.courses);
  term = await world.given.term();
  nextTerm = await world.given.term({
    start: daysFromToday(120),
    end: daysFromToday(240),
  });
});

const scheduleOf = async (person, query = {}) =>
  (await person.api.schedule.getMySchedule({ query })).items;
const codesOf = async (person, query?) =>
  (await scheduleOf(person, query)).map(section => section.courseCode);
const change = (table, { id }, values) =>
  world.owner.updateTable(table).set(values).where('id', '=', id).execute();
const seat = async (student, ...section) =>
  world.given.enrollment(student, await world.given.section(...section));

it("lists a student's sections of the current term, or of the one named", async () => {
  const student = await world.given.student(plan, term);
  const room = await world.given.room();
  const slot = { weekday: 2, startMin: 600, endMin: 720 };
  await seat(student, B, term);
  await seat(student, A, term, { roomId: room.id, slots: [slot] });
  await seat(student, C, nextTerm);

  expect(await scheduleOf(student)).toMatchObject([
    { courseCode: 'A', slots: [{ ...slot, roomName: room.name }] },
    { courseCode: 'B', slots: [] },
  ]);
  expect(await codesOf(student, { termId: nextTerm.id })).toEqual(['C']);
});

it("joins all of a person's records with what they teach", async () => {
  const person = await world.given.student(plan, term, {
    roles: ['student', 'teacher'],
  });
  const other = await world.given.plan(await world.given.program(), { Z: {} });
  const record = await world.given.record(person, other, term);
  await seat(person, A, term);
  await seat({ ...person, record }, other.courses.Z, term);
  await world.given.section(B, term, { teacherId: person.id });
  const shared = await world.given.section(C, term);
  await world.owner
    .insertInto('sectionCoTeachers')
    .values({ sectionId: shared.id, teacherId: person.id })
    .execute();
  expect(await codesOf(person)).toEqual(['A', 'B', 'C', 'Z']);

  await change('users', person, { roles: ['student'] });
  expect(await codesOf(person)).toEqual(['A', 'Z']);
});

it('leaves out what is dropped, cancelled or a draft, but not what is closed', async () => {
  const teacher = await world.given.person(['teacher']);
  const teach = (course, status?) =>
    world.given.section(course, term, { teacherId: teacher.id, status });
  await teach(A, 'draft');
  await change('sections', await teach(B), {
    status: 'closed',
    cancelledAt: new Date(),
  });
  await change('sections', await teach(C), { status: 'closed' });
  expect(await codesOf(teacher)).toEqual(['C']);

  const student = await world.given.student(plan, term);
  await change('enrollments', await seat(student, A, term), {
    status: 'dropped',
  });
  expect(await codesOf(student)).toEqual([]);
});

it("cannot show anyone's sections to the anonymous", async () => {
  const [{ reply }] = await world.anonymous.sql(
    'select app.my_schedule($1)::json as reply',
    [term.id],
  );
  expect(reply.items).toEqual([]);
});
