import { projectType, type Project } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipsField,
  DateField,
  FormScreen,
  Note,
  RecordScreen,
  TextField,
} from '../../components';
import { BudgetField } from '../../components/projects/BudgetField';
import { MembersField } from '../../components/projects/MembersField';
import { useProjectForm } from '../../hooks/projects/useProjectForm';
import { useProject } from '../../hooks/projects/useProjects';

/** Shows the fields that the caller can change in the project's present state. */
function ProjectForm({ project }: { project?: Project }): ReactElement {
  const { t } = useTranslation();
  const form = useProjectForm(project);
  const { control } = form;
  const canEdit = (field: Project['editable'][number]): boolean =>
    project?.editable.includes(field) ?? true;

  return (
    <FormScreen
      form={form}
      context={project?.title}
      submitLabel={canEdit('title') ? t('common.saveDraft') : undefined}
    >
      {project?.editable.length === 0 && (
        <Note tone="info">{t('projects.locked')}</Note>
      )}
      {canEdit('title') && (
        <>
          <ChipsField
            control={control}
            name="type"
            label={t('projects.log.fields.type')}
            options={projectType.options.map(value => ({
              value,
              label: t(`projects.log.values.type.${value}`),
            }))}
          />
          <TextField
            multiline
            control={control}
            name="title"
            label={t('reminders.log.fields.title')}
          />
          <TextField
            multiline
            optional
            control={control}
            name="objective"
            label={t('projects.log.fields.objective')}
          />
        </>
      )}
      {canEdit('budget') && (
        <>
          <BudgetField control={control} />
          <DateField
            control={control}
            name="start"
            label={t('registry.log.fields.start')}
          />
          <DateField
            control={control}
            name="end"
            label={t('registry.log.fields.end')}
          />
          {!canEdit('title') && (
            <TextField
              multiline
              optional
              control={control}
              name="reason"
              label={t('common.reason')}
              hint={t('projects.reasonHint')}
            />
          )}
        </>
      )}
      {canEdit('memberIds') && (
        <MembersField control={control} members={project?.members} />
      )}
    </FormScreen>
  );
}

export function NewProjectScreen(): ReactElement {
  return <ProjectForm />;
}

export function EditProjectScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useProject(id)}>
      {project => <ProjectForm project={project} />}
    </RecordScreen>
  );
}
