import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, space } from '../config/theme';
import { Button, type ButtonProps } from './Button';
import { SectionTitle } from './Card';
import { Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  summary: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({
  title,
  summary,
  confirm,
  cancelLabel,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.placement, { paddingVertical: top + space.lg }]}
    >
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <SectionTitle>{title}</SectionTitle>
          <Text>{summary}</Text>
          {children}
          <Stack gap="xs">
            <Button {...confirm} />
            <Button
              variant="plain"
              label={cancelLabel ?? t('common.notNow')}
              onPress={onClose}
            />
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { padding: 20, paddingBottom: space.sm, gap: space.md },
});
