import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../config/theme';

/** Decorates a figure that is also given in words. `fraction` runs from 0 to 1. */
export function ProgressBar({
  fraction,
  tone,
}: {
  fraction: number;
  tone?: Tone;
}): ReactElement {
  const width = `${Math.min(fraction || 0, 1) * 100}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.bar,
          { width, backgroundColor: tone ? tones[tone].color : colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 1,
    minWidth: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBorder,
  },
  bar: { height: 8, borderRadius: radii.pill },
});
