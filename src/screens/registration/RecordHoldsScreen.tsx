import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton, ListScreen } from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import { HoldCard } from '../../components/registration/HoldCard';
import { useHolds, usePlaceHold } from '../../hooks/registration/useHolds';
import { useStudentRecord } from '../../hooks/registry/useStudentRecords';

export function RecordHoldsScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const place = usePlaceHold(id);
  return (
    <ListScreen
      context={useStudentRecord(id).data?.fullName}
      action={<HistoryAction id={id} />}
      list={useHolds({ recordId: id })}
      renderItem={hold => <HoldCard hold={hold} />}
      empty={{ icon: 'lock-open', message: t('registration.holds.noneHere') }}
      footer={
        <DecisionButton
          icon="lock-outline"
          label={t('registration.holds.place')}
          decision={{
            title: t('registration.holds.placeTitle'),
            summary: t('registration.holds.placeSummary'),
            confirmLabel: t('registration.holds.place'),
            tone: 'bad',
            comment: { label: t('common.reason'), required: true },
            onConfirm: place,
          }}
        />
      }
    />
  );
}
