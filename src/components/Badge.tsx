import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../config/theme';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  numberOfLines?: number;
}

export function Badge({
  label,
  tone,
  numberOfLines,
}: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Text variant="tag" tone={tone} centered numberOfLines={numberOfLines}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radii.button,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
