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
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        align && alignments[align],
        fill && layout.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  fill,
  align = 'center',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        alignments[align],
        fill && layout.fill,
        layout.row,
        wrap && layout.wrap,
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={layout.divider} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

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
