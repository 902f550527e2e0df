import { routes, toProblem } from '@aulario/contract';
import { fakeDevice } from '../../test/fake/fakeDevice';
import { createServices } from './createServices';

const ok = body => ({ status: 200, text: JSON.stringify(body) });
const refused = code => {
  const problem = toProblem([{ code }], 'en');
  return { status: problem.status, text: JSON.stringify(problem) };
};
const silence = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

const ROOM = {
  id: '7b1d3c1e-0000-4000-8000-000000000001',
  name: 'Lab',
  capacity: 20,
};
const renewed = () =>
  ok({ accessToken: 'new access', refreshToken: 'new refresh' });
const onlyRenewed = ({ headers }) =>
  headers.authorization === 'Bearer new access'
    ? ok({ unread: 3 })
    : refused('unauthenticated');

async function signedIn(answers) {
  const device = fakeDevice();
  const requests = [];
  const transport = async request => {
    requests.push(request);
    return answers[request.path](request);
  };
  const { call, session } = createServices({
    device,
    serverUrl: '',
    transport,
  });
  await session.begin({
    accessToken: 'old access',
    refreshToken: 'old refresh',
  });
  return {
    device,
    session,
    sentTo: path => requests.filter(request => request.path === path),
    read: () => call(routes.inbox.countUnread, {}),
    addRoom: name =>
      call(routes.registry.createRoom, { body: { name, capacity: 20 } }).catch(
        error => error.kind,
      ),
  };
}

beforeEach(() => jest.useFakeTimers());

describe('a 401', () => {
  it('met by five calls together causes one refresh', async () => {
    const app = await signedIn({
      '/notifications/unread': onlyRenewed,
      '/auth/refresh': renewed,
    });
    expect(await Promise.all([1, 2, 3, 4, 5].map(app.read))).toEqual(
      Array(5).fill({ unread: 3 }),
    );
    expect(app.sentTo('/auth/refresh')).toHaveLength(1);
    expect(await app.device.keystore.read()).toBe('new refresh');
  });

  it('signs out when the refresh is refused', async () => {
    const app = await signedIn({
      '/notifications/unread': onlyRenewed,
      '/auth/refresh': () => refused('unauthenticated'),
    });
    await expect(app.read()).rejects.toMatchObject({ kind: 'refused' });
    expect(app.session.status()).toBe('expired');
    expect(await app.device.keystore.read()).toBeNull();
  });

  it.each([
    ['times out', silence, 'timeout'],
    ['meets a 500', () => refused('server_error'), 'server'],
    [
      "meets a Wi-Fi portal's 401",
      () => ({ status: 401, text: '<html>Log in</html>' }),
      'unreachable',
    ],
  ])('stays signed in when the refresh %s', async (_how, answer, kind) => {
    const answers = {
      '/notifications/unread': onlyRenewed,
      '/auth/refresh': answer,
    };
    const app = await signedIn(answers);
    const failure = app.read().catch(error => error.kind);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await failure).toBe(kind);

    answers['/auth/refresh'] = renewed;
    expect(await app.read()).toEqual({ unread: 3 });
  });
});

it('times out at 20 seconds, and no sooner', async () => {
  const app = await signedIn({ '/rooms': silence });
  const settled = jest.fn();
  app.addRoom('Lab').then(settled);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith('timeout');
});

it("repeats a write's key only while its outcome is unknown", async () => {
  const replies = [
    refused('server_error'),
    ok(ROOM),
    refused('server_error'),
    ok(ROOM),
  ];
  const app = await signedIn({ '/rooms': () => replies.shift() });
  for (const name of ['Lab', 'Lab', 'Lab', 'Studio']) {
    await app.addRoom(name);
  }
  const keys = app
    .sentTo('/rooms')
    .map(request => request.headers['idempotency-key']);
  expect(keys.map(key => keys.indexOf(key))).toEqual([0, 0, 2, 3]);
});

it('is not signed back in by a refresh that lands after the sign-out', async () => {
  let deliver;
  const app = await signedIn({
    '/notifications/unread': onlyRenewed,
    '/auth/refresh': () => new Promise(resolve => (deliver = resolve)),
    '/auth/sign-out': () => ({ status: 204, text: '' }),
  });
  const reading = app.read();
  await jest.advanceTimersByTimeAsync(1);
  await app.session.end();
  deliver(renewed());
  await reading;

  expect(app.sentTo('/auth/sign-out')).toHaveLength(1);
  expect(app.session.status()).toBe('signedOut');
  expect(await app.device.keystore.read()).toBeNull();
});
