import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { CallList } from '../../components/calls/CallList';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CallList
      filters={['accepting', 'applied']}
      emptyMessage={t('calls.empty')}
    />
  );
}

export function ProgramCallsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <CallList
      mine
      filters={['open', 'closed']}
      emptyMessage={t('calls.emptyForDirector')}
      footer={
        <Button
          icon="add"
          label={t('calls.add')}
          onPress={() => navigate('NewCall')}
        />
      }
    />
  );
}
