import { shortWeekdayName, WEEKDAYS } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipsField, IconButton, Row, Stack, Text, type FieldProps } from '..';
import { colors, radii, space } from '../../config/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { TimeField } from './TimeField';

export const BLANK_HOURS = { weekdays: [], startMin: NaN, endMin: NaN };

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  onRemove(): void;
  children?: ReactNode;
}

/** The days, start and end of one `slotGroup` in a form's list of them. */
export function WeeklyHoursFields<Values extends FieldValues>({
  control,
  name,
  label,
  onRemove,
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Stack role="group" aria-label={label} gap="sm" style={styles.time}>
      <Row style={styles.heading}>
        <Text variant="title" fill>
          {label}
        </Text>
        <IconButton
          plain
          icon="delete-outline"
          color={colors.muted}
          label={t('offer.form.remove', { what: label })}
          onPress={onRemove}
        />
      </Row>
      <ChipsField
        control={control}
        name={`${name}.weekdays` as FieldPath<Values>}
        label={t('offer.form.days')}
        options={WEEKDAYS.map(value => ({
          value,
          label: shortWeekdayName(value, language),
        }))}
      />
      <Row align="flex-start">
        {(['startMin', 'endMin'] as const).map(bound => (
          <Stack key={bound} fill>
            <TimeField
              control={control}
              name={`${name}.${bound}` as FieldPath<Values>}
              label={t(`offer.form.${bound}`)}
            />
          </Stack>
        ))}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  time: {
    padding: space.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.inset,
  },
  heading: { marginVertical: -space.sm, marginRight: -space.sm },
});
