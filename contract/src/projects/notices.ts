import {
  defineNotice,
  type InBothLanguages,
  type NoticeDefinition,
} from '../core';
import { projectFlow } from './flow';

interface ProjectNews {
  id: string;
  name: string;
  comment?: string | null;
}

function projectNotice(
  title: InBothLanguages<string>,
): NoticeDefinition<ProjectNews> {
  const body = ({ name, comment }: ProjectNews): string =>
    comment ? `${name}\n${comment}` : name;
  return defineNotice<ProjectNews>({
    link: ({ id }) => `${projectFlow.path}/${id}`,
    en: news => ({ title: title.en, body: body(news) }),
    es: news => ({ title: title.es, body: body(news) }),
  });
}

export const projectsNotices = {
  project_joined: projectNotice({
    en: 'You were added to a project',
    es: 'Te agregaron a un proyecto',
  }),
  project_returned: projectNotice({
    en: 'Your project was returned for changes',
    es: 'Te devolvieron un proyecto para ajustes',
  }),
  project_amended: projectNotice({
    en: "Your project's budget or dates changed",
    es: 'Hay cambios en el presupuesto o las fechas de tu proyecto',
  }),
};
