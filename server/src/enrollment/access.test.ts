import { role } from '@aulario/contract';
import { sharedWorld } from '../../../test/server';
import { enroll, givenOffer } from '../../../test/server/enrollment';

const world = sharedWorld();
let people, sections, seat;
beforeAll(async () => {
  const teacher = await world.given.person(['teacher']);
  const offer = await givenOffer(
    world,
    { A: {}, B: { co: ['A'] } },
    { A: { teacherId: teacher.id } },
  );
  sections = offer.sections;
  seat = await enroll(offer.student, sections.A);
  await enroll(offer.student, sections.B);
  people = {
    teacher,
    student: offer.student,
    director: offer.program.director,
    registrar: await world.given.person(['registrar']),
    classmate: await world.given.student(offer.plan, offer.term),
    outsider: await world.given.person(
      role.options.filter(each => each !== 'registrar'),
    ),
  };
});

const read = who =>
  people[who].sql('select from enrollments where id = $1', [seat.id]);
const dropAs = (who, id, together = []) =>
  people[who].sql(`select app.drop_enrollment($1, $2, 'A reason')`, [
    id,
    together,
  ]);

describe('in SQL', () => {
  it.each(['student', 'teacher', 'director', 'registrar'])(
    'the %s can read an enrollment, and cannot write the table',
    async who => {
      expect(await read(who)).toHaveLength(1);
      for (const statement of [
        'insert into enrollments select * from enrollments',
        `update enrollments set status = 'dropped'`,
        'delete from enrollments',
        'update sections set enrolled = 0',
      ]) {
        await expect(people[who].sql(statement)).rejects.toThrow(
          'permission denied',
        );
      }
    },
  );

  it.each(['classmate', 'outsider'])(
    "the %s cannot read it, what needs it, or the student's offer",
    async who => {
      const { sql } = people[who];
      expect(await read(who)).toEqual([]);
      expect(await sql('select app.needed_by($1) as seats', [seat.id])).toEqual(
        [{ seats: [] }],
      );
      await expect(
        sql('select app.student_offer($1, $2)', [
          sections.A.termId,
          seat.recordId,
        ]),
      ).rejects.toThrow('not_found');
    },
  );

  it.each(['classmate', 'teacher', 'director', 'outsider'])(
    'the %s cannot drop it',
    async who => {
      await expect(dropAs(who, seat.id)).rejects.toThrow('not_found');
    },
  );

  it('the classmate cannot drop it together with their own', async () => {
    const own = await enroll(people.classmate, sections.A);
    await expect(dropAs('classmate', own.id, [seat.id])).rejects.toThrow(
      'not_found',
    );
  });

  it.each(['teacher', 'director', 'registrar'])(
    'the %s cannot enroll the student',
    async who => {
      await expect(
        people[who].sql('select app.enroll($1, $2)', [
          sections.A.id,
          seat.recordId,
        ]),
      ).rejects.toThrow('forbidden');
    },
  );

  it('not even the owner can delete it', async () => {
    await expect(
      world.owner.deleteFrom('enrollments').execute(),
    ).rejects.toThrow('against_rule');
  });
});
