import {
  projectFlow,
  type BudgetTotal,
  type Deliverable,
  type PossibleMember,
  type Project,
  type projectsRoutes,
  type ProjectSummary,
} from '@aulario/contract';
import { moveHandlers, moveTo } from '../flows/moveHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction, rowsOfFunction } from '../platform/database/functions';
import { readFunctionPage, singlePage } from '../platform/database/pages';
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

export const projectsHandlers: Handlers<typeof projectsRoutes> = {
  ...moveHandlers(projectFlow, readProject),

  listProjects: async ({ db, query }) => {
    const filters = [query.search, query.type, query.status, query.mine];
    const found = await readFunctionPage<{ id: string }>(
      db,
      'search_projects',
      filters,
      query,
    );
    return readFound<ProjectSummary>(db, 'projectSummaries', found);
  },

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
