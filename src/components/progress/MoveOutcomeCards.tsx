import type { MovedCourse } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, Card, Divider, IconRow, ListRow, Stack, Text } from '..';
import type { MoveOutcome } from '../../hooks/progress/usePlanMove';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function MoveOutcomeCards({
  outcome,
}: {
  outcome: MoveOutcome;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { kept, lost, lostCredits, after } = outcome;
  const credits = (count: number): string => t('plans.credits', { count });
  const factsOf = (course: MovedCourse): string =>
    [
      course.code,
      credits(course.credits),
      ...(course.inProgress ? [t('progress.states.in_progress')] : []),
    ].join(' · ');

  return (
    <>
      <Card title={t('transcript.earnedCredits')}>
        <BarChart
          label={t('transcript.earnedCredits')}
          bars={(['before', 'after'] as const).map(when => {
            const { earnedCredits, totalCredits, remainingCredits } =
              outcome[when];
            return {
              label: t(`progress.move.${when}`),
              figure: `${earnedCredits} / ${totalCredits}`,
              fraction: 1 - remainingCredits / totalCredits,
              detail: t('progress.creditsLeft', { count: remainingCredits }),
            };
          })}
        />
      </Card>
      {lost.length > 0 && (
        <Card
          title={t('progress.move.lost')}
          badge={{ label: credits(lostCredits), tone: 'bad' }}
        >
          <Text variant="caption">{t('progress.move.lostHint')}</Text>
          {lost.map(course => (
            <ListRow
              key={course.code}
              label={course.name}
              detail={factsOf(course)}
              onPress={() =>
                navigate('NewEquivalence', { fromCode: course.code })
              }
            />
          ))}
        </Card>
      )}
      {kept.length > 0 && (
        <Card
          title={t('progress.move.kept')}
          badge={{ label: credits(after.earnedCredits), tone: 'good' }}
        >
          {kept.map(course => (
            <Stack key={course.code} accessible gap="xs">
              <Divider />
              <Text variant="label">{course.name}</Text>
              <Text variant="caption">{factsOf(course)}</Text>
              {course.countsAs
                .filter(
                  next =>
                    next.code !== course.code ||
                    next.credits !== course.credits,
                )
                .map(next => (
                  <IconRow key={next.code} icon="subdirectory-arrow-right">
                    {`${next.name} · ${next.code} · ${credits(next.credits)}`}
                  </IconRow>
                ))}
            </Stack>
          ))}
        </Card>
      )}
    </>
  );
}
