import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useOnline } from '../hooks/useOnline';
import type { WriteState } from '../types/loadable';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  /** Marks a control that writes: it is disabled offline, and while the write is under way. */
  write?: WriteState;
}

/** Everything that can be tapped is one of these. */
export function Touchable({
  style,
  write,
  disabled,
  onPress,
  role = 'button',
  ...rest
}: TouchableProps): ReactElement {
  const online = useOnline();
  const isDisabled = !!disabled || (!!write && (!online || write.isPending));
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={isDisabled}
      aria-busy={write?.isPending}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
