import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../config/theme';
import type { WriteState } from '../types/loadable';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  'aria-label'?: string;
  checked: boolean;
  onChange(checked: boolean): void;
  /** Shown under the label. */
  detail?: ReactNode;
  /** Given when a tick writes at once. */
  write?: WriteState;
}

export function Checkbox({
  label,
  checked,
  onChange,
  detail,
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
      <Stack gap="none" style={styles.label}>
        <Text>{label}</Text>
        {detail}
      </Stack>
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
