import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../config/theme';
import type { WriteState } from '../types/loadable';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  /** Given when the switch writes at once, rather than with its form. */
  write?: WriteState;
}

/** The whole row is the switch, which makes a larger target than the platform's. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  write,
}: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      write={write}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="none" fill>
        <Text variant="label">{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
  },
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
