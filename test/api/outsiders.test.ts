import { role } from '@aulario/contract';
import { loadDemo } from '../../dev/demo/loadDemo';
import { readKnownIds } from '../../dev/sweeps/knownIds';
import { sweepMalformed } from '../../dev/sweeps/malformed';
import { everyRoute } from '../../dev/sweeps/probe';
import { sharedWorld } from '../server';
import {
  acceptedCalls,
  reachingWrites,
  readableRows,
  rowsOf,
  tellingFunctions,
} from '../server/reach';
import * as shared from './shared';

// The sweeps share a file because the demo university is slow to load.
jest.setTimeout(600_000);

const world = sharedWorld();
let demo, known;
beforeAll(async () => {
  demo = await loadDemo(world.settings, world.url);
  known = await readKnownIds(world.owner);
});

const guarded = everyRoute.filter(({ access }) => access !== 'public');
const reads = guarded.filter(route => route.method === 'GET' || route.readOnly);
const writes = guarded.filter(route => !reads.includes(route));

const beyond = (allowed, names) =>
  [...new Set(names)].filter(name => !allowed.includes(name));

const withRows = relations =>
  relations.filter(({ rows }) => rows.length > 0).map(({ name }) => name);

/** Every row of every table, as text, but for the averages that a job keeps up. */
async function everyRow() {
  const [{ query }] = await rowsOf(
    world,
    `select string_agg(format('select %L || t::text as row from %1$I t', tablename), ' union all ') as query
    from pg_tables where schemaname = 'public' and tablename !~ '_averages$'`,
  );
  return (await rowsOf(world, query)).map(({ row }) => row);
}

async function rowsChangedBy(work) {
  const before = await everyRow();
  await work();
  const after = new Set(await everyRow());
  return before.filter(row => !after.has(row));
}

const valuesIn = value =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(valuesIn)
    : [value];

// The bounds of a report's bands are the same for everyone.
const withoutBands = (key, value) =>
  ['basis', 'lowest', 'highest'].includes(key) ? undefined : value;

/** The values of a JSON reply, or the lines of a file after its heading. */
const contentsOf = text =>
  text.startsWith('{')
    ? valuesIn(JSON.parse(text, withoutBands))
    : text.trim().split('\n').slice(1);

describe('a student, teacher, director and graduate who is a stranger to every record', () => {
  const newStranger = () =>
    world.given.person([
      'applicant',
      'student',
      'teacher',
      'director',
      'graduate',
    ]);

  it('reads only shared tables and views in SQL', async () => {
    const stranger = await newStranger();
    const others = (await readableRows(stranger)).map(({ name, rows }) => ({
      name,
      rows: rows.filter(row => !row.includes(stranger.id)),
    }));

    expect(withRows(others)).toContain('terms');
    expect(beyond(shared.RELATIONS, withRows(others))).toEqual([]);
  });

  it('learns only what is shared from the functions that bypass the policies', async () => {
    const telling = await tellingFunctions(
      await newStranger(),
      Object.values(known).flat(),
    );

    expect(telling).toEqual(shared.FUNCTIONS);
  });

  it('writes only to their own account in SQL', async () => {
    const stranger = await newStranger();

    expect(await reachingWrites(world, stranger)).toEqual([
      'update users',
      'delete sessions',
    ]);
    const changed = await rowsChangedBy(() =>
      stranger.sql(
        `update users set full_name = 'Taken'; delete from sessions`,
      ),
    );
    expect(changed.filter(row => !row.includes(stranger.id))).toEqual([]);
  });

  it('reads only what is shared through the API', async () => {
    const stranger = await newStranger();
    const readable = (await readableRows(stranger))
      .flatMap(({ rows }) => rows)
      .join();
    const people = await rowsOf(
      world,
      `select email, doc_number from users where not roles @> '{teacher}'`,
    );
    const secrets = [...valuesIn(known), ...valuesIn(people)].filter(
      value => value && !readable.includes(value),
    );
    const calls = await acceptedCalls(world, stranger, reads, known);
    const telling = calls.filter(
      ({ label, sent, text }) =>
        !label.startsWith('GET /me') &&
        contentsOf(text).some(
          value =>
            value && !(typeof value === 'string' && sent.includes(value)),
        ),
    );

    expect(telling.map(({ label }) => label)).toContain('GET /terms/:id');
    expect(
      calls.filter(({ sent, text }) =>
        secrets.some(secret => text.includes(secret) && !sent.includes(secret)),
      ),
    ).toEqual([]);
    expect(
      beyond(
        shared.READS,
        telling.map(({ label }) => label),
      ),
    ).toEqual([]);
  });

  it("changes nobody else's record through the API", async () => {
    const changed = await rowsChangedBy(async () => {
      const calls = await acceptedCalls(
        world,
        await newStranger(),
        writes,
        known,
      );
      expect(
        beyond(
          shared.WRITES,
          calls.map(({ label }) => label),
        ),
      ).toEqual([]);
    });

    expect(changed).toEqual([]);
  });
});

it('shows only the institution in SQL to someone who is not signed in', async () => {
  expect(withRows(await readableRows(world.anonymous))).toEqual([
    'institution',
  ]);
  expect(await reachingWrites(world, world.anonymous)).toEqual([]);
  expect(
    await tellingFunctions(world.anonymous, Object.values(known).flat()),
  ).toEqual([]);
});

describe("a registrar with every role but the legal office's", () => {
  let registrar, legal, tellsOfACase;
  beforeAll(async () => {
    registrar = await world.given.person(
      role.options.filter(each => each !== 'legal_officer'),
    );
    legal = Object.fromEntries(
      Object.entries(known).filter(([table]) => table.startsWith('legal_')),
    );
    const marks = valuesIn([
      legal,
      await rowsOf(world, 'select title from legal_cases'),
    ]);
    tellsOfACase = (text, sent = '') =>
      marks.some(mark => text.includes(mark) && !sent.includes(mark));
  });

  it('finds no trace of a case in SQL', async () => {
    const tracesFor = async person =>
      (await readableRows(person))
        .filter(({ rows }) => tellsOfACase(rows.join()))
        .map(({ name }) => name);
    const officer = await world.signedIn(demo.logins.legal_officer);

    expect(await tracesFor(officer)).toContain('change_log');
    expect(await tracesFor(registrar)).toEqual([]);
    expect(await tellingFunctions(registrar, valuesIn(legal))).toEqual([]);
  });

  it('neither reads nor changes a case', async () => {
    const changed = await rowsChangedBy(async () => {
      const calls = await acceptedCalls(world, registrar, guarded, legal, 3);
      expect(
        calls.filter(({ text, sent }) => tellsOfACase(text, sent)),
      ).toEqual([]);
    });

    expect(changed.filter(row => tellsOfACase(row))).toEqual([]);
    expect((await reachingWrites(world, registrar)).join()).not.toContain(
      'legal_',
    );
  });
});

// Last, since it changes the university.
it('answers no malformed request with a server error', async () => {
  const { faults, unreached } = await sweepMalformed(
    { db: world.owner, settings: world.settings, apiUrl: world.url },
    demo.logins,
    { seed: 1, tries: 12, perRoute: 6 },
  );

  expect(faults).toEqual([]);
  expect(unreached.length).toBeLessThan(everyRoute.length / 4);
});
