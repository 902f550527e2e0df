import { byId, moveRoutes, page, searchQuery, type Routes } from '../core';
import { processFlow } from './flow';
import {
  definitionChange,
  managedProcess,
  processDefinition,
  processVersion,
} from './schemas';

const access = ['registrar'] as const;

export const processesRoutes = {
  listOpenProcesses: {
    method: 'GET',
    path: '/me/processes',
    summary: 'The processes that you can start, by name',
    access: 'signedIn',
    query: searchQuery,
    response: page(processVersion),
  },
  getOpenProcess: {
    method: 'GET',
    path: '/me/processes/:id',
    summary: 'A process that you can start, as it is published',
    access: 'signedIn',
    params: byId,
    response: processVersion,
  },
  listProcesses: {
    method: 'GET',
    path: '/processes',
    summary: 'Every process, by name',
    access,
    query: searchQuery,
    response: page(managedProcess),
  },
  createProcess: {
    method: 'POST',
    path: '/processes',
    summary: 'Draft a process: a form and its approval steps',
    access,
    body: processDefinition,
    response: managedProcess,
    status: 201,
  },
  getProcess: {
    method: 'GET',
    path: '/processes/:id',
    summary: 'One process, at its latest version',
    access,
    params: byId,
    response: managedProcess,
  },
  updateProcess: {
    method: 'PATCH',
    path: '/processes/:id',
    summary:
      'Change a process. A published one gets a new version, to publish in turn',
    access,
    params: byId,
    body: definitionChange,
    response: managedProcess,
  },
  discardDraft: {
    method: 'DELETE',
    path: '/processes/:id/draft',
    summary:
      'Delete the unpublished version, and the process if it has no other',
    access,
    params: byId,
  },
  ...moveRoutes(processFlow, managedProcess),
} as const satisfies Routes;
