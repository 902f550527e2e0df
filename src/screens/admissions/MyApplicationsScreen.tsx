import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen } from '../../components';
import { OwnApplicationCard } from '../../components/admissions/OwnApplicationCard';
import { useMyApplications } from '../../hooks/admissions/useApplications';
import { useApplyAction } from '../../hooks/admissions/useApplyAction';

export function MyApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      list={useMyApplications()}
      renderItem={application => (
        <OwnApplicationCard application={application} />
      )}
      empty={{ icon: 'school', message: t('admissions.mine.empty') }}
      footer={<Button {...useApplyAction()} />}
    />
  );
}
