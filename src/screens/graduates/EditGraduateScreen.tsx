import { occupation, type Graduate } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  EmailField,
  FormScreen,
  RecordScreen,
  SelectField,
  Text,
  TextField,
} from '../../components';
import { useAccount } from '../../hooks/accounts/useAccount';
import {
  useGraduate,
  useGraduateForm,
} from '../../hooks/graduates/useGraduates';

function GraduateForm({ graduate }: { graduate: Graduate }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useAccount().me.id === graduate.userId;
  const form = useGraduateForm(graduate);
  const field = { control: form.control, optional: true };
  return (
    <FormScreen form={form} context={isOwn ? undefined : graduate.fullName}>
      {isOwn ? (
        <Text>{t('graduates.details.whoSees')}</Text>
      ) : (
        <DateField
          control={form.control}
          name="conferredOn"
          label={t('graduates.log.fields.conferredOn')}
        />
      )}
      <SelectField
        control={form.control}
        name="occupation"
        label={t('graduates.details.occupation')}
        options={occupation.options.map(value => ({
          value,
          label: t(`graduates.occupations.${value}`),
        }))}
      />
      <TextField
        {...field}
        name="employer"
        label={t('graduates.details.employer')}
      />
      <TextField
        {...field}
        name="jobTitle"
        label={t('graduates.details.jobTitle')}
      />
      <EmailField
        {...field}
        name="contactEmail"
        label={t('graduates.details.contactEmail')}
      />
      <TextField
        {...field}
        name="phone"
        inputMode="tel"
        label={t('graduates.details.phone')}
      />
      <TextField {...field} name="city" label={t('graduates.details.city')} />
    </FormScreen>
  );
}

export function EditGraduateScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useGraduate(id)}>
      {graduate => <GraduateForm graduate={graduate} />}
    </RecordScreen>
  );
}
