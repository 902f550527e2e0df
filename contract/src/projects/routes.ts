import { byId, moveRoutes, page, type Routes } from '../core';
import { deadlineChange, deadlineFields } from '../reminders/schemas';
import { projectFlow } from './flow';
import {
  budgetTotal,
  deliverable,
  MAX_NAMES_FOUND,
  memberSearch,
  possibleMember,
  project,
  projectChange,
  projectFields,
  projectQuery,
  projectSummary,
} from './schemas';

// The registrar stands in where the office cannot decide.
const managers = ['teacher', 'research_officer', 'registrar'] as const;

export const projectsRoutes = {
  listProjects: {
    method: 'GET',
    path: '/projects',
    summary:
      "Search your projects, or your office's, by title or leader, newest first",
    access: 'signedIn',
    query: projectQuery,
    response: page(projectSummary),
  },
  sumBudgets: {
    method: 'GET',
    path: '/projects/budgets',
    summary: 'Budgets by type and state, without drafts',
    access: ['research_officer'],
    response: page(budgetTotal),
  },
  findMembers: {
    method: 'GET',
    path: '/projects/possible-members',
    summary: `Up to ${MAX_NAMES_FOUND} teachers and students, found by name`,
    access: ['teacher'],
    query: memberSearch,
    response: page(possibleMember),
  },
  getProject: {
    method: 'GET',
    path: '/projects/:id',
    summary: 'One project, with its members and deliverables',
    access: 'signedIn',
    params: byId,
    response: project,
  },
  createProject: {
    method: 'POST',
    path: '/projects',
    summary: 'Draft a project that you lead',
    access: ['teacher'],
    body: projectFields,
    response: project,
    status: 201,
  },
  updateProject: {
    method: 'PATCH',
    path: '/projects/:id',
    summary:
      'Edit a draft. Once approved, its leader changes the members, and the office the budget and dates',
    access: managers,
    params: byId,
    body: projectChange,
    response: project,
  },
  deleteProject: {
    method: 'DELETE',
    path: '/projects/:id',
    summary: 'Delete a draft of yours',
    access: ['teacher'],
    params: byId,
  },
  addDeadline: {
    method: 'POST',
    path: '/projects/:id/deliverables',
    summary: 'Add a deliverable',
    access: managers,
    params: byId,
    body: deadlineFields,
    response: deliverable,
    status: 201,
  },
  updateDeadline: {
    method: 'PATCH',
    path: '/deliverables/:id',
    summary: 'Change a deliverable, or tick it off',
    access: managers,
    params: byId,
    body: deadlineChange,
    response: deliverable,
  },
  deleteDeadline: {
    method: 'DELETE',
    path: '/deliverables/:id',
    summary: 'Remove a deliverable',
    access: managers,
    params: byId,
  },
  ...moveRoutes(projectFlow, project),
} as const satisfies Routes;
