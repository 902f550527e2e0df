import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, tones } from '../../config/theme';
import type { CourseFocus } from '../../hooks/progress/useCourseFocus';
import { LINK_COLORS, STATE_LOOKS } from './courseLooks';

interface Point {
  x: number;
  y: number;
}

const MAX_RADIUS = 5.5;
const BOW = 14;

const DOTS = {
  passed: { fill: tones.good.color, stroke: tones.good.color },
  in_progress: { fill: tones.waiting.color, stroke: tones.waiting.color },
  open: { fill: colors.card, stroke: tones.info.color },
  locked: { fill: tones.neutral.background, stroke: colors.fieldBorder },
};

/** Within a semester it bows out, to pass the courses in between. */
function curve(from: Point, to: Point): string {
  const bend = (from.x + to.x) / 2 + (from.x === to.x ? BOW : 0);
  return `M${from.x} ${from.y}C${bend} ${from.y} ${bend} ${to.y} ${to.x} ${to.y}`;
}

/** The whole plan at a glance, a column per semester. It only repeats what the tiles say in words. */
export function PlanOverview({
  focus: { courses, chosen, links },
  height,
}: {
  focus: CourseFocus;
  height: number;
}): ReactElement {
  const [width, setWidth] = useState(0);
  // A plan may list dozens of electives that the student will never take.
  const shown = courses.filter(
    ({ id, electiveGroupId, state }) =>
      !electiveGroupId ||
      id === chosen?.id ||
      state === 'passed' ||
      state === 'in_progress',
  );
  const columns = [...new Set(shown.map(course => course.semester))].map(
    semester => shown.filter(course => course.semester === semester),
  );
  const step = height / Math.max(...columns.map(column => column.length));
  const radius = Math.min(step * 0.36, MAX_RADIUS);
  const dots = columns.flatMap((column, across) =>
    column.map((course, down) => ({
      ...course,
      link: links.get(course.id),
      x: ((across + 0.5) * width) / columns.length,
      y: height / 2 + (down - (column.length - 1) / 2) * step,
    })),
  );
  const lines = dots.flatMap(to =>
    dots
      .filter(from =>
        to.requisites.some(each => each.requiredCourseId === from.id),
      )
      .filter(from => !chosen || (from.link && to.link))
      .map(from => ({
        path: curve(from, to),
        link: to.link === 'chosen' ? from.link : to.link,
        tone: STATE_LOOKS[to.state].tone,
      })),
  );

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {lines.map(({ path, link, tone }) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={link ? LINK_COLORS[link] : tones[tone].color}
              strokeOpacity={link ? 0.8 : 0.25}
              strokeWidth={1.5}
            />
          ))}
          {dots.map(({ id, x, y, link, state }) => {
            const color = link ? LINK_COLORS[link] : colors.cardBorder;
            return (
              <Circle
                key={id}
                cx={x}
                cy={y}
                r={radius}
                {...(chosen ? { fill: color, stroke: color } : DOTS[state])}
                strokeWidth={link === 'chosen' ? 3 : 1.25}
              />
            );
          })}
        </Svg>
      )}
    </View>
  );
}
