import { campusTime, role, turnSizes } from '@aulario/contract';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import {
  drop,
  editSection,
  enroll,
  enrollAll,
  givenOffer,
  join,
  seatsOf,
  studentsOf,
  swap,
} from '../../../test/server/enrollment';
import { historyOf, noticeTitles } from '../../../test/server/feeds';

const world = sharedWorld();
let offer, student, sections, registrar;

beforeEach(async () => {
  offer = await givenOffer(
    world,
    { A: {}, B: { credits: 4 }, C: {}, OLD: { credits: 5 } },
    { C: { capacity: 0 } },
  );
  ({ student, sections } = offer);
  registrar = await world.given.person(['registrar']);
});

const setRules = body =>
  registrar.api.registration.setRules({ params: { id: offer.term.id }, body });
const placeHold = ({ record }, reason = 'Unpaid tuition') =>
  registrar.api.registration.placeHold({
    body: { recordId: record.id, reason },
  });

function turnIn(hours, minimum) {
  const { date, minutes } = campusTime(
    new Date(Date.now() + hours * 3_600_000),
    'America/Bogota',
  );
  return { minimum, date, startMin: minutes };
}

describe('turns', () => {
  it.each([
    ['credits', 5, 3],
    ['average', 4.5, 4.5],
  ])(
    "by %s admit from the minimum up, on the institution's clock",
    async (turnBasis, minimum, score) => {
      const [newcomer] = await studentsOf(world, offer, 1);
      await world.given.result(
        student,
        offer.plan.courses.OLD,
        offer.term,
        score,
      );
      const turns = [turnIn(-1, minimum), turnIn(1, 0)];
      expect(await setRules({ turnBasis, turns })).toMatchObject({
        turnBasis,
        turns,
      });

      const { date, startMin } = turns[1];
      expect(await outcomeOf(enroll(student, sections.A))).toBe('ok');
      expect(
        (await refusalOf(enroll(newcomer, sections.A))).reasons,
      ).toMatchObject([{ code: 'before_turn', date, startMin }]);
      expect(await outcomeOf(join(newcomer, sections.C))).toBe('before_turn');
      expect((await newcomer.api.registration.getMine({})).terms).toMatchObject(
        [{ turn: { date, startMin } }],
      );
      const counts = await registrar.api.registration.countMerits({
        query: { basis: turnBasis },
      });
      expect(turnSizes([minimum], counts.items)).toEqual([1]);

      await setRules({});
      expect(await outcomeOf(enroll(newcomer, sections.A))).toBe('ok');
      expect((await historyOf(registrar, offer.term))[0].changes).toMatchObject(
        [
          { field: 'turnBasis', old: turnBasis, new: null },
          { field: 'turns', new: null },
        ],
      );
    },
  );

  it.each([
    ['last_turn_limited', [turnIn(1, 4)]],
    ['turn_asks_too_little', [turnIn(1, 0), turnIn(2, 0)]],
    ['turn_starts_early', [turnIn(2, 4), turnIn(1, 0)]],
    ['not_an_average', [turnIn(1, 40), turnIn(2, 0)]],
  ])('are refused with %s', async (code, turns) => {
    expect(await outcomeOf(setRules({ turnBasis: 'average', turns }))).toBe(
      code,
    );
  });
});

describe('a credit limit', () => {
  it('can be reached but not passed, and leaves room to swap', async () => {
    await setRules({ creditLimit: 7 });
    const { items } = await enrollAll(student, [sections.A, sections.B]);
    expect(
      (await refusalOf(enroll(student, sections.C))).reasons,
    ).toMatchObject([
      { code: 'full' },
      { detail: 'C would take you to 10 credits, and the limit is 7' },
    ]);

    const group = await world.given.section(offer.plan.courses.A, offer.term);
    expect(await outcomeOf(swap(student, items[0], group))).toBe('ok');
    expect(await outcomeOf(swap(student, items[1], sections.OLD))).toBe(
      'credit_limit',
    );
  });

  it('holds against two requests at once', async () => {
    await setRules({ creditLimit: 6 });
    for (const each of await studentsOf(world, offer, 10)) {
      const outcomes = await Promise.all(
        [sections.A, sections.B].map(section =>
          outcomeOf(enroll(each, section)),
        ),
      );
      expect(outcomes.sort()).toEqual(['credit_limit', 'ok']);
    }
  });
});

describe('a hold', () => {
  it('stops new seats, from a waitlist too, until it is lifted', async () => {
    const seat = await enroll(student, sections.A);
    await join(student, sections.C);
    const hold = await placeHold(student);
    await editSection(offer.program.director, sections.C, { capacity: 1 });
    await drop(student, seat);

    expect(await seatsOf(student)).toEqual([]);
    expect((await refusalOf(enroll(student, sections.B))).detail).toBe(
      'Your enrollment is on hold: Unpaid tuition',
    );
    expect((await student.api.registration.getMine({})).holds).toEqual([hold]);

    await registrar.api.registration.liftHold({ params: { id: hold.id } });
    expect(await outcomeOf(enroll(student, sections.B))).toBe('ok');
    expect(await noticeTitles(student)).toEqual([
      'A hold on your enrollment was lifted',
      'We could not give you a seat in C',
      'The registrar put your enrollment on hold',
    ]);
    expect((await historyOf(registrar, student.record))[0]).toMatchObject({
      changes: [{ field: 'hold', new: 'lifted' }],
      reason: 'Unpaid tuition',
    });
  });

  it('is not lifted by the registrar whom it is on', async () => {
    const record = await world.given.record(registrar, offer.plan, offer.term);
    const { api } = registrar;
    registrar = await world.given.person(['registrar']);
    const { id } = await placeHold({ record });
    expect(await outcomeOf(api.registration.liftHold({ params: { id } }))).toBe(
      'own_record',
    );
  });
});

describe('in SQL', () => {
  it('only the student and the registrar can read a hold, and only the registrar write anything', async () => {
    const { id } = await placeHold(student);
    const outsider = await world.given.person(
      role.options.filter(each => each !== 'registrar'),
    );
    const read = ({ sql }) => sql('select from holds where id = $1', [id]);

    for (const person of [student, offer.program.director, outsider]) {
      expect(await read(person)).toHaveLength(person === student ? 1 : 0);
      await person.sql('delete from holds');
      for (const statement of [
        `insert into holds (record_id, reason) values ('${student.record.id}', 'No')`,
        `select app.set_registration('${offer.term.id}', 1, null, '[]')`,
        `select app.merit_counts('average')`,
        'update terms set credit_limit = 1',
        'delete from enrollment_turns',
      ]) {
        await expect(person.sql(statement)).rejects.toThrow(
          /forbidden|permission denied|row-level security/,
        );
      }
    }
    expect(await read(registrar)).toHaveLength(1);
  });
});
