import type { TranscriptTerm } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '..';
import { averageText, resultFacts } from '../../hooks/transcript/wording';
import { useFormat } from '../../hooks/useFormat';
import { ScoreRow } from './ScoreRow';
import { verdictBadge } from './verdict';

export function TermResultsCard({
  term: { name, average, results },
}: {
  term: TranscriptTerm;
}): ReactElement {
  const { t } = useTranslation();
  const label = `${t('transcript.average')} ${averageText(average, useFormat())}`;
  return (
    <Card
      title={t('registry.termNamed', { name })}
      badge={average === null ? undefined : { label, tone: 'info' }}
    >
      {results.map((result, index) => (
        <ScoreRow
          key={index}
          label={result.courseName}
          detail={resultFacts(result, t)}
          score={result.finalScore}
          standing={verdictBadge(result.passed, t)}
        >
          {result.external && (
            <Text variant="tag" tone="info">
              {t('transcript.external')}
            </Text>
          )}
        </ScoreRow>
      ))}
    </Card>
  );
}
