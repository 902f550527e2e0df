import type { Program, TeachingCall } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  EmptyState,
  FormScreen,
  NumberField,
  RecordScreen,
  Screen,
  SelectField,
  TextField,
} from '../../components';
import { useCallForm } from '../../hooks/calls/useCallForms';
import { useCall } from '../../hooks/calls/useCalls';
import { usePrograms } from '../../hooks/registry/usePrograms';

function CallForm({
  call,
  directed = [],
}: {
  call?: TeachingCall;
  directed?: readonly Program[];
}): ReactElement {
  const { t } = useTranslation();
  const form = useCallForm(directed, call);
  const { control } = form;
  return (
    <FormScreen
      form={form}
      context={call?.programName}
      submitLabel={t(call ? 'common.save' : 'calls.publish')}
    >
      {!call && (
        <SelectField
          control={control}
          name="programId"
          label={t('registry.program')}
          options={directed.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('calls.log.fields.title')}
        placeholder={t('calls.titleExample')}
      />
      <TextField
        multiline
        numberOfLines={5}
        control={control}
        name="profile"
        label={t('calls.log.fields.profile')}
        hint={t('calls.profileHint')}
      />
      <NumberField
        control={control}
        name="vacancies"
        label={t('calls.log.fields.vacancies')}
      />
      <DateField
        control={control}
        name="deadline"
        label={t('calls.log.fields.deadline')}
        hint={t('calls.deadlineHint')}
      />
    </FormScreen>
  );
}

export function NewCallScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen query={usePrograms({ mine: true })}>
      {directed =>
        directed.length > 0 ? (
          <CallForm directed={directed} />
        ) : (
          <Screen>
            <EmptyState icon="school" message={t('calls.noProgram')} />
          </Screen>
        )
      }
    </RecordScreen>
  );
}

export function EditCallScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useCall(id)}>
      {call => <CallForm call={call} />}
    </RecordScreen>
  );
}
