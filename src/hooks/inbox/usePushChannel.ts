import { routes } from '@aulario/contract';
import { useEffect } from 'react';
import { useServices } from '../useServices';

/** Keeps the push channel, if the app has one, registered while someone is signed in. */
export function usePushChannel(): void {
  const { pushChannel, call, refreshes, queryClient } = useServices();

  useEffect(() => {
    if (!pushChannel) {
      return undefined;
    }
    const stopListening = pushChannel.onMessage(() =>
      queryClient.invalidateQueries({}, { cancelRefetch: false }),
    );
    const registration = pushChannel.register({
      readUnread: async () =>
        (
          await call(routes.inbox.listNotifications, {
            query: { unread: true },
          })
        ).items,
      onRefresh: refreshes.subscribe,
    });
    return () => {
      stopListening();
      void registration.then(unregister => unregister());
    };
  }, [pushChannel, call, refreshes, queryClient]);
}
