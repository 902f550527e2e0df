import { scoreSoFar } from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, shownData } from '..';
import { useMyGrades } from '../../hooks/transcript/useMyGrades';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ScoreRow } from './ScoreRow';
import { verdictBadge } from './verdict';

/** Appears with the term's first score. */
export function MyGradesCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { choice, courses } = useMyGrades();
  const scored = (shownData(courses) ?? [])
    .map(course => ({
      ...course,
      score: course.result?.finalScore ?? scoreSoFar(course.assessments),
    }))
    .filter(({ score }) => score !== null);
  const soFar = {
    label: t('transcript.grades.soFar'),
    tone: 'neutral',
  } as const;

  return (
    scored.length > 0 && (
      <Card
        title={t('transcript.grades.title')}
        subtitle={choice.term?.current ? undefined : choice.term?.name}
        onPress={() => navigate('MyGrades')}
      >
        {scored.map(({ id, courseName, score, result }) => (
          <ScoreRow
            key={id}
            label={courseName}
            score={score}
            standing={result ? verdictBadge(result.passed, t) : soFar}
          />
        ))}
      </Card>
    )
  );
}
