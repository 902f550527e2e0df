import { sql } from 'kysely';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { eventually, outcomeOf, sharedWorld } from '../../../test/server';
import { noticeTitles } from '../../../test/server/feeds';
import {
  imported,
  outcomeOfImport,
  runImport,
  startImport,
} from '../../../test/server/imports';
import { clearImports } from './clearImports';

const world = sharedWorld();
let registrar;

beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
});

const rooms = (lines, query?) =>
  imported(registrar, 'rooms', ['name,capacity', ...lines], query);
const seatsOf = async name =>
  (await registrar.sql('select capacity from rooms where name = $1', [name]))[0]
    ?.capacity;

/** Starts an import that stops at its first write until `meanwhile` is over. */
async function whileImporting(person, name, meanwhile) {
  const room = await world.given.room({ name, capacity: 10 });
  const started = await world.owner.transaction().execute(async db => {
    await sql`select from rooms where id = ${room.id} for update`.execute(db);
    const { id } = await startImport(
      person,
      'rooms',
      `name,capacity\n${name},20`,
    );
    await eventually(async () =>
      expect(
        await person.api.imports.getImport({ params: { id } }),
      ).toMatchObject({
        status: 'running',
        totalRows: 1,
        layout: { headerRow: 1 },
      }),
    );
    await meanwhile(id);
    return { id };
  });
  // This one's turn comes once that one has ended.
  await rooms(['Next,1']);
  return started;
}

test('a preview saves nothing, an import saves all, and a second one changes nothing', async () => {
  await world.given.room({ name: 'Salón A', capacity: 10 });
  const file = ['name,capacity', 'salon a,20', 'B,30'];

  expect(
    await runImport(registrar, 'rooms', file, { dryRun: true }),
  ).toMatchObject({
    status: 'done',
    totalRows: 2,
    doneRows: 2,
    preview: [
      {
        row: 2,
        outcome: 'changed',
        values: [{ column: 'Capacity', old: '10', new: '20' }],
      },
      { row: 3, outcome: 'added', label: 'B' },
    ],
  });
  expect([await seatsOf('Salón A'), await seatsOf('B')]).toEqual([
    10,
    undefined,
  ]);

  expect(await imported(registrar, 'rooms', file)).toEqual([1, 1, 0]);
  expect([await seatsOf('Salón A'), await seatsOf('B')]).toEqual([20, 30]);
  expect(await noticeTitles(registrar)).toEqual(['rooms.csv was imported']);
  expect(await imported(registrar, 'rooms', file)).toEqual([0, 0, 2]);
  const { items } = await registrar.api.imports.listImports({ query: {} });
  expect(items.map(item => item.added)).toEqual([0, 1]);
});

test("a report is in its reader's language, not its sender's", async () => {
  const inSpanish = async (kind, lines) =>
    registrar.api.imports.getImport({
      params: {
        id: (await runImport(registrar, kind, lines, { dryRun: true })).id,
      },
      headers: { 'accept-language': 'es' },
    });
  const { layout, preview } = await inSpanish('people', [
    'email,name,roles',
    'eva@u.example,Eva,teacher|director',
  ]);
  expect(layout.expected.map(({ name }) => name).slice(0, 3)).toEqual([
    'Correo',
    'Nombre completo',
    'Apellidos',
  ]);
  expect(preview[0].values.at(-1)).toMatchObject({
    new: 'Docente, Dirección de programa',
  });
  expect((await inSpanish('rooms', ['name', 'A'])).faults).toMatchObject([
    { column: 'Capacidad', detail: expect.stringMatching(/^Ninguna columna/) },
  ]);
});

test('every fault is listed by row and column, and no row is saved', async () => {
  expect(
    await rooms(['Sound,10', ',x', 'C,0', 'sound,11', 'D,3,5', 'Sound,10']),
  ).toEqual([
    '3 name required',
    '3 capacity not_a_number',
    '4 capacity too_low',
    '5 name row_repeated',
    '6 extra_cells',
  ]);
  expect(await seatsOf('Sound')).toBeUndefined();
});

test('columns that their headers do not identify can be matched', async () => {
  const file = ['Espacio,Cupos,cupos ', 'E,5,6'].map(line =>
    line.toUpperCase(),
  );
  expect(await imported(registrar, 'rooms', file)).toEqual([
    '1 Name column_missing',
    '1 CUPOS column_repeated',
  ]);
  expect(
    await imported(registrar, 'rooms', file, { match: 'name:A,capacity:C' }),
  ).toEqual([1, 0, 0]);
  expect(await seatsOf('E')).toBe(6);
});

test('the same file sent twice at once is added once', async () => {
  const both = await Promise.all([rooms(['Twin,5']), rooms(['Twin,5'])]);
  expect(both.sort()).toEqual([
    [0, 0, 1],
    [1, 0, 0],
  ]);
});

test("an import outlives its sender's session", async () => {
  const sender = await world.given.person(['registrar']);
  await whileImporting(sender, 'Outlives', () => sender.api.accounts.signOut());
  expect(await seatsOf('Outlives')).toBe(20);
  expect(
    await world.owner
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', sender.id)
      .execute(),
  ).toEqual([]);
});

test('an import fails if its sender loses the role meanwhile', async () => {
  const sender = await world.given.person(['registrar', 'teacher']);
  const started = await whileImporting(sender, 'Revoked', () =>
    registrar.api.people.setRoles({
      params: { id: sender.id },
      body: { roles: ['teacher'] },
    }),
  );
  expect(await outcomeOfImport(sender, started)).toMatchObject({
    status: 'failed',
    changed: 0,
  });
  expect(await seatsOf('Revoked')).toBe(10);
});

test('an import whose process fell silent has failed, and never commits', async () => {
  const started = await whileImporting(registrar, 'Silent', id =>
    sql`update imports set reported_at = now() - interval '1 minute' where id = ${id}`.execute(
      world.owner,
    ),
  );
  expect(await outcomeOfImport(registrar, started)).toMatchObject({
    status: 'failed',
    faults: [{ code: 'import_interrupted' }],
  });
  expect(await seatsOf('Silent')).toBe(10);
});

test('one person has at most five under way', async () => {
  const sender = await world.given.person(['registrar']);
  await whileImporting(sender, 'Queue', async () => {
    const more = Array.from({ length: 5 }, () =>
      outcomeOf(startImport(sender, 'rooms', 'x')),
    );
    expect((await Promise.all(more)).sort()).toEqual([
      'ok',
      'ok',
      'ok',
      'ok',
      'too_many_imports',
    ]);
  });
});

test('a kind is refused to other roles, and a report to other people', async () => {
  const other = await world.given.person(['director', 'teacher']);
  const { id } = await runImport(registrar, 'rooms', 'name,capacity\nMine,1');
  expect(await outcomeOf(startImport(other, 'people', 'x'))).toBe('forbidden');
  expect(await outcomeOf(startImport(other, 'courses', 'x'))).toBe('required');
  expect(await outcomeOf(other.api.imports.getImport({ params: { id } }))).toBe(
    'not_found',
  );
  expect(await other.sql('select * from imports')).toEqual([]);
  await expect(
    registrar.sql("update imports set status = 'failed'"),
  ).rejects.toThrow('permission denied');
  await expect(
    registrar.sql(`select app.open_import('', $1, 'rooms', 'a', false)`, [
      other.id,
    ]),
  ).rejects.toThrow('forbidden');
  await expect(
    registrar.sql(`select app.report_import('', $1, $1, 'done', '{}', '{}')`, [
      id,
    ]),
  ).rejects.toThrow('forbidden');
  await expect(
    registrar.sql(`select app.find_teachers('{a}')`),
  ).rejects.toThrow('forbidden');
});

test("the operator's command has the rights of the person that it names", async () => {
  const folder = await mkdtemp(join(tmpdir(), 'aulario-'));
  await writeFile(join(folder, 'rooms.csv'), 'Aula;Cupos\nCommand;12');
  const {
    DATABASE_URL,
    DATABASE_REQUEST_ROLE,
    APP_SECRET,
    SMTP_URL,
    MAIL_FROM,
    PUBLIC_URL,
  } = world.settings;
  const settings = {
    DATABASE_URL,
    DATABASE_REQUEST_ROLE,
    APP_SECRET,
    SMTP_URL,
    MAIL_FROM,
    PUBLIC_URL,
  };
  const run = ({ email }) =>
    promisify(execFile)(
      process.execPath,
      [
        '--import',
        'tsx',
        join(__dirname, '../commands/import.ts'),
        'rooms',
        'rooms.csv',
        '--as',
        email,
      ],
      { env: { ...process.env, ...settings, INIT_CWD: folder } },
    );

  await expect(run(await world.given.person(['teacher']))).rejects.toThrow(
    'You do not have access',
  );
  expect((await run(registrar)).stdout).toContain(
    '1 added, 0 changed, 0 unchanged.',
  );
  expect(await seatsOf('Command')).toBe(12);
  await rm(folder, { recursive: true });
});

test('previews are forgotten after a day, and imports after a month', async () => {
  const keptAfter = async days => {
    await sql`update imports set created_at = now() - make_interval(days => ${days})`.execute(
      world.owner,
    );
    await clearImports.run(null, { db: world.owner });
    return world.owner
      .selectFrom('imports')
      .select('dryRun')
      .distinct()
      .execute();
  };
  expect(await keptAfter(2)).toEqual([{ dryRun: false }]);
  expect(await keptAfter(31)).toEqual([]);
});
