import { applicationFlow, type Application } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CopyRow,
  IconRow,
  ListRow,
  Note,
  RecordScreen,
} from '../../components';
import { ApplicantCard } from '../../components/admissions/ApplicantCard';
import { FlowScreen } from '../../components/flows/FlowScreen';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useApplication } from '../../hooks/admissions/useApplications';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function ApplicationDetails({
  application,
}: {
  application: Application;
}): ReactElement {
  const { t } = useTranslation();
  const { me } = useAccount();
  const { navigate } = useAppNavigation();
  const { state, note, studentRecordId } = application;
  const badge = useStateBadge(applicationFlow)(state);
  // An applicant comes for the timeline, and a reviewer for the data.
  const isOwn = application.userId === me.id;
  const applicant = <ApplicantCard application={application} />;

  return (
    <FlowScreen
      flow={applicationFlow}
      record={application}
      name={application.fullName}
      below={isOwn && applicant}
    >
      <Card
        title={application.programName}
        subtitle={t('registry.termNamed', { name: application.termName })}
        badge={badge}
      >
        {isOwn && (
          <Note tone={badge.tone} icon="info-outline">
            {t(`admissions.next.${state}`)}
          </Note>
        )}
        {!!note && <IconRow icon="notes">{note}</IconRow>}
        <CopyRow
          label={t('admissions.reference')}
          text={application.reference}
        />
        {!!studentRecordId && me.roles.includes('registrar') && (
          <ListRow
            icon="badge"
            label={t('registry.students.record')}
            onPress={() => navigate('StudentRecord', { id: studentRecordId })}
          />
        )}
      </Card>
      {!isOwn && applicant}
    </FlowScreen>
  );
}

export function ApplicationScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useApplication(id)}>
      {application => <ApplicationDetails application={application} />}
    </RecordScreen>
  );
}
