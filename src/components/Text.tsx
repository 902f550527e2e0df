import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { tones, typography, type Tone } from '../config/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  color?: string;
  centered?: boolean;
  /** Takes the room left in a row, and wraps within it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color = tone && tones[tone].color,
  centered,
  fill,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[
        variants[variant],
        color !== undefined && { color },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
