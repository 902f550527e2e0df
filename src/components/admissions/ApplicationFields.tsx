import type { Term } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Checkbox,
  ChipsField,
  FieldFrame,
  PickerField,
  Stack,
  TextField,
} from '..';
import type { ApplicationForm } from '../../hooks/admissions/useApplicationForm';
import { ProgramSheet } from '../registry/ProgramSheet';
import { PhotoField } from './PhotoField';

export function ApplicationFields({
  form: { control, programName },
  terms,
}: {
  form: ApplicationForm;
  terms: Term[];
}): ReactElement {
  const { t } = useTranslation();
  const consent = useController({ control, name: 'consent' });
  return (
    <Card>
      <Stack gap="lg">
        <PickerField
          control={control}
          name="programId"
          label={t('admissions.fields.programId')}
          valueLabel={programName}
          renderPicker={picker => <ProgramSheet {...picker} />}
        />
        <ChipsField
          control={control}
          name="termId"
          label={t('admissions.fields.termId')}
          options={terms.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <TextField
          control={control}
          name="fullName"
          label={t('admissions.fields.fullName')}
          hint={t('admissions.form.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="docNumber"
          label={t('admissions.fields.docNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="priorSchool"
          label={t('admissions.fields.priorSchool')}
          hint={t('admissions.form.schoolHint')}
          autoCapitalize="words"
        />
        <PhotoField control={control} />
        <FieldFrame
          label={t('admissions.fields.consent')}
          error={consent.fieldState.error?.message}
        >
          <Checkbox
            label={t('admissions.form.consent')}
            checked={consent.field.value === true}
            onChange={consent.field.onChange}
          />
        </FieldFrame>
      </Stack>
    </Card>
  );
}
