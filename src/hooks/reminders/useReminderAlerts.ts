import { routes, type Role } from '@aulario/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeyOf } from '../useApiQuery';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';

const { listReminders } = routes.reminders;

/** Keeps the phone's scheduled alerts in step with the server's nearest reminders. */
export function useReminderAlerts(roles: readonly Role[]): void {
  const { call, device } = useServices();
  const canHaveAny = listReminders.access.some(role => roles.includes(role));
  const reminders = useQuery({
    queryKey: [...queryKeyOf(listReminders, {}), useLanguage(), canHaveAny],
    queryFn: async () =>
      canHaveAny ? (await call(listReminders, {})).items : [],
    meta: { ambient: true },
  }).data;

  useEffect(() => {
    // The person may sign out while the system is still asking them.
    let isCurrent = true;
    async function schedule(): Promise<void> {
      const mayAlert =
        !reminders?.length || (await device.alerts.askPermission());
      if (reminders && isCurrent) {
        await device.alerts.schedule(
          mayAlert
            ? reminders.map(each => ({ ...each, at: new Date(each.at) }))
            : [],
        );
      }
    }
    // The inbox and the mail still remind a person whose phone refuses.
    schedule().catch(console.warn);
    return () => {
      isCurrent = false;
    };
  }, [device, reminders]);
}
