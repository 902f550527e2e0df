import type { ReactElement } from 'react';
import type { Tone } from '../config/theme';
import { Row, Stack } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export interface Bar {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** The figure in words, such as `4.2` or `6 / 12`. */
  figure: string;
  detail?: string;
  tone?: Tone;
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
        <Stack key={index} accessible role="listitem" gap="xs">
          <Row align="flex-end">
            <Text fill>{bar.label}</Text>
            <Text variant="label">{bar.figure}</Text>
          </Row>
          <ProgressBar fraction={bar.fraction} tone={bar.tone} />
          {!!bar.detail && <Text variant="caption">{bar.detail}</Text>}
        </Stack>
      ))}
    </Stack>
  );
}
