import notifee, { EventType, type Notification } from '@notifee/react-native';
import { watchAlertPresses } from './alertPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const mocked = jest.mocked(notifee);
const settle = () => new Promise(resolve => setTimeout(resolve, 0));
const alertRaised = (raisedAt: string): Notification => ({
  id: 'case',
  data: { link: '/legal-cases/1', raisedAt },
});

function emit(
  state: 'onForegroundEvent' | 'onBackgroundEvent',
  notification: Notification,
  type = EventType.PRESS,
) {
  return mocked[state].mock.lastCall?.[0]({ type, detail: { notification } });
}

beforeEach(() => mocked.getInitialNotification.mockResolvedValue(null));

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  '%s reports a press, and no other event',
  async state => {
    const listener = jest.fn();
    watchAlertPresses()(listener);
    await emit(state, alertRaised('Monday'), EventType.DELIVERED);
    await emit(state, alertRaised('Monday'), EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();

    await emit(state, alertRaised('Monday'));
    expect(listener.mock.calls).toEqual([['/legal-cases/1']]);
  },
);

test('a press waits for the first listener', async () => {
  const listener = jest.fn();
  const onOpen = watchAlertPresses();
  await emit('onBackgroundEvent', alertRaised('Monday'));
  onOpen(listener);

  expect(listener.mock.calls).toEqual([['/legal-cases/1']]);
});

test('the alert that started the app opens once, not at each sign-in', async () => {
  const notification = alertRaised('Monday');
  mocked.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
  const listener = jest.fn();
  const onOpen = watchAlertPresses();

  const unsubscribe = onOpen(listener);
  await settle();
  expect(listener).toHaveBeenCalledTimes(1);

  await emit('onForegroundEvent', notification);
  unsubscribe();
  onOpen(listener);
  await settle();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a later alert with the same id opens too', async () => {
  const listener = jest.fn();
  watchAlertPresses()(listener);
  await emit('onForegroundEvent', alertRaised('Monday'));
  await emit('onForegroundEvent', alertRaised('Friday'));

  expect(listener).toHaveBeenCalledTimes(2);
});
