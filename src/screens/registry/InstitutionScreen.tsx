import type { Institution, InstitutionChoices } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  NumberField,
  RecordScreen,
  SelectField,
  TextField,
} from '../../components';
import { together } from '../../hooks/loadable';
import {
  useInstitution,
  useInstitutionChoices,
} from '../../hooks/registry/useInstitution';
import { useInstitutionForm } from '../../hooks/registry/useInstitutionForm';

function InstitutionForm({
  institution,
  choices,
}: {
  institution: Institution;
  choices: InstitutionChoices;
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
      <SelectField
        control={control}
        name="timeZone"
        label={t('registry.log.fields.timeZone')}
        hint={t('registry.institution.timeZoneHint')}
        options={choices.timeZones}
      />
      <SelectField
        control={control}
        name="currency"
        label={t('registry.log.fields.currency')}
        hint={t('registry.institution.currencyHint')}
        options={choices.currencies}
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
  const institution = useInstitution();
  const choices = useInstitutionChoices();
  return (
    <RecordScreen query={together(institution, choices)}>
      {([saved, offered]) => (
        <InstitutionForm institution={saved} choices={offered} />
      )}
    </RecordScreen>
  );
}
