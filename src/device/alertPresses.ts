import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { LocalAlerts } from '../types/device';

/**
 * Notifee reports a press in up to three ways, depending on the system and the
 * app's state, and Android repeats the one that started the app. This makes one
 * report of each press, and holds it until someone listens.
 */
export function watchAlertPresses(): LocalAlerts['onOpen'] {
  const listeners = new Set<(link: string) => void>();
  const reported = new Set<string>();
  let waitingLink: string | null = null;

  function deliver(): void {
    const link = waitingLink;
    if (link !== null && listeners.size > 0) {
      waitingLink = null;
      listeners.forEach(listener => listener(link));
    }
  }

  function report(notification: Notification | undefined): void {
    const { link, raisedAt } = notification?.data ?? {};
    const occurrence = `${notification?.id} ${raisedAt}`;
    if (typeof link === 'string' && !reported.has(occurrence)) {
      reported.add(occurrence);
      waitingLink = link;
      deliver();
    }
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      report(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return listener => {
    listeners.add(listener);
    deliver();
    notifee
      .getInitialNotification()
      .then(initial => report(initial?.notification), console.warn);
    return () => {
      listeners.delete(listener);
    };
  };
}
