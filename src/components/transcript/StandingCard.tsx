import type { Transcript } from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ProgressBar, Row, Stack, Text } from '..';
import { averageText, creditsText } from '../../hooks/transcript/wording';
import { useFormat } from '../../hooks/useFormat';

export function StandingCard({
  transcript,
}: {
  transcript: Transcript;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { record, cumulativeAverage, earnedCredits } = transcript;
  return (
    record && (
      <Card
        title={record.fullName}
        subtitle={`${record.programName} · ${record.studentCode}`}
      >
        <Row wrap align="flex-end" style={styles.figures}>
          <Stack accessible gap="none">
            <Text variant="display">
              {averageText(cumulativeAverage, format)}
            </Text>
            <Text variant="caption">{t('transcript.cumulativeAverage')}</Text>
          </Stack>
          <Stack accessible gap="none">
            <Text variant="figure">{creditsText(transcript)}</Text>
            <Text variant="caption">{t('transcript.earnedCredits')}</Text>
          </Stack>
        </Row>
        <ProgressBar fraction={earnedCredits / record.totalCredits} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
});
