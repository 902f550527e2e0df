import {
  importNames,
  type ImportStatus,
  type ImportSummary,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Note, ProgressBar, Row, Stack, Text } from '..';
import type { Tone } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';

const TONES: Record<ImportStatus, Tone> = {
  running: 'waiting',
  done: 'good',
  failed: 'bad',
};
const COUNTS = [
  ['added', 'good'],
  ['changed', 'info'],
  ['unchanged', 'neutral'],
] as const;

export function ImportCard({
  summary,
  onPress,
}: {
  summary: ImportSummary;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { number, dateTime } = useFormat();
  const kindName = importNames[useLanguage()][summary.kind];
  const { status, totalRows, doneRows } = summary;
  const mode = summary.dryRun ? 'preview' : 'real';

  return (
    <Card
      title={summary.fileName}
      subtitle={`${kindName} · ${dateTime(summary.createdAt)}`}
      badge={{
        label: t(`imports.${mode}.${status}`),
        tone: summary.dryRun && status === 'done' ? 'info' : TONES[status],
      }}
      onPress={onPress}
    >
      {status === 'running' && (
        <>
          <ProgressBar fraction={doneRows / totalRows} />
          <Text>
            {totalRows > 0
              ? t('imports.progress', {
                  done: number(doneRows),
                  total: number(totalRows),
                })
              : t('imports.reading')}
          </Text>
        </>
      )}
      {status === 'done' && (
        <Row align="flex-start">
          {COUNTS.map(([count, tone]) => (
            <Stack key={count} fill gap="none">
              <Text
                variant="figure"
                tone={summary[count] > 0 ? tone : 'neutral'}
              >
                {number(summary[count])}
              </Text>
              <Text variant="caption">{t(`imports.groups.${count}`)}</Text>
            </Stack>
          ))}
        </Row>
      )}
      {status === 'failed' && !onPress && (
        <Note tone="bad">{t('imports.nothingSaved')}</Note>
      )}
    </Card>
  );
}
