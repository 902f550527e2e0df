import type { StudentRecord } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  DecisionButton,
  EmptyState,
  QueryView,
  RecordScreen,
  Screen,
  shownData,
} from '../../components';
import { MoveOutcomeCards } from '../../components/progress/MoveOutcomeCards';
import { usePlanMove } from '../../hooks/progress/usePlanMove';
import { useStudentRecord } from '../../hooks/registry/useStudentRecords';

function PlanMove({ record }: { record: StudentRecord }): ReactElement {
  const { t } = useTranslation();
  const { versions, target, choose, outcome, move } = usePlanMove(record);
  const shown = shownData(outcome);
  const title = t('progress.move.to', { version: target?.version });

  const footer = target && shown && (
    <DecisionButton
      label={title}
      decision={{
        title,
        summary: t('progress.move.summary', {
          kept: shown.after.earnedCredits,
          lost: shown.lostCredits,
        }),
        confirmLabel: t('progress.move.confirm'),
        comment: { label: t('common.reason'), required: true },
        onConfirm: reason => move(target.id, reason),
      }}
    />
  );

  return (
    <Screen context={record.fullName} footer={footer}>
      {versions && target && (
        <Chips
          label={t('progress.log.fields.planVersion')}
          options={versions.map(({ id, version }) => ({
            value: id,
            label: t('progress.move.versions', {
              from: record.planVersion,
              to: version,
            }),
          }))}
          value={target.id}
          onChange={choose}
        />
      )}
      {versions?.length === 0 ? (
        <EmptyState icon="swap-horiz" message={t('progress.move.empty')} />
      ) : (
        <QueryView query={outcome}>
          {data => <MoveOutcomeCards outcome={data} />}
        </QueryView>
      )}
    </Screen>
  );
}

export function PlanMoveScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useStudentRecord(id)}>
      {record => <PlanMove record={record} />}
    </RecordScreen>
  );
}
