import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaFigures, AgendaGlance } from '../reminders/AgendaGlance';

const OFFICE = {
  scope: { subject: 'project' },
  screen: 'Deliverables',
} as const;

export function OfficeDeliverables(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AgendaFigures {...OFFICE} />
      <AgendaGlance {...OFFICE} title={t('projects.agenda.title')} />
    </>
  );
}

/** Shows only for a teacher who has something to deliver. */
export function MyDeliverables(): ReactElement {
  const { t } = useTranslation();
  return (
    <AgendaGlance
      scope={{ subject: 'project', mine: true }}
      screen="Deliverables"
      title={t('projects.agenda.title')}
    />
  );
}
