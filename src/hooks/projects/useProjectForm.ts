import {
  projectChange,
  projectFields,
  routes,
  typedMoney,
  writeAmount,
  type Project,
} from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { changedFields } from '../../services/changedFields';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';
import { useLanguage } from '../useLanguage';
import { useRemoval } from '../useRemoval';

const { createProject, updateProject, deleteProject } = routes.projects;

const typedProject = projectFields.extend({
  budget: typedMoney,
  reason: projectChange.shape.reason,
});
export type ProjectValues = z.input<typeof typedProject>;

const BLANK: ProjectValues = {
  type: 'research',
  title: '',
  objective: null,
  memberIds: [],
  budget: '',
  start: '',
  end: '',
};

export function useProjectForm(project?: Project): ApiForm<ProjectValues> {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const [opened] = useState(project);
  return useApiForm({
    schema: typedProject,
    initial: opened
      ? {
          ...opened,
          budget: writeAmount(opened.budget, language),
          reason: null,
        }
      : BLANK,
    save: (body, call) =>
      opened
        ? call(updateProject, {
            params: { id: opened.id },
            body: changedFields(opened, body),
          })
        : call(createProject, { body }),
    success: useTranslation().t('projects.saved'),
    onDone: ({ id }) =>
      opened ? navigation.goBack() : navigation.replace('Project', { id }),
  });
}

export function useProjectRemoval(id: string): () => Promise<void> {
  return useRemoval(
    deleteProject,
    id,
    useTranslation().t('projects.delete.done'),
  );
}
