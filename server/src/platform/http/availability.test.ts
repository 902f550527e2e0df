import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { sharedWorld } from '../../../../test/server';
import { holdTable } from '../../../../test/server/holdTable';
import { startServer } from '../../startServer';

const world = sharedWorld();
let student;
beforeAll(async () => {
  student = await world.given.person(['student']);
});

const REFUSED = { status: 503, retryAfter: '2', code: 'unavailable' };
const SERVED = { status: 200, retryAfter: null };

async function get(server, path) {
  const response = await fetch(server.url + path, {
    headers: { authorization: `Bearer ${student.tokens.accessToken}` },
  });
  return {
    status: response.status,
    retryAfter: response.headers.get('retry-after'),
    code: (await response.json()).code,
  };
}

/** A way to the database that can be cut. */
async function startRelay(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = [];
  const relay = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => {});
  });
  const open = at => once(relay.listen(at, '127.0.0.1'), 'listening');
  await open(0);
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    sockets,
    mend: () => open(url.port),
    cut() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

it('refuses at once past its capacity, and recovers by itself', async () => {
  const server = await startServer(
    { ...world.settings, DATABASE_POOL_SIZE: 1, MAX_WAITING_REQUESTS: 2 },
    { runsJobs: false },
  );
  const terms = await holdTable(world, 'terms');
  const running = get(server, '/terms');
  await terms.awaitedBy(1);

  const later = [1, 2, 3].map(() => get(server, '/terms'));
  expect(await Promise.race(later)).toEqual(REFUSED);

  await terms.release();
  const replies = await Promise.all([running, ...later]);
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 503,
  ]);
  expect(await get(server, '/terms')).toEqual(SERVED);
  await server.stop();
});

it('answers 503 while the database is out of reach, and then resumes', async () => {
  const relay = await startRelay(world.settings.DATABASE_URL);
  const server = await startServer(
    { ...world.settings, DATABASE_URL: relay.url, LOG_LEVEL: 'silent' },
    { runsJobs: false },
  );
  // A route that opens a transaction, and one that is a single statement.
  const getBoth = () =>
    Promise.all(['/terms', '/me/schedule'].map(path => get(server, path)));
  const terms = await holdTable(world, 'terms');
  const underWay = getBoth();
  await terms.awaitedBy(2);

  relay.cut();
  expect(await underWay).toEqual([REFUSED, REFUSED]);
  expect(await getBoth()).toEqual([REFUSED, REFUSED]);
  expect(await get(server, '/health')).toEqual(REFUSED);

  await terms.release();
  await relay.mend();
  expect(await getBoth()).toEqual([SERVED, SERVED]);
  await server.stop();
  relay.cut();
});

it('keeps its connection when the database refuses a call', async () => {
  const relay = await startRelay(world.settings.DATABASE_URL);
  const server = await startServer(
    { ...world.settings, DATABASE_URL: relay.url },
    { runsJobs: false },
  );

  expect(
    await get(server, `/me/transcript?recordId=${student.id}`),
  ).toMatchObject({ code: 'not_found' });
  expect(await get(server, '/me/transcript')).toEqual(SERVED);
  expect(relay.sockets).toHaveLength(1);
  await server.stop();
  relay.cut();
});
