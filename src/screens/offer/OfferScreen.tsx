import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListScreen, Row } from '../../components';
import { ExportButton } from '../../components/exports/ExportSheet';
import { ManagedSectionCard } from '../../components/offer/ManagedSectionCard';
import {
  ClearDraftsNote,
  CopyOfferButton,
} from '../../components/offer/OfferDecisions';
import { OfferFilters } from '../../components/offer/OfferFilters';
import { MoveButton } from '../../components/offer/SectionDecisions';
import { useOffer, type OfferView } from '../../hooks/offer/useOffer';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function OfferScreen(view: OfferView): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const offer = useOffer(view);
  const { scope, summary, missing } = offer;

  return (
    <ListScreen
      context={offer.termChoice.title}
      list={offer.sections}
      search={scope && { ...offer.search, label: t('offer.search') }}
      tool={
        offer.input && (
          <ExportButton kinds={['sections', 'slots']} input={offer.input} />
        )
      }
      itemHeight={200}
      renderItem={section => (
        <ManagedSectionCard
          section={section}
          maxObstacles={3}
          onPress={() => navigate('Section', { id: section.id })}
          actions={
            section.status === 'draft' && (
              <>
                <Button
                  variant="plain"
                  label={t('common.edit')}
                  onPress={() => navigate('EditSection', { id: section.id })}
                />
                <MoveButton
                  variant="outline"
                  section={section}
                  move="publish"
                />
              </>
            )
          }
        />
      )}
      empty={{
        icon: 'event-note',
        message: t(
          `offer.empty.${missing ?? (offer.show ? 'filter' : 'sections')}`,
        ),
        action:
          missing === 'plan'
            ? { label: t('offer.openPlans'), onPress: () => navigate('Plans') }
            : undefined,
      }}
      footer={
        scope && (
          <Row align="stretch">
            <IconButton
              icon="upload-file"
              label={t('imports.action')}
              onPress={() =>
                navigate('NewImport', { ...scope, kind: 'sections' })
              }
            />
            {summary && <CopyOfferButton scope={scope} summary={summary} />}
            <Button
              fill
              icon="add"
              label={t('offer.add')}
              onPress={() => navigate('NewSection', scope)}
            />
          </Row>
        )
      }
    >
      <OfferFilters offer={offer} />
      {scope && summary && <ClearDraftsNote scope={scope} summary={summary} />}
    </ListScreen>
  );
}
