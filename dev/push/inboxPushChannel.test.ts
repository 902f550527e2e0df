import { AppState, type AppStateStatus } from 'react-native';
import type { LocalAlerts } from '../../src/types/device';
import type { PushMessage } from '../../src/types/pushChannel';
import { createInboxPushChannel } from './inboxPushChannel';

const message = (id: string): PushMessage => ({
  id,
  title: `Title ${id}`,
  body: `Body ${id}`,
  link: '/transcript',
});
const settle = () => new Promise<void>(resolve => setTimeout(resolve, 0));

async function signInWith(firstRead: () => Promise<PushMessage[]>) {
  const refreshHandlers = new Set<() => void>();
  const stateHandlers = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_, handler) => {
    stateHandlers.add(handler);
    return { remove: () => stateHandlers.delete(handler) };
  });
  const alerts = {
    askPermission: jest.fn().mockResolvedValue(true),
    show: jest.fn().mockResolvedValue(undefined),
    schedule: jest.fn(),
    clear: jest.fn(),
    onOpen: jest.fn(),
  } satisfies LocalAlerts;
  const readUnread = jest.fn(firstRead);
  const onMessage = jest.fn();

  const channel = createInboxPushChannel(alerts);
  channel.onMessage(onMessage);
  const signOut = await channel.register({
    readUnread,
    onRefresh(handler) {
      refreshHandlers.add(handler);
      return () => refreshHandlers.delete(handler);
    },
  });
  await settle();

  return {
    channel,
    alerts,
    readUnread,
    onMessage,
    signOut,
    refresh() {
      refreshHandlers.forEach(handler => handler());
      return settle();
    },
    moveTo(state: AppStateStatus) {
      stateHandlers.forEach(handler => handler(state));
      return settle();
    },
  };
}

test('what was waiting before the sign-in raises no alert', async () => {
  const app = await signInWith(async () => [message('a'), message('b')]);
  await app.refresh();

  expect(app.readUnread).toHaveBeenCalledTimes(2);
  expect(app.alerts.show).not.toHaveBeenCalled();
  expect(app.onMessage).not.toHaveBeenCalled();
});

test('a new notification is delivered once, however often it is read', async () => {
  const app = await signInWith(async () => [message('old')]);
  app.readUnread.mockResolvedValue([message('new'), message('old')]);
  await Promise.all([app.refresh(), app.refresh()]);

  expect(app.alerts.show.mock.calls).toEqual([[message('new')]]);
  expect(app.onMessage.mock.calls).toEqual([[message('new')]]);
});

test('the inbox is read on returning to the foreground only', async () => {
  const app = await signInWith(async () => []);
  app.readUnread.mockResolvedValue([message('new')]);

  await app.moveTo('background');
  expect(app.onMessage).not.toHaveBeenCalled();
  await app.moveTo('active');
  expect(app.onMessage).toHaveBeenCalledWith(message('new'));
});

test('a start without a network causes no burst when it returns', async () => {
  const app = await signInWith(() => Promise.reject(new Error('offline')));
  app.readUnread.mockResolvedValue([message('a'), message('b')]);
  await app.refresh();

  expect(app.alerts.show).not.toHaveBeenCalled();
});

test('signing out stops the reads and drops one under way', async () => {
  const app = await signInWith(async () => []);
  app.readUnread.mockResolvedValue([message('private')]);
  const underWay = app.refresh();
  app.signOut();
  await Promise.all([underWay, app.refresh(), app.moveTo('active')]);

  expect(app.readUnread).toHaveBeenCalledTimes(2);
  expect(app.alerts.show).not.toHaveBeenCalled();
});

test('opening an alert reports its link', async () => {
  const app = await signInWith(async () => []);
  app.alerts.onOpen.mockImplementation(listener => listener('/transcript'));
  const onOpen = jest.fn();
  app.channel.onOpen(onOpen);

  expect(onOpen).toHaveBeenCalledWith('/transcript');
});
