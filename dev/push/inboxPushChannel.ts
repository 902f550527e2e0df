import { AppState } from 'react-native';
import type { LocalAlerts } from '../../src/types/device';
import type { PushChannel, PushMessage } from '../../src/types/pushChannel';

/**
 * A PushChannel with no vendor: it reads the inbox when the app comes to the
 * foreground or the person refreshes, and raises a local alert for what is new.
 */
export function createInboxPushChannel(alerts: LocalAlerts): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();

  function deliver(message: PushMessage): void {
    handlers.forEach(handler => handler(message));
    alerts.show(message).catch(console.warn);
  }

  return {
    async register(inbox) {
      const keepNew = createNewMessageFilter();
      let stopped = false;

      async function check(): Promise<void> {
        // Being offline is ordinary, and the next check catches up.
        const unread = await inbox.readUnread().catch(() => null);
        if (unread && !stopped) {
          keepNew(unread).forEach(deliver);
        }
      }

      const stopWatchingRefresh = inbox.onRefresh(check);
      const foreground = AppState.addEventListener('change', state => {
        if (state === 'active') {
          void check();
        }
      });

      // Neither is awaited, so that a sign-out can stop delivery at once.
      alerts.askPermission().catch(console.warn);
      void check();

      return () => {
        stopped = true;
        stopWatchingRefresh();
        foreground.remove();
      };
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },

    onOpen: handler => alerts.onOpen(handler),
  };
}

/** The first list is what was waiting before the sign-in: none of it is new. */
function createNewMessageFilter(): (unread: PushMessage[]) => PushMessage[] {
  const seenIds = new Set<string>();
  let isFirstList = true;

  return unread => {
    const arrived = isFirstList
      ? []
      : unread.filter(message => !seenIds.has(message.id));
    isFirstList = false;
    unread.forEach(message => seenIds.add(message.id));
    return arrived;
  };
}
