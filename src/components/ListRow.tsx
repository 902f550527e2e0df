import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../config/theme';
import type { IconName } from '../types/screens';
import { Icon, IconPlate } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  icon?: IconName;
  /** A chevron unless given. */
  trailing?: ReactNode;
}

/** A line in a card or a sheet that opens or chooses something. */
export function ListRow({
  label,
  detail,
  icon,
  trailing = <Icon name="chevron-right" color={colors.muted} />,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable {...rest} style={styles.row}>
      {icon && <IconPlate name={icon} />}
      <Stack gap="none" fill>
        <Text variant="label">{label}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </Stack>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.field,
    paddingVertical: space.xs,
  },
});
