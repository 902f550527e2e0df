import type { DegreeAudit, StudentRecord } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Row, Stack, Text } from '..';
import { colors, radii, space } from '../../config/theme';

const SIZE = 88;
const STROKE = 9;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const LAP = 2 * Math.PI * RING.r;

/** It reads 100 only once nothing is missing, not even a course of no credits. */
function percentDone({
  complete,
  totalCredits,
  remainingCredits,
}: DegreeAudit): number {
  const share = ((totalCredits - remainingCredits) * 100) / (totalCredits || 1);
  return complete ? 100 : Math.min(Math.round(share), 99);
}

export function ProgressCard({
  record,
  audit,
}: {
  record: StudentRecord;
  audit: DegreeAudit;
}): ReactElement {
  const { t } = useTranslation();
  const percent = percentDone(audit);
  const { programName, planVersion } = record;
  const { earnedCredits, totalCredits, remainingCredits, missingCourses } =
    audit;
  const remaining =
    remainingCredits > 0
      ? t('progress.creditsLeft', { count: remainingCredits })
      : t('progress.coursesLeft', { count: missingCourses });

  return (
    <Row accessible gap="lg" style={styles.card}>
      <View style={styles.ring}>
        <Svg
          aria-hidden
          width={SIZE}
          height={SIZE}
          style={[StyleSheet.absoluteFill, styles.fromTop]}
        >
          <Circle {...RING} stroke={colors.strongVeil} />
          {percent > 0 && (
            <Circle
              {...RING}
              stroke={colors.onPrimary}
              strokeLinecap="round"
              strokeDasharray={[(LAP * percent) / 100, LAP]}
            />
          )}
        </Svg>
        <Text
          variant="figure"
          color={colors.onPrimary}
          maxFontSizeMultiplier={1.2}
        >
          {`${percent}%`}
        </Text>
      </View>
      <Stack gap="xs" fill>
        <Text variant="caption" color={colors.onPrimarySoft}>
          {t('registry.students.plan', { programName, planVersion })}
        </Text>
        <Text variant="heading" color={colors.onPrimary}>
          {t('progress.earned', { earnedCredits, totalCredits })}
        </Text>
        <Text color={colors.onPrimary}>
          {audit.complete ? t('progress.complete') : remaining}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
