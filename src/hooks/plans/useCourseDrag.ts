import { MAX_SEMESTER, routes, type Course } from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutRectangle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useOnline } from '../useOnline';
import { useApiWrite } from '../useWrite';

export const TARGET_COLUMNS = 3;
export const TARGET_ROWS = MAX_SEMESTER / TARGET_COLUMNS;

interface Point {
  x: number;
  y: number;
}

/** Positions are in the window's coordinates. */
export interface CourseDrag {
  held: Course | undefined;
  finger: SharedValue<Point>;
  /** Where the grid of semesters is, once it shows. */
  grid: SharedValue<LayoutRectangle | null>;
  canMove: boolean;
  error: Error | null;
  lift(course: Course): void;
  drop(course: Course, semester: number | null): void;
}

export function semesterAt(
  { x, y }: Point,
  grid: LayoutRectangle | null,
): number | null {
  'worklet';
  if (!grid) {
    return null;
  }
  const column = Math.floor(((x - grid.x) / grid.width) * TARGET_COLUMNS);
  const row = Math.floor(((y - grid.y) / grid.height) * TARGET_ROWS);
  const isInside =
    column >= 0 && column < TARGET_COLUMNS && row >= 0 && row < TARGET_ROWS;
  return isInside ? row * TARGET_COLUMNS + column + 1 : null;
}

export function useCourseDrag(): CourseDrag {
  const { t } = useTranslation();
  const [held, setHeld] = useState<Course>();
  const move = useApiWrite(routes.plans.updateCourse, {
    success: ({ name, semester }) => t('plans.drag.done', { name, semester }),
  });

  return {
    held,
    finger: useSharedValue({ x: 0, y: 0 }),
    grid: useSharedValue<LayoutRectangle | null>(null),
    canMove: useOnline() && !move.isPending,
    error: move.error,
    lift: course => {
      Keyboard.dismiss();
      setHeld(course);
    },
    drop: (course, semester) => {
      setHeld(undefined);
      if (semester && semester !== course.semester) {
        move.mutate({ params: { id: course.id }, body: { semester } });
      }
    },
  };
}

export function useDragGesture(
  course: Course,
  { finger, grid, canMove, lift, drop }: CourseDrag,
): PanGesture {
  return usePanGesture({
    enabled: canMove,
    // Less than a list needs to start scrolling, so the handle wins.
    minDistance: 2,
    onActivate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      finger.set({ x, y });
      scheduleOnRN(lift, course);
    },
    onUpdate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      finger.set({ x, y });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(
        drop,
        course,
        canceled ? null : semesterAt(finger.get(), grid.get()),
      );
    },
  });
}
