import { outcomeOf, sharedWorld } from '../../../test/server';
import { givenCall } from '../../../test/server/teaching';

const world = sharedWorld();
let opened, application, rival, stranger, student;
beforeAll(async () => {
  opened = await givenCall(world);
  application = await opened.apply();
  rival = (await opened.apply()).teacher;
  stranger = (await world.given.program()).director;
  student = await world.given.person(['student']);
});

const countOf = async (person, table) =>
  (await person.sql(`select from ${table}`)).length;

it('a teacher can read calls and their own application, and cannot learn of others', async () => {
  expect(await countOf(rival, 'teaching_calls')).toBe(1);
  expect(await countOf(rival, 'call_applications')).toBe(1);
  expect(
    (await rival.api.calls.getCall({ params: opened.params })).tally,
  ).toBeNull();
  expect(await outcomeOf(opened.move('withdraw', application, rival))).toBe(
    'not_found',
  );
});

it("the call's director and the registrar can read every application", async () => {
  for (const reader of [
    opened.director,
    await world.given.person(['registrar']),
  ]) {
    expect(await countOf(reader, 'call_applications')).toBe(2);
  }
});

it('another director and a student cannot read or apply', async () => {
  for (const person of [stranger, student, world.anonymous]) {
    expect(await countOf(person, 'teaching_calls')).toBe(0);
    expect(await countOf(person, 'call_applications')).toBe(0);
    await expect(
      person.sql(`select app.apply_to_call($1, 'CV')`, [opened.call.id]),
    ).rejects.toThrow('forbidden');
  }
});

it('nobody but its director can write a call or search its applicants', async () => {
  for (const person of [stranger, rival]) {
    expect(
      await person.sql('update teaching_calls set vacancies = 9 returning id'),
    ).toEqual([]);
    await expect(
      person.sql(
        `insert into teaching_calls (program_id, title, profile, vacancies, deadline)
        values ($1, 'A', 'B', 1, '2199-01-01')`,
        [opened.program.id],
      ),
    ).rejects.toThrow('row-level security');
    await expect(
      person.sql(
        'select app.search_call_applications($1, null, null, null, null, 9)',
        [opened.call.id],
      ),
    ).rejects.toThrow('forbidden');
  }
});

it.each([
  `update call_applications set status = 'selected'`,
  `update teaching_calls set status = 'closed'`,
  'delete from call_applications',
  'delete from teaching_calls',
])('neither party can: %s', async statement => {
  for (const person of [opened.director, rival]) {
    await expect(person.sql(statement)).rejects.toThrow('permission denied');
  }
});
