import type { StudentRecord } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, DecisionButton, Note, QueryView } from '..';
import { useStatusChange } from '../../hooks/progress/useStatusChange';

export function StatusButton({
  record,
}: {
  record: StudentRecord;
}): ReactElement {
  const { t } = useTranslation();
  const { statuses, status, choose, dropped, change } = useStatusChange(record);
  const title = t('progress.status.title');
  const choice = (
    <>
      <Chips
        wrap
        label={t('registry.log.fields.status')}
        options={statuses.map(value => ({
          value,
          label: t(`registry.log.values.status.${value}`),
        }))}
        value={status}
        onChange={choose}
      />
      <QueryView query={dropped}>
        {names =>
          names.length > 0 && (
            <Note tone="waiting">
              {`${t('progress.status.drops', { count: names.length, courses: names.join(', ') })} ${t('common.irreversible')}`}
            </Note>
          )
        }
      </QueryView>
    </>
  );
  return (
    <DecisionButton
      variant="outline"
      label={title}
      decision={{
        title,
        summary: t('progress.status.summary'),
        confirmLabel: t('progress.status.confirm'),
        comment: { label: t('common.reason'), required: true },
        children: choice,
        onConfirm: change,
      }}
    />
  );
}
