import type { StudentRecord } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, RecordScreen, TextField } from '../../components';
import {
  useStudentRecord,
  useStudentRecordForm,
} from '../../hooks/registry/useStudentRecords';

function StudentRecordForm({
  record,
}: {
  record: StudentRecord;
}): ReactElement {
  const { t } = useTranslation();
  const form = useStudentRecordForm(record);
  return (
    <FormScreen form={form} context={record.fullName}>
      <TextField
        control={form.control}
        name="studentCode"
        label={t('registry.log.fields.studentCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function EditStudentRecordScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useStudentRecord(id)}>
      {record => <StudentRecordForm record={record} />}
    </RecordScreen>
  );
}
