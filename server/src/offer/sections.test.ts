import {
  daysFromToday,
  outcomeOf,
  refusalOf,
  sharedWorld,
} from '../../../test/server';
import { inboxOf, noticeTitles } from '../../../test/server/feeds';
import { at, givenOffer } from '../../../test/server/offer';

const world = sharedWorld();

describe('a draft', () => {
  it('takes the lowest free group, even when several are made at once', async () => {
    const { draft } = await givenOffer(world);
    await draft('A', { groupLabel: '02' });
    const made = await Promise.all([draft('A'), draft('A'), draft('A')]);
    expect(made.map(each => each.groupLabel).sort()).toEqual(['1', '3', '4']);
    expect(await outcomeOf(draft('A', { groupLabel: '3' }))).toBe(
      'group_label_taken',
    );
  });

  it('needs a published plan, a teacher with the role and sound slots', async () => {
    const { draft, list, program, director } = await givenOffer(world);
    const unpublished = await world.given.plan(
      program,
      { A: {} },
      { status: 'draft', version: 2 },
    );
    const cases = {
      plan_not_published: { courseId: unpublished.courses.A.id },
      not_a_teacher: { coTeacherIds: [director.id] },
      broken_reference: { roomId: director.id },
      slot_ends_before_start: { slots: [at(1, 10, 10)] },
      invalid_time: { slots: [at(1, 23, 25)] },
      slots_overlap: { slots: [at(1, 8, 10), at(1, 9, 11)] },
      slot_outside_term: {
        slots: [at(1, 8, 10, { startDate: daysFromToday(91) })],
      },
    };
    for (const [code, fields] of Object.entries(cases)) {
      expect(await outcomeOf(draft('A', fields))).toBe(code);
    }
    expect(await list()).toEqual([]);
  });

  it('may fill two rooms at once, but not one room twice', async () => {
    const { draft, change, room } = await givenOffer(world);
    const lab = await world.given.room();
    const section = await draft('A', {
      roomId: room.id,
      slots: [at(1, 8, 10), at(1, 8, 10, { roomId: lab.id })],
    });
    expect(await outcomeOf(change(section, { roomId: lab.id }))).toBe(
      'slots_overlap',
    );
  });

  it('can be deleted but not closed, and the reverse once published', async () => {
    const { offer, draft, published, list } = await givenOffer(world);
    const first = {
      params: { id: (await draft('A', { slots: [at(1, 8, 10)] })).id },
    };
    const second = { params: { id: (await published('B')).id } };
    expect(await outcomeOf(offer.closeSection(first))).toBe('section_is_draft');
    expect(await outcomeOf(offer.deleteSection(second))).toBe(
      'section_not_draft',
    );
    await offer.deleteSection(first);
    await offer.closeSection(second);
    expect(await list()).toMatchObject([{ courseCode: 'B', status: 'closed' }]);
  });
});

describe('a published section', () => {
  it('stays clear of clashes through edits, and may change room and time in one step', async () => {
    const { published, change, room } = await givenOffer(world);
    const other = await world.given.room();
    await published('A', { roomId: room.id, slots: [at(1, 8, 10)] });
    await published('A', { roomId: other.id, slots: [at(1, 10, 12)] });
    const section = await published('B', {
      roomId: other.id,
      slots: [at(1, 8, 10)],
    });
    const tried = body => outcomeOf(change(section, body));

    expect(await tried({ roomId: room.id })).toBe('room_clash');
    expect(await tried({ slots: [at(1, 10, 12)] })).toBe('room_clash');
    expect(await tried({ capacity: 41 })).toBe('room_too_small');
    expect(await change(section, {})).toEqual(section);
    expect(await tried({ roomId: room.id, slots: [at(1, 10, 12)] })).toBe('ok');
  });

  it("holds its room's seats and its term's dates, until the term is over", async () => {
    const { published, room, term } = await givenOffer(world);
    const { registry } = (await world.given.person(['registrar'])).api;
    const past = await world.given.term({
      start: daysFromToday(-200),
      end: daysFromToday(-100),
      enrollOpen: false,
    });
    await published('A', { termId: past.id, roomId: room.id, capacity: 40 });
    await published('A', {
      slots: [at(1, 8, 10, { roomId: room.id, endDate: daysFromToday(60) })],
    });
    const shrink = capacity =>
      outcomeOf(
        registry.updateRoom({ params: { id: room.id }, body: { capacity } }),
      );
    const shorten = days =>
      outcomeOf(
        registry.updateTerm({
          params: { id: term.id },
          body: { end: daysFromToday(days) },
        }),
      );

    expect([await shrink(29), await shrink(30)]).toEqual([
      'room_seats_needed',
      'ok',
    ]);
    expect([await shorten(59), await shorten(60)]).toEqual([
      'term_dates_needed',
      'ok',
    ]);
  });

  it("keeps its students' seats and timetables whole, and tells them of a move", async () => {
    const { published, change, studentIn, term, room } =
      await givenOffer(world);
    const section = await published('A', { slots: [at(1, 8, 10)] });
    const student = await studentIn(
      section,
      await published('B', { slots: [at(2, 8, 10)] }),
    );

    expect(await outcomeOf(change(section, { capacity: 0 }))).toBe(
      'capacity_below_enrolled',
    );
    expect(
      (await refusalOf(change(section, { slots: [at(2, 9, 11)] }))).detail,
    ).toBe('The new time clashes with B, group 1 for 1 of those enrolled');
    await change(section, { capacity: 1, slots: [at(1, 8, 10)] });
    expect(await inboxOf(student)).toEqual([]);

    await change(section, { roomId: room.id, slots: [at(2, 10, 12)] });
    expect(await inboxOf(student)).toMatchObject([
      {
        body: `Time: Tue 10:00–12:00. Room: ${room.name}.`,
        link: `/schedule?termId=${term.id}`,
      },
    ]);
  });

  it('tells teachers as they come and go, takes none of its own students, and logs it all', async () => {
    const { draft, publish, change, plan, term, teacher, director } =
      await givenOffer(world);
    const assistant = await world.given.student(plan, term, {
      roles: ['student', 'teacher'],
    });
    const colleague = await world.given.person(['teacher']);
    const section = await draft('A', {
      teacherId: teacher.id,
      coTeacherIds: [colleague.id],
    });
    expect(await noticeTitles(teacher)).toEqual([]);

    await world.given.enrollment(assistant, await publish(section));
    for (const body of [
      { teacherId: assistant.id },
      { coTeacherIds: [assistant.id] },
    ]) {
      expect(await outcomeOf(change(section, body))).toBe('teacher_enrolled');
    }
    expect(await change(section, { teacherId: colleague.id })).toMatchObject({
      coTeachers: [],
    });
    expect(await noticeTitles(colleague)).toEqual([
      'You will teach A, group 1',
    ]);
    expect(await noticeTitles(teacher)).toEqual([
      'You no longer teach A, group 1',
      'You will teach A, group 1',
    ]);

    const { items } = await director.api.history.listHistory({
      query: { subjectId: section.id, limit: 2 },
    });
    expect(items.map(({ changes }) => changes)).toEqual([
      [
        { field: 'teacher', old: teacher.fullName, new: colleague.fullName },
        { field: 'coTeachers', old: [colleague.fullName], new: null },
      ],
      [{ field: 'status', old: 'draft', new: 'published' }],
    ]);
  });

  it('keeps its room while closed, and can reopen', async () => {
    const { offer, published, publish, room } = await givenOffer(world);
    const fields = { roomId: room.id, slots: [at(1, 8, 10)] };
    const section = await published('A', fields);
    await offer.closeSection({ params: { id: section.id } });
    expect(await outcomeOf(published('B', fields))).toBe('room_clash');
    expect(await publish(section)).toEqual(section);
  });
});

describe('cancelling', () => {
  it('drops and tells the class, frees the room, reports stranded corequisites and is final', async () => {
    const { published, publish, change, cancel, studentIn, room, teacher } =
      await givenOffer(world);
    const fields = { roomId: room.id, slots: [at(1, 8, 10)] };
    const section = await published('B', { ...fields, teacherId: teacher.id });
    const student = await studentIn(section, await published('C'));

    expect(await cancel(section)).toMatchObject({
      status: 'closed',
      cancelledAt: expect.any(String),
      enrolled: 0,
      stranded: [{ studentId: student.id, courseName: 'C' }],
    });
    expect(await noticeTitles(student)).toEqual([
      'C has lost its corequisite',
      'B, group 1 was cancelled',
    ]);
    expect((await inboxOf(teacher))[0].body).toBe(
      'It was cancelled. Reason: Too few students',
    );
    expect(await outcomeOf(published('A', fields))).toBe('ok');
    expect(await outcomeOf(publish(section))).toBe('section_is_cancelled');
    expect(await outcomeOf(change(section, { capacity: 5 }))).toBe(
      'section_is_cancelled',
    );
  });

  it('is refused once there are results', async () => {
    const { published, cancel, plan, term } = await givenOffer(world);
    const section = await published('A');
    const student = await world.given.student(plan, term);
    const seat = await world.given.enrollment(student, section);
    const result = await world.given.result(student, plan.courses.A, term, 4);
    await world.owner
      .updateTable('courseResults')
      .set({ enrollmentId: seat.id })
      .where('id', '=', result.id)
      .execute();
    expect(await outcomeOf(cancel(section))).toBe('section_has_results');
  });
});
