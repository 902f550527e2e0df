import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormScreen,
  Note,
  PickerField,
  Text,
  TextField,
} from '../../components';
import { AuditNote } from '../../components/graduates/AuditNote';
import { PersonSheet } from '../../components/people/PersonSheet';
import { ProgramSheet } from '../../components/registry/ProgramSheet';
import { useExceptionForm } from '../../hooks/graduates/useConferral';

export function ConferByExceptionScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useExceptionForm();
  const { control } = form;
  const { userId, programId } = useWatch({ control });
  return (
    <FormScreen form={form} submitLabel={t('graduates.conferral.confer')}>
      <Text>{t('graduates.exception.intro')}</Text>
      <Note tone="waiting">{t('common.irreversible')}</Note>
      <PickerField
        control={control}
        name="userId"
        label={t('graduates.exception.person')}
        renderPicker={picker => <PersonSheet {...picker} />}
      />
      <PickerField
        control={control}
        name="programId"
        label={t('registry.program')}
        renderPicker={picker => <ProgramSheet {...picker} />}
      />
      {!!userId && !!programId && (
        <AuditNote userId={userId} programId={programId} />
      )}
      <DateField
        control={control}
        name="conferredOn"
        label={t('graduates.log.fields.conferredOn')}
      />
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('common.reason')}
        hint={t('graduates.exception.reasonHint')}
      />
    </FormScreen>
  );
}
