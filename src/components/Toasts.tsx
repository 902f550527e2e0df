import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, shadows, space, tones } from '../config/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

// Clears a screen's footer, so a toast never covers the main button.
const FOOTER_CLEARANCE = 84;

function SuccessToast({ message }: { message: string }): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <Row style={styles.toast}>
      <Icon name="check-circle" color={tones.good.background} />
      <Text variant="label" color={colors.onPrimary} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const config: ToastConfig = {
  success: ({ text1 = '', isVisible }) =>
    isVisible && <SuccessToast message={text1} />,
};

export function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + FOOTER_CLEARANCE}
      visibilityTime={2500}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.strong,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
