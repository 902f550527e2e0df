import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '../../components';
import {
  AgendaList,
  type AgendaParams,
} from '../../components/reminders/AgendaList';
import {
  DeadlineEditor,
  type DeadlineParams,
} from '../../components/reminders/DeadlineEditor';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useProject } from '../../hooks/projects/useProjects';

export function DeliverablesScreen({ period }: AgendaParams): ReactElement {
  const { t } = useTranslation();
  const mine = useAccount().activeRole !== 'research_officer';
  return (
    <AgendaList
      period={period}
      scope={{ subject: 'project', mine }}
      emptyMessage={t('projects.agenda.empty')}
    />
  );
}

export function DeliverableScreen(params: DeadlineParams): ReactElement {
  return (
    <RecordScreen query={useProject(params.id)}>
      {({ title, deliverables }) => (
        <DeadlineEditor
          {...params}
          area="projects"
          context={title}
          deadlines={deliverables}
        />
      )}
    </RecordScreen>
  );
}
