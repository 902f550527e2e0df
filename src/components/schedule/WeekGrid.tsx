import { clockTime, type Section } from '@aulario/contract';
import { useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { cardSurface, layout, Text } from '..';
import { sizes, space } from '../../config/theme';
import type { GridZoom } from '../../hooks/schedule/useGridZoom';
import type { Week } from '../../hooks/schedule/useWeek';
import { DAY_NAME_HEIGHT, DayColumn } from './DayColumn';

interface Props {
  week: Week;
  zoom: GridZoom;
  /** Squeezes the days into its width, which leaves sideways drags to its parent. */
  fitted?: boolean;
  onOpen(section: Section): void;
}

// Names lack width more than height, so hours grow more slowly than days.
function hourHeightAt(zoom: number): number {
  'worklet';
  return 36 + 18 * zoom;
}

export function WeekGrid({ week, zoom, fitted, onOpen }: Props): ReactElement {
  const { live, settled, pinch } = zoom;
  const [width, setWidth] = useState(0);
  const hourCount = week.hours.length;
  // A crowded week scrolls sideways rather than make a class too narrow to tap.
  const laneCount = week.days.reduce((sum, day) => sum + day.lanes, 0);
  const laneWidth = Math.max(width / laneCount, fitted ? 0 : sizes.target);
  const liveHeight = useAnimatedStyle(() => ({
    height: DAY_NAME_HEIGHT + hourCount * hourHeightAt(live.get()) + space.md,
  }));
  const liveWidth = useAnimatedStyle(() => ({
    width: laneCount * laneWidth * live.get(),
  }));

  // Days widen around today, or around wherever the person has scrolled since.
  const days = useRef<ScrollView>(null);
  const today = week.days.findIndex(day => day.weekday === week.now?.weekday);
  const scrolled = useRef(Math.max(today, 0) / (week.days.length - 1));

  const measure = (event: LayoutChangeEvent): void =>
    setWidth(event.nativeEvent.layout.width);
  const columns = week.days.map(day => (
    <DayColumn
      key={day.weekday}
      week={week}
      day={day}
      width={day.lanes * laneWidth * settled}
      height={hourCount * hourHeightAt(settled)}
      onOpen={onOpen}
    />
  ));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <Animated.View style={[cardSurface, styles.grid, liveHeight]}>
        <View aria-hidden style={styles.hours}>
          {week.hours.map(hour => (
            <Text
              key={hour}
              variant="caption"
              centered
              fill
              allowFontScaling={false}
            >
              {clockTime(hour * 60).slice(0, 2)}
            </Text>
          ))}
        </View>
        {fitted ? (
          <View onLayout={measure} style={[layout.row, layout.fill]}>
            {columns}
          </View>
        ) : (
          <ScrollView
            ref={days}
            horizontal
            scrollEventThrottle={16}
            onLayout={measure}
            onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
              if (contentSize.width > width * 1.1) {
                scrolled.current =
                  contentOffset.x / (contentSize.width - width);
              }
            }}
            onContentSizeChange={contentWidth =>
              days.current?.scrollTo({
                x: scrolled.current * (contentWidth - width),
                animated: false,
              })
            }
          >
            <Animated.View style={[layout.row, liveWidth]}>
              {columns}
            </Animated.View>
          </ScrollView>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    paddingRight: 2,
    paddingBottom: space.md,
  },
  // Raised by half a line, so that each hour stands beside its rule.
  hours: { width: 24, paddingTop: DAY_NAME_HEIGHT, top: -9 },
});
