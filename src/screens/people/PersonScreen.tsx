import type { Person } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DecisionButton,
  IconRow,
  QueryView,
  RecordScreen,
  Screen,
  SectionTitle,
} from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import { PersonCard } from '../../components/people/PersonCard';
import { StudentRecordCard } from '../../components/registry/StudentRecordCard';
import { HomeProgramCard } from '../../components/workPlans/HomeProgramCard';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useAccountDisabling, usePerson } from '../../hooks/people/usePeople';
import { useStudentRecords } from '../../hooks/registry/useStudentRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function AccountSwitch({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const disabling = useAccountDisabling(person.id);
  const action = person.disabled ? 'enable' : 'disable';
  const label = t(`people.account.${action}`);
  const tone = person.disabled ? undefined : 'bad';
  return (
    <DecisionButton
      variant="plain"
      tone={tone}
      label={label}
      decision={{
        title: person.fullName || person.email,
        summary: t(`people.account.${action}Summary`),
        confirmLabel: label,
        tone,
        onConfirm: () => disabling.mutateAsync(!person.disabled),
      }}
    />
  );
}

export function PersonScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { me } = useAccount();
  const records = useStudentRecords({ userId: id });
  const actions = (
    <>
      <Button
        variant="outline"
        label={t('common.edit')}
        onPress={() => navigate('EditPerson', { id })}
      />
      <Button
        label={t('people.changeRoles')}
        onPress={() => navigate('PersonRoles', { id })}
      />
    </>
  );

  return (
    <RecordScreen query={usePerson(id)}>
      {person => (
        <Screen action={<HistoryAction id={id} />}>
          <PersonCard person={person} actions={actions}>
            <IconRow icon="badge">
              {person.docNumber ?? t('people.noDocument')}
            </IconRow>
          </PersonCard>
          {person.roles.includes('teacher') && (
            <HomeProgramCard teacherId={id} />
          )}
          <SectionTitle>{t('people.records')}</SectionTitle>
          <QueryView query={records}>
            {items =>
              items.map(record => (
                <StudentRecordCard
                  key={record.id}
                  record={record}
                  onPress={() => navigate('StudentRecord', { id: record.id })}
                />
              ))
            }
          </QueryView>
          <Button
            variant="outline"
            icon="add"
            label={t('registry.students.add')}
            onPress={() => navigate('NewStudentRecord', { userId: id })}
          />
          {id !== me.id && <AccountSwitch person={person} />}
        </Screen>
      )}
    </RecordScreen>
  );
}
