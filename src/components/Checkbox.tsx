import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  'aria-label'?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({
  label,
  checked,
  onChange,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable
      {...rest}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
