import { studentStatus, type StudentStatus } from '@aulario/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen } from '..';
import { useStudentRecords } from '../../hooks/registry/useStudentRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';
import { ExportButton } from '../exports/ExportSheet';
import { StudentRecordCard } from './StudentRecordCard';

interface Props {
  opens: 'StudentRecord' | 'StudentTranscript';
  initialStatus?: StudentStatus;
  emptyMessage: string;
  footer?: ReactNode;
}

/** The student records that the person oversees. */
export function StudentRecordList({
  opens,
  initialStatus,
  emptyMessage,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const [status, setStatus] = useState(initialStatus);
  const query = { search: search.term, status };
  return (
    <ListScreen
      list={useStudentRecords(query)}
      search={{ ...search, label: t('registry.nameOrCode') }}
      tool={<ExportButton kinds={['students']} input={{ query }} />}
      renderItem={record => (
        <StudentRecordCard
          record={record}
          onPress={() => navigate(opens, { id: record.id })}
        />
      )}
      empty={{
        icon: 'badge',
        message: status ? t('registry.students.noneInStatus') : emptyMessage,
      }}
      footer={footer}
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
