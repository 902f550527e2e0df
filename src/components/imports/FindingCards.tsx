import type { ImportRemark, PreviewedRow } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, Stack, Text } from '..';

export function RemarkCard({
  remark: { row, column, value, detail },
  isFault,
}: {
  remark: ImportRemark;
  isFault: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const place = [row && t('imports.row', { row }), column]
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
        label: t('imports.row', { row }),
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
