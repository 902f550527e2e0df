import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import mark from '../../assets/mark.json';
import { colors, radii, shadows } from '../config/theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, paddingBottom: size * 0.08 },
      ]}
    >
      <Svg
        width={size * 0.54}
        height={size * 0.54}
        viewBox={`0 0 ${mark.size} ${mark.size}`}
      >
        <Path d={mark.path} fill={colors.primary} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
});
