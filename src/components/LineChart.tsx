import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Polygon,
  Polyline,
  Text,
} from 'react-native-svg';
import { colors, fonts } from '../config/theme';

export interface ChartPoint {
  label: string;
  value: number;
  /** The value in words, such as `3.85`. */
  figure: string;
}

interface Props {
  /** Names the chart for a screen reader, which then hears every point. */
  label: string;
  points: readonly ChartPoint[];
  /** A dashed level to read the line against. The scale always includes it. */
  reference?: Omit<ChartPoint, 'label'>;
}

const HEIGHT = 168;
const FONT_SIZE = 12;
const MAX_FONT_SCALE = 1.6;
/** The room that one point's words take, in font sizes. */
const LABEL_WIDTH = 4;

export function LineChart({ label, points, reference }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const fontSize =
    FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const room = fontSize * LABEL_WIDTH;
  const floor = HEIGHT - fontSize * 2;

  const values = [...points, ...(reference ? [reference] : [])].map(
    ({ value }) => value,
  );
  const highest = Math.max(...values);
  const span = highest - Math.min(...values) || 1;
  const yOf = (value: number): number =>
    fontSize * 2 + ((highest - value) / span) * (floor - fontSize * 3);

  const plotWidth = width - room * (reference ? 1.4 : 1);
  const step = plotWidth / Math.max(points.length - 1, 1);
  const left = points.length > 1 ? width - plotWidth - room / 2 : width / 2;
  const placed = points.map((point, index) => ({
    ...point,
    x: left + index * step,
    y: yOf(point.value),
    // Counted from the end, so the latest point keeps its words when they crowd.
    isWorded: (points.length - 1 - index) % Math.ceil(room / step) === 0,
  }));
  const line = placed.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${points.map(point => `${point.label}: ${point.figure}`).join('; ')}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {plotWidth > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <G fontSize={fontSize} fontFamily={fonts.regular} fill={colors.muted}>
            <Polygon
              points={`${left},${floor} ${line} ${placed[placed.length - 1]?.x ?? left},${floor}`}
              fill={colors.primaryTint}
            />
            {reference && (
              <>
                <Text y={yOf(reference.value) + fontSize / 3}>
                  {reference.figure}
                </Text>
                <Line
                  x1={room / 2}
                  x2={width}
                  y1={yOf(reference.value)}
                  y2={yOf(reference.value)}
                  stroke={colors.fieldBorder}
                  strokeDasharray="4 4"
                />
              </>
            )}
            <Polyline
              points={line}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {placed.map(({ x, y, ...point }) => (
              <Fragment key={x}>
                <Circle cx={x} cy={y} r={4} fill={colors.primary} />
                {point.isWorded && (
                  <G textAnchor="middle">
                    <Text
                      x={x}
                      y={y - 10}
                      fontFamily={fonts.bold}
                      fill={colors.strong}
                    >
                      {point.figure}
                    </Text>
                    <Text x={x} y={HEIGHT - fontSize / 2}>
                      {point.label}
                    </Text>
                  </G>
                )}
              </Fragment>
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
