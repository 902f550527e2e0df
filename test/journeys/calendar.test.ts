import { readFeed } from '../server/calendar';
import { expect, test } from './support';

test('a teacher makes a calendar address, replaces it and turns it off', async ({
  world,
  open,
}) => {
  const { given } = world;
  const teacher = await given.person(['teacher']);
  const plan = await given.plan(await given.program());
  await given.section(plan.courses.A, await given.term(), {
    teacherId: teacher.id,
    slots: [{ weekday: 2, startMin: 600, endMin: 720 }],
  });
  const phone = await open(teacher, '/schedule', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const copied = async () => {
    await phone.tap('Copy the address');
    return phone.page.evaluate(() => navigator.clipboard.readText());
  };

  await phone.tap('Calendar');
  await phone.tap('Create my address');
  const first = await copied();
  expect(await readFeed(world, first)).toMatchObject([{ summary: 'A' }]);

  await phone.decide('Replace');
  await phone.doesNotSee(first);
  const second = await copied();
  expect(await readFeed(world, first)).toBe(404);
  expect(await readFeed(world, second)).toHaveLength(1);

  await phone.decide('Turn off');
  await phone.sees('Create my address');
  expect(await readFeed(world, second)).toBe(404);
});
