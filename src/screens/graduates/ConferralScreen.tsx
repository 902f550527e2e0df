import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  DecisionButton,
  ListScreen,
  type Option,
} from '../../components';
import { ProgramFilter } from '../../components/registry/ProgramFilter';
import { StudentRecordCard } from '../../components/registry/StudentRecordCard';
import {
  useCeremony,
  useDegreeCandidates,
} from '../../hooks/graduates/useConferral';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useSearch } from '../../hooks/useSearch';

export function ConferralScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const [program, setProgram] = useState<Option>();
  const { control, conferredOn, confer } = useCeremony();
  const date = useFormat().date(conferredOn);
  return (
    <ListScreen
      context={t('graduates.conferral.context')}
      list={useDegreeCandidates({
        search: search.term,
        programId: program?.value,
      })}
      search={{ ...search, label: t('registry.nameOrCode') }}
      renderItem={record => (
        <StudentRecordCard
          record={record}
          onPress={() => navigate('StudentRecord', { id: record.id })}
          actions={
            <DecisionButton
              fill
              icon="workspace-premium"
              label={t('graduates.conferral.confer')}
              decision={{
                title: t('graduates.conferral.question'),
                summary: t('graduates.conferral.summary', {
                  name: record.fullName || record.studentCode,
                  program: record.programName,
                  date,
                }),
                confirmLabel: t('graduates.conferral.confer'),
                irreversible: true,
                onConfirm: () => confer(record),
              }}
            />
          }
        />
      )}
      empty={{
        icon: 'workspace-premium',
        message: t('graduates.conferral.empty'),
      }}
      footer={
        <Button
          variant="outline"
          label={t('graduates.exception.title')}
          onPress={() => navigate('ConferByException')}
        />
      }
    >
      <ProgramFilter program={program} onChange={setProgram} />
      <DateField
        control={control}
        name="conferredOn"
        label={t('graduates.log.fields.conferredOn')}
      />
    </ListScreen>
  );
}
