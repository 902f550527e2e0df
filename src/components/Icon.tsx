import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../config/theme';
import type { IconName } from '../types/screens';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({
  name,
  size = sizes.icon,
  color = colors.primary,
}: Props): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}

export function IconPlate({
  name,
  color,
  background = colors.primaryTint,
}: Omit<Props, 'size'> & { background?: string }): ReactElement {
  return (
    <View style={[styles.plate, { backgroundColor: background }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: 38,
    height: 38,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
