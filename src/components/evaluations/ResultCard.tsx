import { MAX_RATING, type SectionEvaluation } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, ProgressBar, Row, Stack, Text } from '..';
import { useFormat } from '../../hooks/useFormat';
import { EvaluatedSectionCard } from './EvaluatedSectionCard';

export function ResultCard({
  result,
  onPress,
}: {
  result: SectionEvaluation;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { overall, responses } = result;
  return (
    <EvaluatedSectionCard section={result} onPress={onPress}>
      {overall && responses ? (
        <Row gap="md">
          <Text variant={onPress ? 'figure' : 'display'}>
            {number(overall, 2)}
          </Text>
          <Stack fill gap="xs">
            <Text variant="caption">
              {t('evaluations.results.covers', { responses, top: MAX_RATING })}
            </Text>
            <ProgressBar fraction={overall / MAX_RATING} />
          </Stack>
        </Row>
      ) : (
        onPress && (
          <IconRow icon="lock-outline">
            {t('evaluations.results.notEnough')}
          </IconRow>
        )
      )}
    </EvaluatedSectionCard>
  );
}
