import {
  shareOfHours,
  shortWeekdayName,
  weekdayName,
  type Section,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, Text } from '..';
import { colors, radii, sizes, space, tones } from '../../config/theme';
import type { Week } from '../../hooks/schedule/useWeek';
import { useLanguage } from '../../hooks/useLanguage';
import { ClassBlock } from './ClassBlock';

export const DAY_NAME_HEIGHT = sizes.target;

interface Props {
  week: Week;
  day: Week['days'][number];
  /** The room for its hours when the zoom is at rest. */
  width: number;
  height: number;
  onOpen(section: Section): void;
}

const percent = (share: number): `${number}%` => `${share * 100}%`;

/** Places everything in percent, so a pinch resizes the grid without a render. */
export function DayColumn({
  week: { hours, now },
  day: { weekday, blocks, lanes: flex },
  width,
  height,
  onOpen,
}: Props): ReactElement {
  const language = useLanguage();
  const isToday = now?.weekday === weekday;
  const elapsed = isToday ? shareOfHours(hours, now.minutes) : -1;

  return (
    <View
      role="group"
      aria-label={weekdayName(weekday, language)}
      style={[layout.fill, { flex }]}
    >
      <View aria-hidden style={[styles.name, isToday && styles.today]}>
        <Text
          variant="label"
          centered
          allowFontScaling={false}
          color={isToday ? colors.onPrimary : undefined}
        >
          {shortWeekdayName(weekday, language)}
        </Text>
      </View>
      <View style={layout.fill}>
        {hours.map(hour => (
          <View key={hour} style={[styles.hour, isToday && styles.hourToday]} />
        ))}
        {blocks.map(({ time, lane, lanes }) => {
          const top = shareOfHours(hours, time.startMin);
          const length = shareOfHours(hours, time.endMin) - top;
          return (
            <ClassBlock
              key={`${time.startMin} ${lane}`}
              meeting={time}
              width={width / lanes}
              height={height * length}
              place={{
                top: percent(top),
                height: percent(length),
                left: percent(lane / lanes),
                width: percent(1 / lanes),
              }}
              onPress={() => onOpen(time.section)}
            />
          );
        })}
        {elapsed >= 0 && elapsed <= 1 && (
          <View testID="now" style={[styles.now, { top: percent(elapsed) }]} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  name: {
    height: DAY_NAME_HEIGHT - 2 * space.sm,
    marginVertical: space.sm,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.primary },
  hour: { flex: 1, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  hourToday: { backgroundColor: colors.inset },
  now: {
    position: 'absolute',
    width: '100%',
    height: 2,
    backgroundColor: tones.bad.color,
    pointerEvents: 'none',
  },
});
