import {
  PASSING_SCORE,
  scoreText,
  type DegreeProgress,
  type Transcript,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BarChart,
  Card,
  Divider,
  IconRow,
  LineChart,
  QueryView,
  Stack,
  Text,
} from '..';
import { averageText } from '../../hooks/transcript/wording';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import type { Loadable } from '../../types/loadable';
import { STATE_LOOKS } from './courseLooks';

function AveragesCard({
  transcript: { terms, cumulativeAverage },
}: {
  transcript: Transcript;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const title = t('progress.figures.averages');
  const points = terms.flatMap(({ name, average }) =>
    average === null
      ? []
      : { label: name, value: average, figure: averageText(average, format) },
  );
  return points.length > 0 ? (
    <Card
      title={title}
      subtitle={`${t('transcript.cumulativeAverage')}: ${averageText(cumulativeAverage, format)}`}
    >
      <LineChart
        label={title}
        points={points}
        reference={{
          value: PASSING_SCORE,
          figure: scoreText(PASSING_SCORE, language),
        }}
      />
    </Card>
  ) : (
    <Card title={title} subtitle={t('progress.figures.noAverages')} />
  );
}

function RemainingCard({
  progress: { courses, missingCourses },
}: {
  progress: DegreeProgress;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('progress.coursesLeft', { count: missingCourses })}>
      {(['in_progress', 'open', 'locked'] as const).map(state => {
        const names = courses
          .filter(course => course.state === state && !course.electiveGroupId)
          .map(({ name }) => name);
        return (
          names.length > 0 && (
            <Stack key={state} gap="xs">
              <Divider />
              <IconRow {...STATE_LOOKS[state]}>
                {t(`progress.counts.${state}`, { count: names.length })}
              </IconRow>
              {names.map((name, index) => (
                <Text key={index}>{name}</Text>
              ))}
            </Stack>
          )
        );
      })}
    </Card>
  );
}

export function ProgressFigures({
  progress,
  transcript,
}: {
  progress: DegreeProgress;
  transcript: Loadable<Transcript>;
}): ReactElement {
  const { t } = useTranslation();
  const title = t('transcript.earnedCredits');
  return (
    <>
      <QueryView query={transcript}>
        {shown => <AveragesCard transcript={shown} />}
      </QueryView>
      <Card title={title}>
        <BarChart
          label={title}
          bars={progress.parts.map(
            ({ name, earnedCredits, requiredCredits, remainingCredits }) => ({
              label: name ?? t('progress.figures.required'),
              figure: `${earnedCredits} / ${requiredCredits}`,
              ...(remainingCredits > 0
                ? {
                    fraction: earnedCredits / requiredCredits,
                    detail: t('progress.creditsLeft', {
                      count: remainingCredits,
                    }),
                  }
                : { fraction: 1, tone: 'good' }),
            }),
          )}
        />
      </Card>
      {progress.missingCourses > 0 && <RemainingCard progress={progress} />}
    </>
  );
}
