import {
  projectFlow,
  projectStatus,
  projectType,
  type ProjectStatus,
  type ProjectType,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, FilterChips, ListScreen } from '../../components';
import { ExportButton } from '../../components/exports/ExportSheet';
import { ProjectCard } from '../../components/projects/ProjectCard';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useProjects } from '../../hooks/projects/useProjects';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function ProjectsScreen(params: {
  type?: ProjectType;
  status?: ProjectStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { activeRole } = useAccount();
  const badgeOf = useStateBadge(projectFlow);
  const search = useSearch();
  const [type, setType] = useState(params.type);
  const [status, setStatus] = useState(params.status);
  const viewer =
    activeRole === 'research_officer' || activeRole === 'teacher'
      ? activeRole
      : 'student';
  const query = {
    search: search.term,
    type,
    status,
    mine: viewer !== 'research_officer',
  };
  return (
    <ListScreen
      list={useProjects(query)}
      search={{ ...search, label: t('projects.search') }}
      tool={<ExportButton kinds={['projects']} input={{ query }} />}
      itemHeight={180}
      renderItem={project => (
        <ProjectCard
          project={project}
          onPress={() => navigate('Project', { id: project.id })}
        />
      )}
      empty={{
        icon: 'science',
        message: t(`projects.empty.${type || status ? 'filtered' : viewer}`),
      }}
      footer={
        viewer === 'teacher' && (
          <Button
            icon="add"
            label={t('projects.add')}
            onPress={() => navigate('NewProject')}
          />
        )
      }
    >
      <FilterChips
        options={projectStatus.options.map(value => ({
          value,
          ...badgeOf(value),
        }))}
        value={status}
        onChange={setStatus}
      />
      <Chips<ProjectType>
        label={t('projects.log.fields.type')}
        options={projectType.options.map(value => ({
          value,
          label: t(`projects.log.values.type.${value}`),
        }))}
        value={type ? [type] : []}
        onChange={value => setType(value === type ? undefined : value)}
      />
    </ListScreen>
  );
}
