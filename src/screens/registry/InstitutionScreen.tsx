import type { Institution } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  NumberField,
  RecordScreen,
  TextField,
} from '../../components';
import { useInstitution } from '../../hooks/registry/useInstitution';
import { useInstitutionForm } from '../../hooks/registry/useInstitutionForm';

function InstitutionForm({
  institution,
}: {
  institution: Institution;
}): ReactElement {
  const { t } = useTranslation();
  const form = useInstitutionForm(institution);
  const { control } = form;
  return (
    <FormScreen form={form}>
      <TextField
        control={control}
        name="name"
        label={t('registry.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="timeZone"
        label={t('registry.log.fields.timeZone')}
        hint={t('registry.institution.timeZoneHint')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="currency"
        label={t('registry.log.fields.currency')}
        hint={t('registry.institution.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField
        control={control}
        name="minCredits"
        label={t('registry.institution.minCredits')}
      />
      <NumberField
        control={control}
        name="maxCredits"
        label={t('registry.institution.maxCredits')}
      />
    </FormScreen>
  );
}

export function InstitutionScreen(): ReactElement {
  return (
    <RecordScreen query={useInstitution()}>
      {institution => <InstitutionForm institution={institution} />}
    </RecordScreen>
  );
}
