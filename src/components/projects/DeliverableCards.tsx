import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgendaGlance } from '../../hooks/reminders/useAgenda';
import { AgendaFigures, AgendaGlance } from '../reminders/AgendaGlance';

const OFFICE = {
  scope: { subject: 'project' },
  screen: 'Deliverables',
} as const;
const MINE = { subject: 'project', mine: true } as const;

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
export function MyDeliverables(): ReactNode {
  const { t } = useTranslation();
  return (
    !!useAgendaGlance(MINE).data?.length && (
      <AgendaGlance
        scope={MINE}
        screen="Deliverables"
        title={t('projects.agenda.title')}
      />
    )
  );
}
