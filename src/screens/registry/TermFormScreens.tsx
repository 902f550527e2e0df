import type { Term } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormScreen,
  RecordScreen,
  TextField,
} from '../../components';
import { useTerm, useTermForm } from '../../hooks/registry/useTermEditing';

function TermForm({ term }: { term?: Term }): ReactElement {
  const { t } = useTranslation();
  const form = useTermForm(term);
  return (
    <FormScreen form={form} context={term?.name}>
      <TextField
        control={form.control}
        name="name"
        label={t('registry.name')}
        hint={t('registry.terms.nameHint')}
      />
      <DateField
        control={form.control}
        name="start"
        label={t('registry.log.fields.start')}
      />
      <DateField
        control={form.control}
        name="end"
        label={t('registry.log.fields.end')}
      />
    </FormScreen>
  );
}

export function NewTermScreen(): ReactElement {
  return <TermForm />;
}

export function EditTermScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useTerm(id)}>
      {term => <TermForm term={term} />}
    </RecordScreen>
  );
}
