import { NativeModules, Platform } from 'react-native';

// Notifee's own JavaScript runs here, so its validators see every alert.
const shown = new Map<string, object>();
const scheduled = new Map<string, number>();
const requestPermission = jest.fn();
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  requestPermission,
  displayNotification: async (alert: { id: string }) =>
    shown.set(alert.id, alert),
  createTriggerNotification: async (
    alert: { id: string },
    trigger: { timestamp: number },
  ) => scheduled.set(alert.id, trigger.timestamp),
  cancelTriggerNotifications: async () => scheduled.clear(),
  cancelAllNotifications: async () =>
    [shown, scheduled].forEach(held => held.clear()),
};
const { createAlerts }: typeof import('./alerts') = require('./alerts');

const alerts = createAlerts();
const dueIn = (hours: number) => ({
  id: `in ${hours}`,
  title: 'Case due',
  body: 'Lease of block 19',
  link: '/legal-cases/1',
  at: new Date(Date.now() + hours * 3_600_000),
});

beforeEach(() => alerts.clear());

test.each([
  ['undecided', -1, false],
  ['denied', 0, false],
  ['authorized', 1, true],
  ['provisional', 2, true],
])(
  'permission that is %s (%i) gives %s',
  async (_, authorizationStatus, allowed) => {
    requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await alerts.askPermission()).toBe(allowed);
  },
);

test('an alert has its link, a channel that exists, and opens the app', async () => {
  await alerts.show(dueIn(0));
  const [channel] = NativeModules.NotifeeApiModule.createChannel.mock.lastCall;

  expect(shown.get('in 0')).toMatchObject({
    title: 'Case due',
    data: { link: '/legal-cases/1' },
    android: {
      channelId: channel.id,
      pressAction: { launchActivity: 'default' },
    },
  });
});

test('a schedule replaces the last one, and skips what is past', async () => {
  const tomorrow = dueIn(24);
  await alerts.schedule([dueIn(1)]);
  await alerts.schedule([dueIn(-1), dueIn(0), tomorrow]);

  expect([...scheduled]).toEqual([['in 24', tomorrow.at.getTime()]]);
});

test('only the nearest 50 are scheduled', async () => {
  const all = Array.from({ length: 80 }, (_, index) => dueIn(index + 1));
  await alerts.schedule([...all].reverse());

  expect([...scheduled.keys()]).toEqual(all.slice(0, 50).map(({ id }) => id));
});

test('clearing also removes what was still being written', async () => {
  await Promise.all([
    alerts.show(dueIn(0)),
    alerts.schedule([dueIn(1), dueIn(2)]),
    alerts.clear(),
  ]);

  expect(shown.size + scheduled.size).toBe(0);
});

test('one failure does not block later alerts', async () => {
  await expect(alerts.show({ ...dueIn(0), id: '' })).rejects.toThrow();
  await alerts.show(dueIn(0));

  expect(shown.size).toBe(1);
});
