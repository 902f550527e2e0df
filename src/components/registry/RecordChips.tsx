import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '..';
import type { RecordChoice } from '../../hooks/registry/useRecordChoice';

/** Hidden from a student with only one record. */
export function RecordChips({
  choice: { records, record, choose },
}: {
  choice: RecordChoice;
}): ReactNode {
  const { t } = useTranslation();
  const options = (records.data ?? []).map(({ id, programName, termName }) => ({
    value: id,
    label: `${programName} · ${termName}`,
  }));
  return (
    record &&
    options.length > 1 && (
      <Chips
        label={t('registry.program')}
        options={options}
        value={record.id}
        onChange={choose}
      />
    )
  );
}
