import {
  weekFigures,
  type OfferedSection,
  type Preferences,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Note, Row, Stack, Text } from '..';
import type { Timetables } from '../../hooks/planner/useTimetables';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  found: Timetables;
  shown: OfferedSection[];
  preferences: Preferences;
}

/** Which timetable is shown and how it meets the preferences, between the buttons that turn to others. */
export function TimetablePager({
  found: { place, timetables, turn },
  shown,
  preferences,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = weekFigures(
    shown.flatMap(section => section.slots),
    preferences,
  );
  const inHours = (
    figure: 'gapMinutes' | 'earlyMinutes' | 'blockedMinutes',
  ): string =>
    t(`planner.figures.${figure}`, {
      hours: format.number(figures[figure] / 60),
    });
  const summary = [
    t('planner.figures.days', { count: figures.days }),
    figures.gapMinutes ? inHours('gapMinutes') : t('planner.figures.noGaps'),
  ];

  return (
    <>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('planner.previous')}
          disabled={place === 0}
          onPress={() => turn(-1)}
        />
        <Stack fill gap="none" aria-live="polite">
          <Text variant="title" centered>
            {t('planner.place', { place: place + 1, total: timetables.length })}
          </Text>
          <Text centered>{summary.join(' · ')}</Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('planner.next')}
          disabled={place === timetables.length - 1}
          onPress={() => turn(1)}
        />
      </Row>
      {(['blockedMinutes', 'earlyMinutes'] as const)
        .filter(figure => figures[figure] > 0)
        .map(figure => (
          <Note key={figure} tone="waiting">
            {inHours(figure)}
          </Note>
        ))}
    </>
  );
}
