import { clockTime, MAX_BLOCKED_TIMES } from '@aulario/contract';
import type { ReactElement } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChipsField, SwitchRow } from '..';
import type { PlanValues } from '../../hooks/planner/usePlanForm';
import { BLANK_HOURS, WeeklyHoursFields } from '../offer/WeeklyHoursFields';

const EARLIEST_HOURS = [0, 8, 9, 10];

export function PreferencesCard({
  control,
}: {
  control: Control<PlanValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'preferences.blocked',
  });

  return (
    <Card
      title={t('planner.preferences.title')}
      subtitle={t('planner.preferences.hint')}
    >
      {(['fewerDays', 'fewerGaps'] as const).map(wish => (
        <Controller
          key={wish}
          control={control}
          name={`preferences.${wish}`}
          render={({ field }) => (
            <SwitchRow
              label={t(`planner.preferences.${wish}`)}
              value={!!field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <ChipsField
        control={control}
        name="preferences.earliestMin"
        label={t('planner.preferences.earliest')}
        options={EARLIEST_HOURS.map(hour => ({
          value: hour * 60,
          label: hour ? clockTime(hour * 60) : t('planner.preferences.anyTime'),
        }))}
      />
      {fields.map(({ id }, index) => (
        <WeeklyHoursFields
          key={id}
          control={control}
          name={`preferences.blocked.${index}`}
          label={t('planner.preferences.blocked', { number: index + 1 })}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_BLOCKED_TIMES && (
        <Button
          variant="outline"
          icon="work-outline"
          label={t('planner.preferences.block')}
          onPress={() => append(BLANK_HOURS, { shouldFocus: false })}
        />
      )}
    </Card>
  );
}
