import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, layout, Logo, Stack, Text } from '..';
import { colors, space } from '../../config/theme';
import { useInstitution } from '../../hooks/registry/useInstitution';
import { useServices } from '../../hooks/useServices';
import { StaleBanner } from '../StaleBanner';

/** The frame of the screens that come before Home. */
export function Doorway({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <SafeAreaView style={layout.fill}>
        <StaleBanner />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.column, styles.content]}
        >
          <Stack gap="none" align="center" style={styles.brand}>
            <Logo size={104} />
            <Text role="heading" variant="display" style={styles.name}>
              Aulario
            </Text>
            <Text centered color={colors.muted}>
              {useInstitution().data?.name ?? ' '}
            </Text>
          </Stack>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function SignOutButton({ onDone }: { onDone?(): void }): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <Button
      variant="plain"
      icon="logout"
      label={t('accounts.signOut')}
      onPress={() => session.end().then(onDone)}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: 440,
    padding: space.xl,
  },
  brand: { marginBottom: space.md },
  name: { marginTop: space.md },
});
