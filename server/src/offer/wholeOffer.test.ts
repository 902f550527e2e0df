import { daysFromToday, sharedWorld } from '../../../test/server';
import { inboxOf } from '../../../test/server/feeds';
import { at, givenOffer } from '../../../test/server/offer';

const world = sharedWorld();

const revokeRoles = ({ id }) =>
  world.owner
    .updateTable('users')
    .set({ roles: [] })
    .where('id', '=', id)
    .execute();

it("copies last term's offer as drafts, and a second copy changes nothing", async () => {
  const {
    offer,
    params,
    term,
    room,
    teacher,
    draft,
    published,
    change,
    cancel,
    list,
  } = await givenOffer(world);
  const leaver = await world.given.person(['teacher']);
  await published('A', {
    teacherId: leaver.id,
    coTeacherIds: [teacher.id],
    roomId: room.id,
    slots: [at(1, 8, 10, { startDate: daysFromToday(0), endDate: term.end })],
  });
  await draft('B');
  await cancel(await published('C'));
  await revokeRoles(leaver);
  const termId = (
    await world.given.term({
      start: daysFromToday(170),
      end: daysFromToday(280),
    })
  ).id;
  const { previousTerm } = await offer.getOfferSummary({
    params,
    query: { termId },
  });
  const copy = () =>
    offer.copyOffer({ params, body: { termId, fromTermId: previousTerm.id } });

  expect(await copy()).toEqual({ done: 1, skipped: 0 });
  const copies = await list({ termId });
  expect(copies).toMatchObject([
    {
      courseCode: 'A',
      status: 'draft',
      teacherId: null,
      coTeachers: [{ id: teacher.id }],
      obstacles: [],
      slots: [
        { roomName: room.name, startDate: daysFromToday(200), endDate: null },
      ],
    },
  ]);

  const renamed = await change(copies[0], { groupLabel: 'Night' });
  expect(await copy()).toEqual({ done: 0, skipped: 1 });
  expect(await list({ termId })).toEqual([renamed]);
});

it('publishes a whole offer with one message for each teacher, and logs every section', async () => {
  const { offer, params, term, teacher, director, draft } =
    await givenOffer(world);
  await draft('A', { teacherId: teacher.id });
  const { id } = await draft('B', { coTeacherIds: [teacher.id] });
  await offer.publishOffer({ params, body: { termId: term.id } });

  const inbox = await teacher.api.inbox.listNotifications({ query: {} });
  expect(inbox.items).toMatchObject([
    { title: 'You will teach A, group 1, and 1 more' },
  ]);
  const history = await director.api.history.listHistory({
    query: { subjectId: id },
  });
  expect(history.items[0].changes).toEqual([
    { field: 'status', old: 'draft', new: 'published' },
  ]);
});

it('counts, filters, searches and pages the sections of one program', async () => {
  const { offer, params, term, draft, published, cancel, list } =
    await givenOffer(world);
  const leaver = await world.given.person(['teacher'], {
    fullName: 'Íñigo Báez',
  });
  await draft('A', { groupLabel: '10', teacherId: leaver.id });
  await draft('A', { groupLabel: '9' });
  await published('B');
  await cancel(await published('C'));
  await (await givenOffer(world)).draft('A', { termId: term.id });
  await revokeRoles(leaver);
  const groups = async query =>
    (await list(query)).map(each => each.courseCode + each.groupLabel);
  const query = { termId: term.id };

  expect(await offer.getOfferSummary({ params, query })).toEqual({
    counts: {
      draft: 2,
      clashing: 1,
      teacherless: 3,
      published: 1,
      closed: 0,
      cancelled: 1,
    },
    previousTerm: null,
  });
  expect(await groups({ show: 'draft' })).toEqual(['A9', 'A10']);
  expect(await groups({ show: 'clashing' })).toEqual(['A10']);
  expect(await groups({ search: 'inigo' })).toEqual(['A10']);
  const { nextCursor } = await offer.listProgramSections({
    params,
    query: { ...query, limit: 1 },
  });
  expect(await groups({ cursor: nextCursor })).toEqual(['A10', 'B1', 'C1']);
});

it('offers each course code once, from the newest published plan that has it', async () => {
  const { offer, params, program, plan } = await givenOffer(world);
  const newer = await world.given.plan(program, { A: {} }, { version: 2 });
  await world.given.plan(
    program,
    { A: {}, D: {} },
    { version: 3, status: 'draft' },
  );
  const { items } = await offer.listOfferableCourses({ params, query: {} });
  expect(items.map(({ id }) => id)).toEqual([
    newer.courses.A.id,
    plan.courses.B.id,
    plan.courses.C.id,
  ]);
});

it.each([{ roles: ['student'] }, { disabled: true }])(
  'tells the director which sections lose their teacher after %j',
  async change => {
    const { director, teacher, program, plan, term, published, cancel, list } =
      await givenOffer(world);
    const stayer = await world.given.person(['teacher']);
    const past = await world.given.term({
      start: daysFromToday(-200),
      end: daysFromToday(-100),
      gradesOpen: false,
    });
    await world.given.section(plan.courses.A, past, { teacherId: teacher.id });
    await published('A', { teacherId: teacher.id });
    await published('A', { teacherId: stayer.id });
    await published('B', { teacherId: stayer.id, coTeacherIds: [teacher.id] });
    await cancel(await published('C', { teacherId: teacher.id }));
    expect(await list({ show: 'teacherless' })).toEqual([]);

    const { people } = (await world.given.person(['registrar'])).api;
    const request = { params: { id: teacher.id }, body: change };
    await (change.roles ? people.setRoles : people.updatePerson)(request);

    expect(await inboxOf(director)).toMatchObject([
      {
        title: `${teacher.fullName} is no longer an active teacher`,
        body: `Assign someone else in ${term.name} to A, group 1, and 1 more.`,
        link: `/offer?programId=${program.id}&termId=${term.id}&show=teacherless`,
      },
    ]);
    const obstacles = [{ code: 'not_a_teacher', name: teacher.fullName }];
    expect(await list({ show: 'teacherless' })).toMatchObject([
      { courseCode: 'A', obstacles },
      { courseCode: 'B', obstacles },
    ]);
  },
);
