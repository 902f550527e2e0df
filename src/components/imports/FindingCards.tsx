import type { PreviewedRow } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, Stack, Text } from '..';
import { rowRanges, type RemarkGroup } from '../../hooks/imports/groupRemarks';

export function RemarkCard({
  remark: { rows, column, value, detail },
  isFault,
}: {
  remark: RemarkGroup;
  isFault: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const count = rows.length;
  const place = [
    count > 0 && t('imports.rows', { count, row: rows[0] }),
    column,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      title={place || undefined}
      subtitle={value && t('imports.says', { value })}
    >
      <IconRow
        icon={isFault ? 'error-outline' : 'info-outline'}
        tone={isFault ? 'bad' : 'waiting'}
      >
        {detail}
      </IconRow>
      {count > 1 && (
        <Text variant="caption">
          {t('imports.inRows', { rows: rowRanges(rows) })}
        </Text>
      )}
    </Card>
  );
}

export function PreviewedRowCard({
  row: { row, label, outcome, values },
}: {
  row: PreviewedRow;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={label}
      badge={{
        label: t('imports.rows', { count: 1, row }),
        tone: outcome === 'added' ? 'good' : 'info',
      }}
    >
      <Stack gap="none">
        {values
          .filter(value => value.old || value.new !== label)
          .map(value => (
            <Text key={value.column}>
              {`${value.column}: ${value.old ? `${value.old} → ` : ''}`}
              <Text variant="label">{value.new || t('common.none')}</Text>
            </Text>
          ))}
      </Stack>
    </Card>
  );
}
