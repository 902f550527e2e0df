import { flowSubjects } from '@aulario/contract';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import {
  eventually,
  outcomeOf,
  refusalOf,
  sharedWorld,
} from '../../../test/server';
import {
  apply,
  moveApplication as move,
} from '../../../test/server/admissions';
import { historyOf, inboxOf } from '../../../test/server/feeds';

const world = sharedWorld();
let registrar, term;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
  term = await world.given.term({ name: '2031-1', admissionsOpen: true });
});

async function submitted(program?, fields = {}) {
  program ??= await world.given.program({ name: 'Biology' });
  const owner = await world.given.person(['applicant'], fields);
  return {
    program,
    director: program.director,
    owner,
    record: await apply(owner, program, term),
  };
}

const queueOf = async (person, query = {}) =>
  (await person.api.flows.listPending({ query })).items.map(({ id }) => id);

it.each(flowSubjects)('%s has its table, view and function', async subject => {
  const { rows } = await sql`
    select ${`${subject.replace(/s$/, 'se')}s`}::regclass, ${`internal.move_${subject}(uuid, text, text, text)`}::regprocedure, array(
      select attname::text from pg_attribute where attrelid = ${`internal.${subject}_flow`}::regclass
      except select attname from pg_attribute where attrelid = 'internal.flow'::regclass
    ) as misnamed`.execute(world.owner);
  expect(rows[0].misnamed).toEqual([]);
});

it('logs each move, and tells those who wait', async () => {
  const { director, owner, record } = await submitted(undefined, {
    fullName: 'Ana Ruiz',
  });
  const link = `/applications/${record.id}`;
  const waiting = [
    {
      title: 'Application: waiting for you',
      body: expect.stringContaining('Ana Ruiz · Biology · 2031-1'),
      link,
    },
  ];
  expect(record.moves).toEqual(['withdraw']);
  expect((await move(director, 'review', record)).moves).toEqual([
    'admit',
    'reject',
  ]);
  await move(director, 'admit', record, 'Welcome');

  const log = await historyOf(owner, record);
  expect(
    log.map(({ changes, reason }) => [changes[0].old, changes[0].new, reason]),
  ).toEqual([
    ['under_review', 'admitted', 'Welcome'],
    ['submitted', 'under_review', null],
    [null, 'submitted', null],
  ]);
  expect(await historyOf(director, record)).toEqual(log);
  expect(await inboxOf(director)).toMatchObject(waiting);
  expect(await inboxOf(registrar)).toMatchObject(waiting);
  expect(await inboxOf(owner)).toMatchObject([
    {
      title: 'Application: admitted',
      body: 'Biology · 2031-1\nWelcome',
      link,
    },
    { title: 'Application: under review' },
  ]);
  await eventually(() =>
    expect(world.mailbox.mails).toContainEqual(
      expect.objectContaining({
        to: owner.email,
        subject: 'Application: admitted',
      }),
    ),
  );
});

it('refuses a move out of order, and one by the wrong party', async () => {
  const { director, owner, record } = await submitted();
  expect(await outcomeOf(move(owner, 'admit', record))).toBe('self_approval');
  expect(await outcomeOf(move(director, 'withdraw', record))).toBe('forbidden');
  expect(await outcomeOf(move(registrar, 'admit', record))).toBe('forbidden');
  await move(director, 'admit', record);
  expect(await refusalOf(move(director, 'reject', record))).toMatchObject({
    status: 409,
    detail: 'That step is not open now. The status is “Admitted”',
  });
});

it('makes only one of several decisions sent at once', async () => {
  const { director, record } = await submitted();
  const outcomes = await Promise.all(
    ['admit', 'admit', 'reject', 'reject'].map(name =>
      outcomeOf(move(director, name, record)),
    ),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(3).fill('move_out_of_order'),
    'ok',
  ]);
  expect(await historyOf(director, record)).toHaveLength(2);
});

it('cannot be told from a missing record by a stranger', async () => {
  const { record } = await submitted();
  const { director: stranger } = await world.given.program();
  for (const { id } of [record, { id: randomUUID() }]) {
    expect(await outcomeOf(move(stranger, 'admit', { id }))).toBe('not_found');
    expect(await historyOf(stranger, { id })).toEqual([]);
    for (const { sql: run } of [stranger, world.anonymous]) {
      await expect(
        run(`select app.make_move('application', $1, 'matriculate', null)`, [
          id,
        ]),
      ).rejects.toThrow('forbidden');
      expect(
        await run(
          `select unnest(app.open_moves('application', $1, 'submitted'))`,
          [id],
        ),
      ).toEqual([]);
      expect(await run('select app.count_pending()')).toEqual([]);
    }
  }
});

describe('the registrar decides', () => {
  it("on a director's own record", async () => {
    const program = await world.given.program();
    const record = await apply(program.director, program, term);
    expect(await queueOf(program.director)).toEqual([]);
    expect(await queueOf(registrar)).toContain(record.id);
    expect(await outcomeOf(move(program.director, 'admit', record))).toBe(
      'self_approval',
    );
    expect(await outcomeOf(move(registrar, 'admit', record))).toBe('ok');
  });

  it.each([
    [
      'is missing',
      ({ id }) =>
        sql`update programs set director_id = null where director_id = ${id}`,
    ],
    [
      'lost the role',
      ({ id }) => sql`update users set roles = '{teacher}' where id = ${id}`,
    ],
    [
      'is disabled',
      ({ id }) => sql`update users set disabled = true where id = ${id}`,
    ],
  ])('when the approver %s', async (_case, change) => {
    const { director, record } = await submitted();
    expect(await queueOf(registrar)).not.toContain(record.id);
    await change(director).execute(world.owner);
    expect(await queueOf(registrar)).toContain(record.id);
    expect(await outcomeOf(move(registrar, 'reject', record))).toBe('ok');
  });

  it('but never on their own record', async () => {
    const record = await apply(
      registrar,
      await world.given.program({ directorId: null }),
      term,
    );
    expect(await outcomeOf(move(registrar, 'admit', record))).toBe(
      'self_approval',
    );
  });
});

it('counts, pages and searches what waits, and moves many at once', async () => {
  const { program, director, record: first } = await submitted();
  const { record: second } = await submitted(program, {
    fullName: 'Íñigo Peña',
  });
  const { record: third, owner } = await submitted(program);
  await move(owner, 'withdraw', third);
  const { flows } = director.api;

  expect((await flows.countPending()).items).toEqual([
    { subject: 'application', count: 2 },
  ]);
  const page = await flows.listPending({ query: { limit: 1 } });
  expect(page.items).toMatchObject([
    { id: first.id, detail: 'Biology · 2031-1' },
  ]);
  expect(await queueOf(director, { cursor: page.nextCursor })).toEqual([
    second.id,
  ]);
  expect(await queueOf(director, { search: 'PENA inigo' })).toEqual([
    second.id,
  ]);

  const ids = [first.id, second.id, third.id, first.id];
  expect(
    await flows.moveMany({
      body: { subject: 'application', move: 'admit', ids },
    }),
  ).toMatchObject({
    moved: [first.id, second.id].sort(),
    refused: [{ id: third.id, code: 'move_out_of_order' }],
  });
  expect(await queueOf(director)).toEqual([]);
});
