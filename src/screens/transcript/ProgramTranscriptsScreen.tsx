import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { ExportButton } from '../../components/exports/ExportSheet';
import { StudentRecordCard } from '../../components/registry/StudentRecordCard';
import { useStudentRecords } from '../../hooks/registry/useStudentRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function ProgramTranscriptsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const query = { search: search.term };
  return (
    <ListScreen
      list={useStudentRecords(query)}
      search={{ ...search, label: t('registry.nameOrCode') }}
      tool={<ExportButton kinds={['students']} input={{ query }} />}
      renderItem={record => (
        <StudentRecordCard
          record={record}
          onPress={() => navigate('StudentTranscript', { id: record.id })}
        />
      )}
      empty={{ icon: 'description', message: t('transcript.empty.program') }}
    />
  );
}
