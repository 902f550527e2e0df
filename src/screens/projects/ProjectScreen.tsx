import { isUnderWay, projectFlow, type Project } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconRow,
  Note,
  RecordScreen,
  RemovalButton,
  Text,
} from '../../components';
import { FlowScreen } from '../../components/flows/FlowScreen';
import { HistoryAction } from '../../components/history/HistoryAction';
import { ProjectCard } from '../../components/projects/ProjectCard';
import {
  DeadlinesCard,
  UnmetWarning,
} from '../../components/reminders/DeadlinesCard';
import { useMoney } from '../../hooks/projects/useMoney';
import { useProjectRemoval } from '../../hooks/projects/useProjectForm';
import { useProject } from '../../hooks/projects/useProjects';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function ProjectFile({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, title, editable, deliverables, returnComment } = project;
  const money = useMoney();
  const remove = useProjectRemoval(id);
  const isDraft = project.status === 'draft';
  const edit = (): void => navigate('EditProject', { id });

  return (
    <FlowScreen
      flow={projectFlow}
      record={project}
      name={title}
      action={<HistoryAction id={id} />}
      warnings={{
        approve: <IconRow icon="payments">{money(project.budget)}</IconRow>,
        close: <UnmetWarning area="projects" deadlines={deliverables} />,
      }}
    >
      {!!returnComment && (
        <Note tone="waiting" icon="undo">
          {t('projects.returned', { comment: returnComment })}
        </Note>
      )}
      <ProjectCard
        project={project}
        actions={
          editable.includes('budget') && (
            <>
              {isDraft && (
                <RemovalButton
                  label={t('projects.delete.action')}
                  title={title}
                  summary={t('projects.delete.summary')}
                  onConfirm={remove}
                />
              )}
              <Button
                variant="outline"
                label={t(isDraft ? 'common.edit' : 'projects.amend')}
                onPress={edit}
              />
            </>
          )
        }
      >
        {!!project.objective && <Text>{project.objective}</Text>}
      </ProjectCard>
      <DeadlinesCard
        area="projects"
        deadlines={deliverables}
        isRunning={isUnderWay(project)}
        onEdit={
          editable.includes('deliverables')
            ? deadlineId => navigate('Deliverable', { id, deadlineId })
            : undefined
        }
      />
      <Card
        title={t('projects.members.team')}
        actions={
          editable.includes('memberIds') && (
            <Button
              variant="plain"
              icon="group-add"
              label={t('projects.members.change')}
              onPress={edit}
            />
          )
        }
      >
        <IconRow icon="star-outline">
          {t('projects.members.leader', { name: project.leaderName })}
        </IconRow>
        {project.members.map(member => (
          <IconRow key={member.id} icon="person-outline">
            {member.fullName}
          </IconRow>
        ))}
      </Card>
    </FlowScreen>
  );
}

export function ProjectScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useProject(id)}>
      {project => <ProjectFile project={project} />}
    </RecordScreen>
  );
}
