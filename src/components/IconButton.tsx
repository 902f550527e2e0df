import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../config/theme';
import type { IconName } from '../types/screens';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'onPress' | 'write' | 'disabled'> {
  icon: IconName;
  label: string;
  color?: string;
  /** Without the frame that header buttons have. */
  plain?: boolean;
  busy?: boolean;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  color = colors.primary,
  plain,
  busy,
  children,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.target, !plain && styles.frame]}
    >
      {busy || rest.write?.isPending ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
