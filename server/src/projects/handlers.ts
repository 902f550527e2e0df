import {
  projectFlow,
  type BudgetTotal,
  type Deliverable,
  type PossibleMember,
  type Project,
  type projectsRoutes,
  type ProjectSummary,
  type projectQuery,
} from '@aulario/contract';
import { moveHandlers, moveTo } from '../flows/moveHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction, rowsOfFunction } from '../platform/database/functions';
import { searchWith, singlePage } from '../platform/database/pages';
import { readFound } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const projects = recordHandlers<'projects', Project>(
  'projects',
  'projectDetails',
);
const deliverables = recordHandlers<'deliverables', Deliverable>(
  'deliverables',
);

const readProject = (db: Database, id: string): Promise<Project> =>
  projects.get({ db, params: { id } });

export const findProjects = searchWith<typeof projectQuery>('search_projects', [
  'search',
  'type',
  'status',
  'mine',
]);

export const projectsHandlers: Handlers<typeof projectsRoutes> = {
  ...moveHandlers(projectFlow, readProject),

  listProjects: async ({ db, query }) =>
    readFound<ProjectSummary>(
      db,
      'projectSummaries',
      await findProjects(db, query),
    ),

  sumBudgets: async ({ db }) =>
    singlePage(await rowsOfFunction<BudgetTotal>(db, 'sum_project_budgets')),

  findMembers: async ({ db, query }) =>
    singlePage(
      await rowsOfFunction<PossibleMember>(
        db,
        'find_project_members',
        query.search,
      ),
    ),

  getProject: projects.get,
  deleteProject: projects.remove,

  createProject: ({ db, caller, body }) =>
    projects.create({ db, body: { ...body, leaderId: caller.id } }),

  updateProject: async ({
    db,
    params: { id },
    body: { status, reason = null, memberIds, ...fields },
  }) => {
    const before = await readProject(db, id);
    await callFunction(
      db,
      'update_project',
      id,
      { ...fields, member_ids: memberIds },
      reason,
    );
    await moveTo(db, projectFlow, before, status, reason);
    return readProject(db, id);
  },

  addDeadline: async ({ db, params, body }) => {
    const { id: projectId } = await readProject(db, params.id);
    return deliverables.create({ db, body: { ...body, projectId } });
  },
  updateDeadline: deliverables.update,
  deleteDeadline: deliverables.remove,
};
