import { byId, page, type Routes } from '../core';
import {
  newPerson,
  peopleQuery,
  person,
  personChange,
  personSummary,
  roleChange,
} from './schemas';

export const peopleRoutes = {
  listPeople: {
    method: 'GET',
    path: '/users',
    summary:
      'Search people by name, e-mail or document. Directors find teachers only',
    access: ['registrar', 'director'],
    query: peopleQuery,
    response: page(personSummary),
  },
  getPerson: {
    method: 'GET',
    path: '/users/:id',
    summary: 'One person',
    access: ['registrar'],
    params: byId,
    response: person,
  },
  createPerson: {
    method: 'POST',
    path: '/users',
    summary: 'Add a person ahead of their first sign-in',
    access: ['registrar'],
    body: newPerson,
    response: person,
    status: 201,
  },
  updatePerson: {
    method: 'PATCH',
    path: '/users/:id',
    summary: "Correct a person's details, or disable their account",
    access: ['registrar'],
    params: byId,
    body: personChange,
    response: person,
  },
  setRoles: {
    method: 'PUT',
    path: '/users/:id/roles',
    summary: "Replace a person's roles",
    access: ['registrar'],
    params: byId,
    body: roleChange,
    response: person,
  },
} as const satisfies Routes;
