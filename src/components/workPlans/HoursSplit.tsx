import {
  hourKinds,
  MAX_WEEKLY_HOURS,
  totalHours,
  type WeeklyHours,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconPlate, Row, Stack, Text } from '..';
import { accents, colors, radii } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';

const LOOKS = {
  teachingH: { name: 'school', ...accents.indigo },
  researchH: { name: 'science', ...accents.green },
  extensionH: { name: 'diversity-3', ...accents.violet },
  adminH: { name: 'work-outline', ...accents.amber },
} as const;

/** Its colour is that of its part of the bar. */
export function HoursIcon({ kind }: { kind: keyof WeeklyHours }): ReactElement {
  return <IconPlate {...LOOKS[kind]} />;
}

/** The total, over a bar of the split whose full width is the weekly limit. */
export function HoursBar({ hours }: { hours: WeeklyHours }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const total = totalHours(hours);
  const whole = Math.max(total, MAX_WEEKLY_HOURS);
  return (
    <Stack gap="xs">
      <Text
        aria-live="polite"
        variant="title"
        tone={total > MAX_WEEKLY_HOURS ? 'bad' : undefined}
      >
        {t('workPlans.total', {
          total: number(total),
          limit: MAX_WEEKLY_HOURS,
        })}
      </Text>
      <Row aria-hidden gap="none" align="stretch" style={styles.track}>
        {hourKinds
          .filter(kind => hours[kind] > 0)
          .map(kind => (
            <View
              key={kind}
              style={[
                styles.part,
                {
                  width: `${(hours[kind] / whole) * 100}%`,
                  backgroundColor: LOOKS[kind].color,
                },
              ]}
            />
          ))}
      </Row>
    </Stack>
  );
}

export function HoursSplit({ hours }: { hours: WeeklyHours }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <HoursBar hours={hours} />
      <Stack role="list" gap="sm">
        {hourKinds.map(kind => (
          <Row key={kind} accessible role="listitem" gap="md">
            <HoursIcon kind={kind} />
            <Text fill>{t(`workPlans.log.fields.${kind}`)}</Text>
            <Text variant="label">
              {t('workPlans.hours', { hours: hours[kind] })}
            </Text>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 14,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.cardBorder,
  },
  part: { borderRightWidth: 2, borderColor: colors.card },
});
