import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, RecordScreen, TextField } from '../../components';
import { CallCard } from '../../components/calls/CallCard';
import { useCvNoteForm } from '../../hooks/calls/useCallForms';
import { useCall } from '../../hooks/calls/useCalls';

export function ApplyToCallScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const form = useCvNoteForm(id);
  return (
    <RecordScreen query={useCall(id)}>
      {call => (
        <FormScreen
          form={form}
          submitLabel={t('calls.application.send')}
          below={<CallCard call={call} />}
        >
          <TextField
            multiline
            numberOfLines={8}
            control={form.control}
            name="note"
            label={t('calls.application.note')}
            hint={t('calls.application.noteHint')}
          />
        </FormScreen>
      )}
    </RecordScreen>
  );
}
