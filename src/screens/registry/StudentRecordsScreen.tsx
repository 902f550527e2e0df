import { studentStatus, type StudentStatus } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FilterChips, ListScreen } from '../../components';
import { ExportButton } from '../../components/exports/ExportSheet';
import { StudentRecordCard } from '../../components/registry/StudentRecordCard';
import { useStudentRecords } from '../../hooks/registry/useStudentRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function StudentRecordsScreen(params: {
  status?: StudentStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const [status, setStatus] = useState(params.status);
  const query = { search: search.term, status };
  return (
    <ListScreen
      list={useStudentRecords(query)}
      search={{ ...search, label: t('registry.nameOrCode') }}
      tool={<ExportButton kinds={['students']} input={{ query }} />}
      renderItem={record => (
        <StudentRecordCard
          record={record}
          onPress={() => navigate('StudentRecord', { id: record.id })}
        />
      )}
      empty={{ icon: 'badge', message: t('registry.students.empty') }}
      footer={
        <Button
          icon="add"
          label={t('registry.students.add')}
          onPress={() => navigate('NewStudentRecord')}
        />
      }
    >
      <FilterChips
        options={studentStatus.options.map(value => ({
          value,
          label: t(`registry.log.values.status.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
}
