import { routes, type OfferedSection, type Seat } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useApiWrite } from '../useWrite';

export function useSwap(
  seat: Seat,
  wanted: OfferedSection,
): () => Promise<unknown> {
  const { t } = useTranslation();
  const { mutateAsync } = useApiWrite(routes.enrollment.swap, {
    success: t('enrollment.swap.done', { group: wanted.groupLabel }),
  });
  return () =>
    mutateAsync({ params: { id: seat.id }, body: { sectionId: wanted.id } });
}
