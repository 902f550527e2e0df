import type { ManagedSection } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconRow,
  RecordScreen,
  Row,
  Screen,
} from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import { ManagedSectionCard } from '../../components/offer/ManagedSectionCard';
import {
  CancelButton,
  MoveButton,
} from '../../components/offer/SectionDecisions';
import { useSection } from '../../hooks/offer/useOffer';
import { useCancellation } from '../../hooks/offer/useOfferActions';
import { useTermChoice } from '../../hooks/registry/useTerms';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const NEXT_MOVE = {
  draft: 'publish',
  published: 'close',
  closed: 'reopen',
} as const;

function SectionDetails({
  section,
}: {
  section: ManagedSection;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, status, cancelledAt } = section;
  const { cancel, stranded } = useCancellation(id);

  return (
    <Screen
      context={useTermChoice(section.termId).title}
      action={<HistoryAction id={id} />}
      footer={
        !cancelledAt && (
          <Row align="stretch">
            <Button
              fill
              variant="outline"
              label={t('common.edit')}
              onPress={() => navigate('EditSection', { id })}
            />
            <MoveButton
              key={status}
              fill
              section={section}
              move={NEXT_MOVE[status]}
            />
          </Row>
        )
      }
    >
      <ManagedSectionCard section={section} />
      {stranded.length > 0 && (
        <Card
          title={t('offer.log.fields.stranded')}
          subtitle={t('offer.cancel.strandedHint')}
        >
          {stranded.map(({ studentId, studentName, courseName }) => (
            <IconRow key={studentId + courseName} icon="link-off">
              {`${studentName} · ${courseName}`}
            </IconRow>
          ))}
        </Card>
      )}
      {status === 'draft' ? (
        <MoveButton variant="plain" section={section} move="delete" />
      ) : (
        !cancelledAt && <CancelButton section={section} cancel={cancel} />
      )}
    </Screen>
  );
}

export function SectionScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useSection(id)}>
      {section => <SectionDetails section={section} />}
    </RecordScreen>
  );
}
