import { role } from '@aulario/contract';
import { daysFromToday, sharedWorld } from '../../../test/server';
import { readFeed } from '../../../test/server/calendar';

const world = sharedWorld();
const MONDAY_AT_8 = { weekday: 1, startMin: 480, endMin: 600 };
const read = url => readFeed(world, url);

async function addressOf({ api }) {
  await api.calendar.renewAddress();
  return (await api.calendar.getAddress()).url;
}

/** The term runs from Wednesday 21 March to Monday 9 April 2125. */
async function givenSeat({
  slots = [MONDAY_AT_8],
  timeZone = 'America/Bogota',
} = {}) {
  const { given } = world;
  await world.owner.updateTable('institution').set({ timeZone }).execute();
  const program = await given.program();
  const plan = await given.plan(program, {
    A: { name: 'Ética; razón, y \\ más' },
  });
  const term = await given.term({ start: '2125-03-21', end: '2125-04-09' });
  const teacher = await given.person(['teacher'], { fullName: 'Iván Niño' });
  const room = await given.room();
  const section = await given.section(plan.courses.A, term, {
    slots,
    groupLabel: '2',
    teacherId: teacher.id,
    roomId: room.id,
  });
  const student = await given.student(plan, term, { language: 'es' });
  const seat = await given.enrollment(student, section);
  return {
    program,
    plan,
    term,
    teacher,
    room,
    section,
    student,
    seat,
    url: await addressOf(student),
  };
}

it("lists each meeting within the term, or within a slot's own dates", async () => {
  const lab = await world.given.room();
  const lateLab = {
    weekday: 7,
    startMin: 1350,
    endMin: 1440,
    roomId: lab.id,
    startDate: '2125-03-26',
    endDate: '2125-04-07',
  };
  const never = { ...MONDAY_AT_8, weekday: 2, endDate: '2125-03-23' };
  const { url, room } = await givenSeat({
    slots: [MONDAY_AT_8, never, lateLab],
  });

  expect(await read(url)).toMatchObject([
    {
      summary: 'Ética; razón, y \\ más',
      description: 'A · Grupo 2\nIván Niño',
      location: room.name,
      minutes: 120,
      starts: ['2125-03-26T13:00', '2125-04-02T13:00', '2125-04-09T13:00'],
    },
    { location: lab.name, minutes: 90, starts: ['2125-04-02T03:30'] },
  ]);
});

it.each([
  ['Europe/Madrid', ['07:00', '06:00', '06:00']],
  ['Australia/Adelaide', ['21:30', '21:30', '22:30']],
  ['UTC', ['08:00', '08:00', '08:00']],
])(
  'keeps a class at 08:00 in %s, whatever its clocks do',
  async (timeZone, inUtc) => {
    const { url } = await givenSeat({
      timeZone,
      slots: [{ ...MONDAY_AT_8, weekday: 6 }],
    });
    const [{ starts }] = await read(url);

    expect(starts.map(start => start.slice(11))).toEqual(inUtc);
  },
);

it('follows a change of time, a drop and a cancellation', async () => {
  const { url, program, section, student, seat, teacher } = await givenSeat();
  const { offer } = program.director.api;
  const teacherUrl = await addressOf(teacher);
  const [{ uid }] = await read(url);

  await offer.updateSection({
    params: section,
    body: { slots: [{ ...MONDAY_AT_8, endMin: 540 }] },
  });
  expect(await read(url)).toMatchObject([{ uid, minutes: 60 }]);

  await student.api.enrollment.drop({ params: seat, body: {} });
  expect(await read(url)).toEqual([]);
  expect(await read(teacherUrl)).toHaveLength(1);

  await offer.cancelSection({ params: section, body: { reason: 'Empty' } });
  expect(await read(teacherUrl)).toEqual([]);
});

it('has co-taught classes, but no drafts or old terms', async () => {
  const { plan, term, section, program } = await givenSeat();
  const colleague = await world.given.person(['teacher']);
  const fields = {
    teacherId: colleague.id,
    slots: [{ ...MONDAY_AT_8, weekday: 3 }],
  };
  const oldTerm = await world.given.term({
    start: daysFromToday(-400),
    end: daysFromToday(-300),
  });
  await world.given.section(plan.courses.A, oldTerm, fields);
  await world.given.section(plan.courses.A, term, {
    ...fields,
    status: 'draft',
  });
  await program.director.api.offer.updateSection({
    params: section,
    body: { coTeacherIds: [colleague.id] },
  });

  expect(await read(await addressOf(colleague))).toMatchObject([
    { uid: `${section.id}-0` },
  ]);
});

it('stops at an address that is replaced or revoked', async () => {
  const { url, student } = await givenSeat();
  const newer = await addressOf(student);
  expect(await read(url)).toBe(404);
  expect(await read(newer)).toHaveLength(1);

  await student.api.calendar.revokeAddress();
  expect(await read(newer)).toBe(404);
  expect(await student.api.calendar.getAddress()).toEqual({ url: null });
});

it('stops with a revoked role or a disabled account', async () => {
  const { teacher } = await givenSeat();
  const url = await addressOf(teacher);
  const change = fields =>
    world.owner
      .updateTable('users')
      .set(fields)
      .where('id', '=', teacher.id)
      .execute();

  await change({ roles: ['applicant'] });
  expect(await read(url)).toEqual([]);
  await change({ disabled: true });
  expect(await read(url)).toBe(404);
});

it("stores no token, and lets nobody read or plant another's", async () => {
  const { url, student, teacher } = await givenSeat();
  const other = await world.given.person(role.options);
  const token = url.split('/').at(-2);
  const [{ stored }] = await student.sql(
    'select f::text as stored from calendar_feeds f',
  );

  expect(stored).not.toContain(token);
  expect(stored).not.toContain(Buffer.from(token, 'base64url').toString('hex'));
  expect(await other.sql('select from calendar_feeds')).toEqual([]);
  await expect(
    other.sql(`insert into calendar_feeds values ($1, $1, 'x')`, [teacher.id]),
  ).rejects.toThrow('row-level security');
});
