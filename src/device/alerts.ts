import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type { LocalAlert, LocalAlerts, ScheduledAlert } from '../types/device';
import { watchAlertPresses } from './alertPresses';
import { readSystemLocale } from './system';

const CHANNEL_ID = 'alerts';
/** Android holds 50 scheduled alerts and iOS 64. */
const MAX_SCHEDULED = 50;
/** Notifee throws if a time has passed when its turn comes. */
const MIN_LEAD_MS = 5_000;

export function createAlerts(): LocalAlerts {
  let lastChange = Promise.resolve();

  // A schedule still being written must not outlast the sign-out's clearing.
  function inTurn(change: () => Promise<void>): Promise<void> {
    lastChange = lastChange.then(change, change);
    return lastChange;
  }

  return {
    async askPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    show: alert => inTurn(() => showNow(alert)),
    schedule: alerts => inTurn(() => replaceSchedule(alerts)),
    clear: () => inTurn(() => notifee.cancelAllNotifications()),
    onOpen: watchAlertPresses(),
  };
}

async function showNow(alert: LocalAlert): Promise<void> {
  await createAndroidChannel();
  await notifee.displayNotification(toNotification(alert, new Date()));
}

async function replaceSchedule(
  alerts: readonly ScheduledAlert[],
): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await createAndroidChannel();

  const nearest = alerts
    .filter(({ at }) => at.getTime() > Date.now() + MIN_LEAD_MS)
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .slice(0, MAX_SCHEDULED);
  for (const alert of nearest) {
    await notifee.createTriggerNotification(toNotification(alert, alert.at), {
      type: TriggerType.TIMESTAMP,
      timestamp: alert.at.getTime(),
    });
  }
}

async function createAndroidChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    // Only the system's settings show this, so it follows their language.
    name: readSystemLocale().startsWith('es') ? 'Avisos' : 'Alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function toNotification(alert: LocalAlert, raisedAt: Date): Notification {
  return {
    id: alert.id,
    title: alert.title,
    body: alert.body,
    data: { link: alert.link, raisedAt: raisedAt.toISOString() },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      // Without an action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}
