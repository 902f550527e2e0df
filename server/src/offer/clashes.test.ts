import fc from 'fast-check';
import {
  daysFromToday,
  outcomeOf,
  refusalOf,
  sharedWorld,
} from '../../../test/server';
import { at, givenOffer } from '../../../test/server/offer';

const world = sharedWorld();

describe('publishing', () => {
  it('is blocked by a booked room, a busy teacher and a small room, each named', async () => {
    const { draft, publish, published, room, teacher } =
      await givenOffer(world);
    await published('A', {
      roomId: room.id,
      teacherId: teacher.id,
      slots: [at(2, 10, 12)],
    });
    const second = await draft('B', {
      roomId: room.id,
      coTeacherIds: [teacher.id],
      capacity: 41,
      slots: [at(2, 11, 13)],
    });

    const problem = await refusalOf(publish(second));
    expect(problem).toMatchObject({ status: 409, code: 'room_clash' });
    expect(problem.reasons.map(({ detail }) => detail)).toEqual([
      `Room clash: ${room.name} is taken by A, group 1: Tue 10:00–12:00`,
      `Teacher clash: ${teacher.fullName} teaches A, group 1: Tue 10:00–12:00`,
      `Room too small: ${room.name} seats 40, and the section takes 41`,
    ]);
    expect(problem.reasons).toMatchObject(second.obstacles);
  });

  it('allows the same room back to back, on other dates and in another term', async () => {
    const { published, room } = await givenOffer(world);
    const book = (slot, more?) =>
      outcomeOf(published('A', { roomId: room.id, slots: [slot], ...more }));
    expect([
      await book(at(2, 10, 12, { endDate: daysFromToday(10) })),
      await book(at(2, 12, 14)),
      await book(at(2, 10, 12, { startDate: daysFromToday(10) })),
      await book(at(2, 10, 12, { startDate: daysFromToday(11) })),
      await book(at(2, 10, 12), { termId: (await world.given.term()).id }),
    ]).toEqual(['ok', 'ok', 'room_clash', 'ok', 'ok']);
  });

  it('is not blocked by a draft, and of two clashing drafts sent at once takes one', async () => {
    const ours = await givenOffer(world);
    const theirs = await givenOffer(world);
    for (let hour = 6; hour < 21; hour++) {
      const fields = {
        termId: ours.term.id,
        roomId: ours.room.id,
        slots: [at(1, hour, hour + 1)],
      };
      const first = await ours.draft('A', fields);
      const second = await theirs.draft('B', fields);
      expect(second.obstacles).toMatchObject([
        { code: 'room_clash', sectionId: first.id, blocking: false },
      ]);
      const outcomes = await Promise.all([
        outcomeOf(ours.publish(first)),
        outcomeOf(theirs.publish(second)),
      ]);
      expect(outcomes.sort()).toEqual(['ok', 'room_clash']);
    }
  });

  it('is stopped by the constraint when a writer takes no lock', async () => {
    const { draft, room } = await givenOffer(world);
    const fields = { roomId: room.id, slots: [at(1, 8, 10)] };
    const drafts = [await draft('A', fields), await draft('B', fields)];
    await expect(
      world.owner
        .updateTable('bookings')
        .set({ reserved: true })
        .where(
          'sectionId',
          'in',
          drafts.map(({ id }) => id),
        )
        .execute(),
    ).rejects.toThrow('double_booked');
  });

  it('never lets a room shrink under a section that is published at that moment', async () => {
    const { draft, publish } = await givenOffer(world);
    const { registry } = (await world.given.person(['registrar'])).api;
    for (let round = 0; round < 10; round++) {
      const { id } = await world.given.room();
      const section = await draft('A', { roomId: id });
      const outcomes = await Promise.all([
        outcomeOf(publish(section)),
        outcomeOf(
          registry.updateRoom({
            params: { id },
            body: { capacity: 20, name: `Small ${round}` },
          }),
        ),
      ]);
      expect([
        ['ok', 'room_seats_needed'],
        ['room_too_small', 'ok'],
      ]).toContainEqual(outcomes);
    }
  });
});

it('flags, counts and passes over exactly the drafts that a comparison of every pair finds', async () => {
  const { offer, params, draft, list, room, teacher } = await givenOffer(world);
  const sometimes = value => fc.constantFrom(null, value);
  const proposals = fc.record({
    capacity: fc.constantFrom(30, 30, 30, 41),
    roomId: sometimes(room.id),
    teacherId: sometimes(teacher.id),
    slots: fc
      .tuple(
        fc.integer({ min: 1, max: 2 }),
        fc.integer({ min: 8, max: 12 }),
        fc.constantFrom(
          {},
          { endDate: daysFromToday(0) },
          { startDate: daysFromToday(1) },
        ),
      )
      .map(([weekday, hour, dates]) => [at(weekday, hour, hour + 2, dates)]),
  });
  const overlap = ([a], [b]) =>
    a.weekday === b.weekday &&
    a.startMin < b.endMin &&
    b.startMin < a.endMin &&
    !(a.endDate && b.startDate) &&
    !(b.endDate && a.startDate);
  const clash = (a, b) =>
    a !== b &&
    overlap(a.slots, b.slots) &&
    ['roomId', 'teacherId'].some(key => a[key] && a[key] === b[key]);
  const idsOf = sections => sections.map(({ id }) => id).sort();

  await fc.assert(
    fc.asyncProperty(
      fc.array(proposals, { minLength: 2, maxLength: 6 }),
      async all => {
        const termId = (await world.given.term()).id;
        const made = await Promise.all(
          all.map(fields => draft('A', { ...fields, termId })),
        );
        const expected = idsOf(
          made.filter(
            a => (a.roomId && a.capacity > 40) || made.some(b => clash(a, b)),
          ),
        );

        expect(
          idsOf((await list({ termId })).filter(each => each.obstacles.length)),
        ).toEqual(expected);
        expect(idsOf(await list({ termId, show: 'clashing' }))).toEqual(
          expected,
        );
        expect(await offer.publishOffer({ params, body: { termId } })).toEqual({
          done: all.length - expected.length,
          skipped: expected.length,
        });
      },
    ),
    { seed: 9, numRuns: 20 },
  );
});

describe('a proposal', () => {
  it('shows its clashes unsaved, and none with the section that it changes', async () => {
    const { offer, published, plan, term, room } = await givenOffer(world);
    const fields = { termId: term.id, roomId: room.id, slots: [at(2, 10, 12)] };
    const { id } = await published('A', fields);
    expect(
      await offer.checkProposal({
        body: { ...fields, courseId: plan.courses.A.id },
      }),
    ).toMatchObject({
      nextGroupLabel: '2',
      obstacles: [{ code: 'room_clash', blocking: true, sectionId: id }],
    });
    expect(
      await offer.checkProposal({ body: { ...fields, sectionId: id } }),
    ).toMatchObject({ obstacles: [] });
  });

  it('is offered free rooms and teachers first, page by page, and told why the others are not', async () => {
    const { offer, draft, published, term } = await givenOffer(world);
    const { room, person } = world.given;
    const slots = [at(2, 10, 12)];
    const busy = await person(['teacher'], { fullName: 'Ana Núñez' });
    await person(['teacher'], { fullName: 'Zoe Núñez' });
    await person(['student'], { fullName: 'Eva Núñez' });
    await published('A', {
      slots,
      teacherId: busy.id,
      roomId: (await room({ name: 'Salón 1' })).id,
    });
    await room({ name: 'Salón 2', capacity: 10 });
    await draft('B', { slots, roomId: (await room({ name: 'Salón 3' })).id });
    await room({ name: 'Salón 4' });

    const candidates = async query => {
      const page = await offer.listCandidates({
        query: { limit: 3, ...query },
        body: { termId: term.id, capacity: 30, slots },
      });
      return [
        ...page.items.map(each => [
          each.name,
          ...each.obstacles.map(({ code }) => code),
        ]),
        ...(page.nextCursor
          ? await candidates({ ...query, cursor: page.nextCursor })
          : []),
      ];
    };
    expect(await candidates({ kind: 'room', search: 'salon' })).toEqual([
      ['Salón 4'],
      ['Salón 3', 'room_clash'],
      ['Salón 1', 'room_clash'],
      ['Salón 2', 'room_too_small'],
    ]);
    expect(await candidates({ kind: 'teacher', search: 'nunez' })).toEqual([
      ['Zoe Núñez'],
      ['Ana Núñez', 'teacher_clash'],
    ]);
  });
});
