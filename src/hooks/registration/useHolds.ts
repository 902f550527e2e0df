import { routes, type Hold } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../types/loadable';
import { useApiList } from '../useApiQuery';
import { useApiWrite } from '../useWrite';

const { listHolds, placeHold, liftHold } = routes.registration;

export function useHolds(query: {
  recordId?: string;
  search?: string;
}): PagedList<Hold> {
  return useApiList(listHolds, { query });
}

export function usePlaceHold(
  recordId: string,
): (reason: string) => Promise<unknown> {
  const { mutateAsync } = useApiWrite(placeHold, {
    success: useTranslation().t('registration.holds.placed'),
  });
  return reason => mutateAsync({ body: { recordId, reason } });
}

export function useLiftHold(id: string): () => Promise<unknown> {
  const { mutateAsync } = useApiWrite(liftHold, {
    success: useTranslation().t('registration.holds.lifted'),
  });
  return () => mutateAsync({ params: { id } });
}
