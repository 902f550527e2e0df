import { routes, type CancelledSection } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../useAppNavigation';
import { useApiWrite } from '../useWrite';
import type { OfferScope } from './useOffer';

const { offer } = routes;

export function useCopyOffer({
  programId,
  termId,
}: OfferScope): (fromTermId: string) => Promise<unknown> {
  const { t } = useTranslation();
  const { mutateAsync } = useApiWrite(offer.copyOffer, {
    success: ({ done, skipped }) =>
      [
        t('offer.copy.done', { count: done }),
        ...(skipped > 0 ? [t('offer.copy.skipped', { count: skipped })] : []),
      ].join(' · '),
  });
  return fromTermId =>
    mutateAsync({ params: { id: programId }, body: { termId, fromTermId } });
}

export function usePublishOffer({
  programId,
  termId,
}: OfferScope): () => Promise<unknown> {
  const { t } = useTranslation();
  const { mutateAsync } = useApiWrite(offer.publishOffer, {
    success: ({ done }) => t('offer.publishAll.done', { count: done }),
  });
  return () => mutateAsync({ params: { id: programId }, body: { termId } });
}

const MOVES = {
  publish: offer.publishSection,
  close: offer.closeSection,
  reopen: offer.publishSection,
  delete: offer.deleteSection,
};
export type SectionMove = keyof typeof MOVES;

export function useSectionMove(
  id: string,
  move: SectionMove,
): () => Promise<unknown> {
  const { goBack } = useAppNavigation();
  const { mutateAsync } = useApiWrite(MOVES[move], {
    success: useTranslation().t(`offer.${move}.done`),
    onDone: move === 'delete' ? goBack : undefined,
  });
  return () => mutateAsync({ params: { id } });
}

export interface Cancellation {
  cancel(reason: string): Promise<unknown>;
  stranded: CancelledSection['stranded'];
}

export function useCancellation(id: string): Cancellation {
  const { mutateAsync, data } = useApiWrite(offer.cancelSection, {
    success: useTranslation().t('offer.cancel.done'),
  });
  return {
    cancel: reason => mutateAsync({ params: { id }, body: { reason } }),
    stranded: data?.stranded ?? [],
  };
}
