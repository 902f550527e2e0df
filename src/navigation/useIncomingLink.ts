import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../hooks/useServices';

export interface IncomingLink {
  link: string | null;
  consume(): void;
}

/** Holds a link from outside the app until someone is signed in to follow it. */
export function useIncomingLink(): IncomingLink {
  const { device, pushChannel } = useServices();
  const [link, setLink] = useState<string | null>(null);

  useEffect(() => {
    void device.links.initial().then(initial => initial && setLink(initial));
    const subscriptions = [
      device.links.subscribe(setLink),
      device.alerts.onOpen(setLink),
      pushChannel?.onOpen(setLink),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
  }, [device, pushChannel]);

  return useMemo(() => ({ link, consume: () => setLink(null) }), [link]);
}
