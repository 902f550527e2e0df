import { legalCaseKind, type LegalCase } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  DateField,
  FormScreen,
  PickerField,
  RecordScreen,
  TextField,
} from '../../components';
import { OfficerSheet } from '../../components/legal/OfficerSheet';
import {
  DeadlineEditor,
  type DeadlineParams,
} from '../../components/reminders/DeadlineEditor';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useLegalCase } from '../../hooks/legal/useLegalCases';
import {
  useLegalCaseForm,
  useLegalNoteForm,
} from '../../hooks/legal/useLegalForms';

function LegalCaseForm({ matter }: { matter?: LegalCase }): ReactElement {
  const { t } = useTranslation();
  const { me } = useAccount();
  const form = useLegalCaseForm(matter);
  const { control } = form;
  return (
    <FormScreen form={form} context={matter?.reference}>
      <ChipsField
        control={control}
        name="kind"
        label={t('legal.log.fields.kind')}
        options={legalCaseKind.options.map(value => ({
          value,
          label: t(`legal.log.values.kind.${value}`),
        }))}
      />
      <TextField
        multiline
        control={control}
        name="title"
        label={t('reminders.log.fields.title')}
      />
      <TextField
        multiline
        control={control}
        name="parties"
        label={t('legal.log.fields.parties')}
        hint={t('legal.confidential')}
      />
      <PickerField
        control={control}
        name="ownerId"
        label={t('legal.log.fields.caseOwner')}
        valueLabel={matter?.ownerName ?? me.fullName}
        renderPicker={picker => <OfficerSheet {...picker} />}
      />
      {!matter && (
        <DateField
          optional
          control={control}
          name="dueDate"
          label={t('legal.firstDue')}
          hint={t('legal.firstDueHint')}
        />
      )}
    </FormScreen>
  );
}

export function NewLegalCaseScreen(): ReactElement {
  return <LegalCaseForm />;
}

export function EditLegalCaseScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useLegalCase(id)}>
      {matter => <LegalCaseForm matter={matter} />}
    </RecordScreen>
  );
}

export function LegalDeadlineScreen(params: DeadlineParams): ReactElement {
  return (
    <RecordScreen query={useLegalCase(params.id)}>
      {({ reference, deadlines }) => (
        <DeadlineEditor
          {...params}
          area="legal"
          context={reference}
          deadlines={deadlines}
        />
      )}
    </RecordScreen>
  );
}

export function NewLegalNoteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const form = useLegalNoteForm(id);
  return (
    <FormScreen form={form} context={useLegalCase(id).data?.reference}>
      <DateField
        control={form.control}
        name="notedOn"
        label={t('legal.notes.date')}
      />
      <TextField
        multiline
        numberOfLines={8}
        control={form.control}
        name="body"
        label={t('legal.notes.body')}
        hint={t('legal.notes.permanent')}
      />
    </FormScreen>
  );
}
