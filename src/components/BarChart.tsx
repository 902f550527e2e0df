import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../config/theme';
import type { Bar } from '../types/charts';
import { Row, Stack } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

function WordedBar({ bar }: { bar: Bar }): ReactElement {
  return (
    <Stack gap="xs">
      <Row align="flex-end">
        <Text fill>{bar.label}</Text>
        <Text variant="label">{bar.figure}</Text>
      </Row>
      <ProgressBar fraction={bar.fraction} tone={bar.tone} />
      {!!bar.detail && <Text variant="caption">{bar.detail}</Text>}
    </Stack>
  );
}

/** Horizontal bars, each under its own words, so a long label wraps and nothing is cut. */
export function BarChart({
  label,
  bars,
}: {
  /** Names the chart for a screen reader. */
  label: string;
  bars: readonly Bar[];
}): ReactElement {
  return (
    <Stack role="list" aria-label={label}>
      {bars.map((bar, index) => (
        <Stack key={index} accessible={!bar.onPress} role="listitem">
          {bar.onPress ? (
            <Touchable onPress={bar.onPress} style={styles.target}>
              <WordedBar bar={bar} />
            </Touchable>
          ) : (
            <WordedBar bar={bar} />
          )}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target },
});
