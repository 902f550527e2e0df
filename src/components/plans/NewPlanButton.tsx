import type { Program } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNote, OptionSheet } from '..';
import { useStartPlan } from '../../hooks/plans/usePlanActions';

/** Asks for which program only when there are several. */
export function NewPlanButton({
  programs,
}: {
  programs: readonly Program[];
}): ReactElement {
  const { t } = useTranslation();
  const start = useStartPlan();
  const [isChoosing, setChoosing] = useState(false);
  const only = programs.length === 1 ? programs[0] : undefined;

  return (
    <>
      <FailureNote error={start.error} />
      <Button
        icon="add"
        label={t('plans.add')}
        write={start}
        onPress={() => (only ? start.mutate(only.id) : setChoosing(true))}
      />
      {isChoosing && (
        <OptionSheet
          title={t('registry.program')}
          options={programs.map(({ id, name }) => ({ value: id, label: name }))}
          onPick={({ value }) => start.mutate(value)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
