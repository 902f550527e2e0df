import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text } from '..';
import { colors, radii, tones } from '../../config/theme';
import {
  IMPORT_STEPS,
  type ImportStep,
} from '../../hooks/imports/useImportSteps';

export function StepBar({ step }: { step: ImportStep }): ReactElement {
  const { t } = useTranslation();
  const reached = IMPORT_STEPS.indexOf(step);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('imports.stepOf', {
        number: reached + 1,
        total: IMPORT_STEPS.length,
        name: t(`imports.steps.${step}`),
      })}
      gap="none"
      align="flex-start"
    >
      {IMPORT_STEPS.map((each, place) => (
        <Stack key={each} fill gap="xs">
          <Row gap="xs">
            <View
              style={[
                styles.rail,
                place > 0 && (place <= reached ? styles.reached : styles.ahead),
              ]}
            />
            <View
              style={[
                styles.disc,
                place <= reached ? styles.reached : styles.ahead,
              ]}
            >
              {place < reached ? (
                <Icon name="check" size={16} color={colors.onPrimary} />
              ) : (
                <Text
                  variant="tag"
                  color={place === reached ? colors.onPrimary : colors.muted}
                >
                  {place + 1}
                </Text>
              )}
            </View>
            <View
              style={[
                styles.rail,
                place < IMPORT_STEPS.length - 1 &&
                  (place < reached ? styles.reached : styles.ahead),
              ]}
            />
          </Row>
          <Text
            variant="tag"
            centered
            color={place === reached ? colors.primary : colors.muted}
          >
            {t(`imports.steps.${each}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rail: { flex: 1, height: 2 },
  reached: { backgroundColor: colors.primary },
  ahead: { backgroundColor: tones.neutral.background },
});
