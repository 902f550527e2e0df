import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  fonts,
  radii,
  sizes,
  space,
  tones,
  type Tone,
} from '../config/theme';
import type { IconName } from '../types/screens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'write' | 'disabled' | 'aria-label'
> {
  label: string;
  variant?: 'solid' | 'outline' | 'plain';
  /** The primary colour unless given. */
  tone?: Tone;
  icon?: IconName;
  /** Shares a row evenly with its neighbours. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'solid',
  tone,
  icon,
  fill,
  ...rest
}: ButtonProps): ReactElement {
  const color = tone ? tones[tone].color : colors.primary;
  const ink = variant === 'solid' ? colors.onPrimary : color;
  const surface = {
    solid: { backgroundColor: color },
    outline: [styles.outline, { borderColor: color }],
    plain: styles.plain,
  }[variant];

  return (
    <Touchable {...rest} style={[styles.button, surface, fill && styles.fill]}>
      {rest.write?.isPending ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text centered color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target + 2,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.button,
  },
  outline: { borderWidth: 1, backgroundColor: colors.card },
  plain: { paddingHorizontal: space.sm },
  fill: { flex: 1, paddingHorizontal: space.sm },
  label: { fontFamily: fonts.bold, fontSize: 16, flexShrink: 1 },
});
