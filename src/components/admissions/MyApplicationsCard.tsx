import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, QueryView, Text } from '..';
import { useMyApplications } from '../../hooks/admissions/useApplications';
import { useApplyAction } from '../../hooks/admissions/useApplyAction';
import { OwnApplicationCard } from './OwnApplicationCard';

const SHOWN_ON_HOME = 3;

export function MyApplicationsCard(): ReactElement {
  const { t } = useTranslation();
  const apply = useApplyAction();
  return (
    <QueryView query={useMyApplications(SHOWN_ON_HOME)}>
      {applications =>
        applications.length === 0 ? (
          <Card>
            <EmptyState
              icon="school"
              message={t('admissions.mine.empty')}
              action={apply}
            />
            <Text variant="caption" centered>
              {t('admissions.mine.alreadyHere')}
            </Text>
          </Card>
        ) : (
          <>
            {applications.map(application => (
              <OwnApplicationCard
                key={application.id}
                application={application}
              />
            ))}
            <Button variant="outline" {...apply} />
          </>
        )
      }
    </QueryView>
  );
}
