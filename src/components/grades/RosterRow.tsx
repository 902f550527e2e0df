import type { RosterEntry } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '..';
import { colors, radii, space } from '../../config/theme';

export interface RosterPlace {
  student: RosterEntry;
  index: number;
  isLast: boolean;
}

interface Props extends RosterPlace {
  remark?: string;
  /** Takes the place of the student's code and the remark. */
  fault?: string;
  children: ReactNode;
}

/** The rows of the list join up into one card. */
export function RosterRow({
  student,
  index,
  isLast,
  remark,
  fault,
  children,
}: Props): ReactElement {
  return (
    <Row
      role="group"
      aria-label={student.fullName}
      gap="md"
      style={[styles.row, index === 0 && styles.first, isLast && styles.last]}
    >
      <View style={styles.number}>
        <Text variant="tag" color={colors.primary}>
          {index + 1}
        </Text>
      </View>
      <Stack gap="none" fill>
        <Text variant="label">{student.fullName}</Text>
        {fault ? (
          <Text role="alert" aria-live="polite" variant="caption" tone="bad">
            {fault}
          </Text>
        ) : (
          <Text variant="caption">
            {[student.studentCode, remark].filter(Boolean).join(' · ')}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomColor: colors.divider,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    paddingTop: space.md,
  },
  last: {
    borderBottomColor: colors.cardBorder,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    paddingBottom: space.md,
  },
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});
