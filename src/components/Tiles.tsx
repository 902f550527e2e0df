import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { accents, colors, radii, space, type Accent } from '../config/theme';
import type { IconName } from '../types/screens';
import { IconPlate } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  icon: IconName;
  accent: Accent;
  onPress(): void;
}

/** Two columns, or one when the person's text size needs the width. */
function useTileWidth(): ViewStyle {
  return {
    flexGrow: 1,
    flexBasis: useWindowDimensions().fontScale > 1.3 ? '100%' : '40%',
  };
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap align="stretch" gap="md">
      {children}
    </Row>
  );
}

export function FigureTile({
  figure,
  label,
  icon,
  accent,
  onPress,
}: TileProps & { figure: string }): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.figure,
        useTileWidth(),
        { borderTopColor: accents[accent].color },
      ]}
    >
      <IconPlate name={icon} {...accents[accent]} />
      <Stack gap="none" fill>
        <Text variant="figure">{figure}</Text>
        <Text variant="caption">{label}</Text>
      </Stack>
    </Touchable>
  );
}

export function ActionTile({
  label,
  icon,
  accent,
  onPress,
}: TileProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.action,
        useTileWidth(),
        { backgroundColor: accents[accent].color },
      ]}
    >
      <IconPlate
        name={icon}
        color={colors.onPrimary}
        background={colors.strongVeil}
      />
      <Text variant="label" centered color={colors.onPrimary}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    borderRadius: radii.card,
    borderTopWidth: 3,
    backgroundColor: colors.card,
  },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: 14,
    borderRadius: radii.card,
  },
});
