import {
  finalScoreOf,
  PASSING_SCORE,
  scoreText,
  type WeightedScore,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Stack, Text } from '..';
import { useLanguage } from '../../hooks/useLanguage';
import { verdictBadge } from '../transcript/verdict';
import { RosterRow, type RosterPlace } from './RosterRow';

export function FinalRow({
  scores,
  ...place
}: RosterPlace & { scores: WeightedScore[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const final = finalScoreOf(scores);
  const blanks = scores.filter(({ score }) => score === null).length;
  const { result } = place.student;
  const remarks = [
    blanks > 0 && t('grades.finals.blanks', { count: blanks }),
    result &&
      result.finalScore !== final &&
      t('grades.finals.standing', {
        score: scoreText(result.finalScore, language),
      }),
  ];

  return (
    <RosterRow {...place} remark={remarks.filter(Boolean).join(' · ')}>
      <Stack gap="none" align="center">
        <Text variant="figure">{scoreText(final, language)}</Text>
        {final === null ? (
          <Badge label={t('grades.finals.pending')} tone="neutral" />
        ) : (
          <Badge {...verdictBadge(final >= PASSING_SCORE, t)} />
        )}
      </Stack>
    </RosterRow>
  );
}
