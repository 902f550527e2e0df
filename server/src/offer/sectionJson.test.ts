import { section } from '@aulario/contract';
import { sql } from 'kysely';
import { sharedWorld } from '../../../test/server';

const world = sharedWorld();

it('keeps the stored section true when its teacher and rooms are renamed', async () => {
  const { given, owner } = world;
  const registrar = await given.person(['registrar']);
  const teacher = await given.person(['teacher']);
  const [room, lab] = [await given.room(), await given.room()];
  const { courses } = await given.plan(await given.program());
  const { id } = await given.section(courses.A, await given.term(), {
    teacherId: teacher.id,
    roomId: room.id,
    slots: [
      { weekday: 3, startMin: 480, endMin: 600, roomId: lab.id },
      { weekday: 1, startMin: 480, endMin: 600 },
    ],
  });

  await registrar.api.people.updatePerson({
    params: { id: teacher.id },
    body: { fullName: 'Inés "Nena" Peña' },
  });
  await registrar.api.registry.updateRoom({
    params: { id: lab.id },
    body: { name: 'Lab {2}' },
  });

  const { rows } = await sql`
    select internal.section_json(s, '{"more": 1}') as json from sections s where id = ${id}
  `.execute(owner);
  expect(section.loose().parse(rows[0].json)).toMatchObject({
    status: 'published',
    enrolled: 0,
    more: 1,
    teacherName: 'Inés "Nena" Peña',
    slots: [
      { weekday: 1, roomId: null, roomName: room.name },
      { weekday: 3, roomId: lab.id, roomName: 'Lab {2}' },
    ],
  });
});
