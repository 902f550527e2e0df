import { apiClient } from '../../../dev/apiClient';
import { spawnServer } from '../../../dev/serverProcess';
import { eventually, sharedWorld } from '../../../test/server';
import { holdTable } from '../../../test/server/holdTable';

jest.setTimeout(120_000);

const world = sharedWorld();
let server;
beforeAll(async () => {
  server = await spawnServer({ ...world.settings, PROCESSES: 2 });
});
afterAll(() => server.stop());

const workerIds = async () =>
  (await server.processes())
    .map(({ pid }) => pid)
    .filter(pid => pid !== server.pid);

it('replaces a worker that dies', async () => {
  const [victim, survivor] = await workerIds();
  process.kill(victim, 'SIGKILL');

  await eventually(async () => {
    const workers = await workerIds();
    expect(workers).toHaveLength(2);
    expect(workers).toContain(survivor);
    expect(workers).not.toContain(victim);
    expect(await apiClient(server.url).service.health()).toEqual({
      status: 'ok',
    });
  });
});

it('finishes the requests under way on SIGTERM, and takes no more', async () => {
  const registrar = await world.given.person(['registrar']);
  const api = apiClient(server.url, registrar.tokens.accessToken);
  const rooms = await holdTable(world, 'rooms');
  const saving = api.registry.createRoom({
    body: { name: 'Aula Magna', capacity: 300 },
  });
  await rooms.awaitedBy(1);

  const exitCode = server.stop();
  // A connection accepted at the instant of closing gets no answer until the exit, so each try is brief.
  await eventually(() =>
    expect(
      fetch(`${server.url}/health`, { signal: AbortSignal.timeout(500) }),
    ).rejects.toThrow('fetch failed'),
  );
  await rooms.release();

  expect(await saving).toMatchObject({ name: 'Aula Magna' });
  expect(await exitCode).toBe(0);
});
