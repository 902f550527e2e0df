import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AgendaFigures, AgendaGlance } from '../reminders/AgendaGlance';

const AGENDA = {
  scope: { subject: 'legal_case' },
  screen: 'LegalAgenda',
} as const;

export function LegalDesk(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <>
      <AgendaFigures {...AGENDA} />
      <AgendaGlance {...AGENDA} title={t('legal.agenda.next')}>
        <Card>
          <EmptyState
            icon="event-available"
            title={t('reminders.nothingDue')}
            message={t('legal.agenda.empty')}
            action={{
              label: t('legal.add'),
              onPress: () => navigate('NewLegalCase'),
            }}
          />
        </Card>
      </AgendaGlance>
    </>
  );
}
