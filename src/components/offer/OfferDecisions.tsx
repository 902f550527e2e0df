import type { OfferSummary } from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton, Note } from '..';
import type { OfferScope } from '../../hooks/offer/useOffer';
import {
  useCopyOffer,
  usePublishOffer,
} from '../../hooks/offer/useOfferActions';

interface Props {
  scope: OfferScope;
  summary: OfferSummary;
}

export function CopyOfferButton({
  scope,
  summary: { previousTerm },
}: Props): ReactNode {
  const { t } = useTranslation();
  const copyFrom = useCopyOffer(scope);
  return (
    previousTerm && (
      <DecisionButton
        fill
        variant="outline"
        label={t('offer.copy.label', { term: previousTerm.name })}
        decision={{
          title: t('offer.copy.title', { term: previousTerm.name }),
          summary: t('offer.copy.summary'),
          confirmLabel: t('offer.copy.confirm'),
          onConfirm: () => copyFrom(previousTerm.id),
        }}
      />
    )
  );
}

/** Offers to publish the drafts that have no clash, while there are any. */
export function ClearDraftsNote({
  scope,
  summary: { counts },
}: Props): ReactNode {
  const { t } = useTranslation();
  const publish = usePublishOffer(scope);
  const count = counts.draft - counts.clashing;
  const action = (
    <DecisionButton
      variant="plain"
      tone="good"
      label={t('offer.publishAll.label', { count })}
      decision={{
        title: t('offer.publishAll.title', { count }),
        summary: t('offer.publishAll.summary'),
        confirmLabel: t('offer.publish.label'),
        onConfirm: publish,
      }}
    />
  );
  return (
    count > 0 && (
      <Note tone="good" action={action}>
        {t('offer.publishAll.ready', { count })}
      </Note>
    )
  );
}
