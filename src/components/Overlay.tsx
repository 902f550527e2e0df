import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../config/theme';

interface Props {
  label: string;
  onClose(): void;
  /** Places the panel on the backdrop. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A dimmed layer over the screen, shown for as long as it is mounted. */
export function Overlay({
  label,
  onClose,
  style,
  children,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View onAccessibilityEscape={onClose} style={[styles.area, style]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  area: { flex: 1 },
});
