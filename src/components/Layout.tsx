import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type FlexAlignType,
  type ViewProps,
} from 'react-native';
import { colors, sizes, space } from '../config/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room left in its parent. */
  fill?: boolean;
  align?: FlexAlignType;
}

export function Stack({
  gap = 'md',
  fill,
  align,
  style,
  ...rest
}: StackProps): ReactElement {
  const spacing = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
  };
  return <View {...rest} style={[spacing, fill && layout.fill, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[layout.row, wrap && layout.wrap, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={layout.divider} />;
}

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
  /** A screen's content: padded, and centred at a readable width on a tablet. */
  column: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    padding: space.md,
    gap: space.md,
  },
});
