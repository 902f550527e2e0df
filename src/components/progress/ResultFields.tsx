import type { resultCorrection } from '@aulario/contract';
import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  NumberField,
  QueryView,
  SelectField,
  TextField,
  type FieldLabels,
} from '..';
import { useTerms } from '../../hooks/registry/useTerms';

/** What recording a result and correcting it both ask for. */
export function ResultFields<
  Values extends Partial<z.input<typeof resultCorrection>>,
>({
  control,
  reason,
}: {
  control: Control<Values>;
  reason: FieldLabels;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <QueryView query={useTerms()}>
        {terms => (
          <SelectField
            control={control}
            name={'termId' as Path<Values>}
            label={t('registry.term')}
            hint={t('progress.results.termHint')}
            options={terms.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </QueryView>
      <NumberField
        control={control}
        name={'finalScore' as Path<Values>}
        label={t('transcript.grades.final')}
        hint={t('progress.results.scoreHint')}
        decimal
        optional
      />
      <TextField
        {...reason}
        control={control}
        name={'reason' as Path<Values>}
        multiline
      />
    </>
  );
}
