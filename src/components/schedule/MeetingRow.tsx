import { clockTime, weekdayName, type Section } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stack, Text, Touchable } from '..';
import { accents, radii, sizes, space } from '../../config/theme';
import type { WeekMeeting } from '../../hooks/schedule/useWeek';
import { useLanguage } from '../../hooks/useLanguage';

export function MeetingRow({
  meeting,
  onOpen,
}: {
  meeting: WeekMeeting;
  onOpen(section: Section): void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { section, weekday, roomName, accent, dates, isOff } = meeting;
  return (
    <Touchable onPress={() => onOpen(section)} style={styles.row}>
      <Stack gap="none" align="flex-end">
        <Text variant="label">{clockTime(meeting.startMin)}</Text>
        <Text variant="caption">{clockTime(meeting.endMin)}</Text>
      </Stack>
      <View style={[styles.bar, { backgroundColor: accents[accent].color }]} />
      <Stack gap="none" fill>
        <Text variant="label">{section.courseName}</Text>
        <Text variant="caption">
          {`${roomName ?? t('offer.lacks.room')} · ${t('schedule.groupNamed', { label: section.groupLabel })}`}
        </Text>
        {!!dates && (
          <Text variant="caption">{`${weekdayName(weekday, language)} · ${dates}`}</Text>
        )}
        {isOff && (
          <Text variant="tag" tone="waiting">
            {t('schedule.notThisWeek')}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.target,
    paddingVertical: space.xs,
  },
  bar: { width: 4, borderRadius: radii.pill },
});
