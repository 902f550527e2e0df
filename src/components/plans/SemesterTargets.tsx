import type { Course } from '@aulario/contract';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout, Stack, Text } from '..';
import {
  accents,
  colors,
  radii,
  shadows,
  sizes,
  space,
} from '../../config/theme';
import {
  semesterAt,
  TARGET_COLUMNS,
  TARGET_ROWS,
  type CourseDrag,
} from '../../hooks/plans/useCourseDrag';
import { SEMESTERS } from '../../hooks/plans/usePlanOutline';

const HELD_WIDTH = 190;
// The held course rides above the finger, which would hide it.
const HELD_LIFT = 88;

interface Props {
  course: Course;
  drag: CourseDrag;
  creditsIn(semester: number): number;
}

function Target({
  course,
  drag: { finger, grid },
  creditsIn,
  semester,
}: Props & { semester: number }): ReactElement {
  const { t } = useTranslation();
  const highlight = useAnimatedStyle(() =>
    semesterAt(finger.get(), grid.get()) === semester
      ? {
          borderColor: colors.primary,
          backgroundColor: accents.indigo.background,
        }
      : { borderColor: colors.cardBorder, backgroundColor: colors.card },
  );
  return (
    <View aria-label={t('plans.drag.target', { semester })} style={styles.cell}>
      <Animated.View style={[styles.target, highlight]}>
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {semester}
        </Text>
        <Text variant="caption" centered maxFontSizeMultiplier={1.3}>
          {t('plans.credits', { count: creditsIn(semester) })}
        </Text>
        {semester === course.semester && (
          <Text variant="tag" tone="info" centered maxFontSizeMultiplier={1.3}>
            {t('plans.drag.here')}
          </Text>
        )}
      </Animated.View>
    </View>
  );
}

/** Covers the editor while a course is held, so every semester is in reach without scrolling. */
export function SemesterTargets(props: Props): ReactElement {
  const { t } = useTranslation();
  const { finger, grid } = props.drag;
  const gridView = useRef<ComponentRef<typeof View>>(null);
  const measureGrid = (): void =>
    gridView.current?.measureInWindow((x, y, width, height) =>
      grid.set({ x, y, width, height }),
    );

  const besideFinger = useAnimatedStyle(() => {
    const origin = grid.get();
    const { x, y } = finger.get();
    return {
      opacity: origin ? 1 : 0,
      transform: [
        {
          translateX: Math.max(0, x - (origin?.x ?? 0) - HELD_WIDTH + space.xl),
        },
        { translateY: y - (origin?.y ?? 0) - HELD_LIFT },
      ],
    };
  });

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.cover]}>
      <View style={[layout.column, layout.fill]}>
        <Stack gap="none">
          <Text variant="heading">{t('plans.drag.title')}</Text>
          <Text variant="caption">{t('plans.drag.cancelHint')}</Text>
        </Stack>
        <View ref={gridView} onLayout={measureGrid} style={styles.grid}>
          {SEMESTERS.map(semester => (
            <Target key={semester} {...props} semester={semester} />
          ))}
          <Animated.View style={[styles.held, besideFinger]}>
            <Text variant="label" color={colors.onPrimary} numberOfLines={2}>
              {props.course.name}
            </Text>
          </Animated.View>
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  cover: { zIndex: 2, pointerEvents: 'none', backgroundColor: colors.page },
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    // No target lies under the handles, so a swipe that starts on one by accident moves nothing.
    marginRight: sizes.target + space.lg,
  },
  cell: {
    flexGrow: 1,
    width: `${Math.floor(100 / TARGET_COLUMNS)}%`,
    height: `${100 / TARGET_ROWS}%`,
    padding: space.xs,
  },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.card,
  },
  held: {
    position: 'absolute',
    width: HELD_WIDTH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
});
