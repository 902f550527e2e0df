import { role } from '@aulario/contract';
import { sharedWorld } from '../../../test/server';
import { at, givenOffer } from '../../../test/server/offer';

const world = sharedWorld();
let ours, draft, published;

beforeAll(async () => {
  ours = await givenOffer(world);
  const coTeacherIds = [ours.teacher.id];
  draft = await ours.draft('A', { coTeacherIds, slots: [at(1, 8, 10)] });
  published = await ours.published('B', {
    coTeacherIds,
    slots: [at(2, 8, 10)],
  });
});

const rowsSeenBy = async person =>
  (
    await person.sql(`select array[
      (select count(*) from sections), (select count(*) from slots), (select count(*) from section_co_teachers),
      (select count(distinct subject_id) from change_log where subject = 'section')
    ]::int[] as counts`)
  )[0].counts;

const reads = () => [
  `managed_section('${draft.id}')`,
  `offer_summary('${ours.program.id}', '${ours.term.id}')`,
  `list_program_sections('${ours.program.id}', '${ours.term.id}', null, null, null, null, 9)`,
];
const questions = [
  `check_proposal('{}')`,
  `list_candidates('teacher', '{}', null, null, null, 9)`,
];
const writes = () => [
  `create_section('${JSON.stringify({ courseId: draft.courseId, termId: draft.termId, capacity: 1 })}')`,
  `update_section('${draft.id}', '{"capacity": 1}')`,
  `publish_section('${draft.id}')`,
  `delete_section('${draft.id}')`,
  `close_section('${published.id}')`,
  `cancel_section('${published.id}', 'No reason')`,
  `copy_offer('${ours.program.id}', '${ours.term.id}', '${ours.term.id}')`,
  `publish_offer('${ours.program.id}', '${ours.term.id}')`,
];

async function expectForbidden(person, calls) {
  for (const call of calls) {
    await expect(person.sql(`select app.${call}`)).rejects.toThrow('forbidden');
  }
}

describe('in SQL', () => {
  it.each(role.options.filter(each => each !== 'registrar'))(
    'any %s from outside the program can read what is published, and cannot do more',
    async held => {
      const person = await world.given.person([held]);
      expect(await rowsSeenBy(person)).toEqual([1, 1, 1, 0]);
      await expectForbidden(person, [
        ...reads(),
        ...writes(),
        ...(held === 'director' ? [] : questions),
      ]);
    },
  );

  it('the anonymous cannot read or do anything', async () => {
    expect(await rowsSeenBy(world.anonymous)).toEqual([0, 0, 0, 0]);
    await expectForbidden(world.anonymous, [
      ...reads(),
      ...writes(),
      ...questions,
    ]);
  });

  it('the registrar can read drafts and history, and cannot write', async () => {
    const registrar = await world.given.person(['registrar']);
    expect(await rowsSeenBy(registrar)).toEqual([2, 2, 2, 2]);
    for (const call of reads()) {
      expect(await registrar.sql(`select app.${call}`)).not.toEqual([]);
    }
    await expectForbidden(registrar, writes());
  });

  it('a teacher can read the history of their published section, and cannot see their draft', async () => {
    expect(await rowsSeenBy(ours.teacher)).toEqual([1, 1, 1, 1]);
    expect(
      await ours.teacher.sql('select app.taught_sections() as id'),
    ).toEqual([{ id: published.id }]);
  });

  it('the director can read drafts and history, and cannot write past the functions', async () => {
    expect(await rowsSeenBy(ours.director)).toEqual([2, 2, 2, 2]);
    for (const statement of [
      `update sections set status = 'published'`,
      'delete from sections',
      'update slots set weekday = 3',
      'delete from section_co_teachers',
      'delete from bookings',
    ]) {
      await expect(ours.director.sql(statement)).rejects.toThrow(
        'permission denied',
      );
    }
  });
});
