import { routes, type Seat } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useApiWrite } from '../useWrite';

/** Drops a seat together with those that need it as a corequisite. */
export function useDrop(seat: Seat): (reason: string) => Promise<unknown> {
  const { t } = useTranslation();
  const { mutateAsync } = useApiWrite(routes.enrollment.drop, {
    success: t('enrollment.drop.done'),
  });
  return reason =>
    mutateAsync({
      params: { id: seat.id },
      body: { reason, together: seat.neededBy.map(({ id }) => id) },
    });
}
