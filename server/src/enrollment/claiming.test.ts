import { randomUUID } from 'node:crypto';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import {
  enroll,
  enrollAll,
  givenOffer,
  grantExtraSeat,
  monday,
  offerFor,
  seatsOf,
  studentsOf,
} from '../../../test/server/enrollment';

const world = sharedWorld();

describe('a whole timetable', () => {
  it('takes corequisites in any order, and changes nothing when repeated', async () => {
    const { student, sections } = await givenOffer(
      world,
      { A: {}, B: { co: ['A'] }, C: { co: ['B'] } },
      { A: { capacity: 1 } },
    );
    const wanted = [sections.C, sections.B, sections.A];
    const taken = await enrollAll(student, [...wanted, sections.C]);

    expect(taken.items).toMatchObject(
      wanted.map(({ id }) => ({ sectionId: id, status: 'active' })),
    );
    expect(await enrollAll(student, wanted)).toEqual(taken);
  });

  it('takes nothing when refused, and blames only the sections at fault', async () => {
    const { student, sections } = await givenOffer(
      world,
      { A: {}, B: { co: ['A'] }, C: {}, D: { pre: ['B'] } },
      { A: { capacity: 0 }, B: monday(480, 600), C: monday(540, 660) },
    );
    const problem = await refusalOf(
      enrollAll(student, Object.values(sections)),
    );

    expect(problem.reasons).toMatchObject([
      { code: 'full', sectionId: sections.A.id },
      { code: 'clash', sectionId: sections.C.id, course: 'B' },
      { code: 'missing_prereq', sectionId: sections.D.id },
    ]);
    expect(await seatsOf(student)).toEqual([]);
  });

  it('refuses an unknown section, and sections of two terms', async () => {
    const { student, sections, plan } = await givenOffer(world, { A: {} });
    const later = await world.given.section(
      plan.courses.A,
      await world.given.term(),
    );
    const alongWith = other =>
      outcomeOf(enrollAll(student, [sections.A, other]));

    expect(await alongWith({ id: randomUUID() })).toBe('not_found');
    expect(await alongWith(later)).toBe('different_terms');
  });

  it('fills sections exactly when students list them in opposite orders', async () => {
    const offer = await givenOffer(
      world,
      { A: {}, B: {} },
      { A: { capacity: 20 }, B: { capacity: 15 } },
    );
    const { A, B } = offer.sections;
    const outcomes = await Promise.all(
      (await studentsOf(world, offer, 30)).map((student, index) =>
        outcomeOf(enrollAll(student, index % 2 ? [A, B] : [B, A])),
      ),
    );

    expect(new Set(outcomes)).toEqual(new Set(['ok', 'full']));
    expect(await offerFor(offer.student, offer.term)).toMatchObject([
      { enrolled: 15 },
      { enrolled: 15 },
    ]);
  });
});

describe('an extra seat', () => {
  it('raises the capacity once, and only within the room', async () => {
    const room = await world.given.room({ capacity: 2 });
    const offer = await givenOffer(
      world,
      { A: {} },
      { A: { capacity: 1, roomId: room.id } },
    );
    const [second, third] = await studentsOf(world, offer, 2);
    await enroll(offer.student, offer.sections.A);
    await grantExtraSeat(world, second, offer.sections.A);
    await grantExtraSeat(world, second, offer.sections.A);

    await expect(
      grantExtraSeat(world, third, offer.sections.A),
    ).rejects.toThrow('room_too_small');
    expect(await offerFor(second, offer.term)).toMatchObject([
      { capacity: 2, enrolled: 2, enrollment: { status: 'active' } },
    ]);
  });

  it('bypasses no other rule', async () => {
    const { student, sections, term } = await givenOffer(
      world,
      { A: {}, B: { pre: ['A'] } },
      { B: { capacity: 0 } },
    );
    await expect(grantExtraSeat(world, student, sections.B)).rejects.toThrow(
      'missing_prereq',
    );
    expect((await offerFor(student, term))[1].capacity).toBe(0);
  });
});
