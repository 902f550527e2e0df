import { z } from 'zod';
import { byId, page, type Routes } from '../core';
import { studentRecord } from '../registry/schemas';
import {
  degreeCandidateQuery,
  conferral,
  employmentYear,
  graduate,
  graduateChange,
  graduateQuery,
  graduateScope,
  STAFF_ROLES,
} from './schemas';

export const graduatesRoutes = {
  listCandidates: {
    method: 'GET',
    path: '/graduates/candidates',
    summary: 'Students who have completed their plan and await the degree',
    access: ['registrar'],
    query: degreeCandidateQuery,
    response: page(studentRecord),
  },
  conferDegree: {
    method: 'POST',
    path: '/graduates',
    summary: 'Confer a degree, which makes the person a graduate',
    access: ['registrar'],
    body: conferral,
    response: graduate,
    status: 201,
  },
  listGraduates: {
    method: 'GET',
    path: '/graduates',
    summary: 'Search graduates by name, program and year',
    access: STAFF_ROLES,
    query: graduateQuery,
    response: page(graduate),
  },
  listYears: {
    method: 'GET',
    path: '/graduates/years',
    summary: 'The years in which degrees were conferred, newest first',
    access: STAFF_ROLES,
    response: page(z.int()),
  },
  getEmployment: {
    method: 'GET',
    path: '/graduates/employment',
    summary:
      'Employment of the graduates of each of the last ten years, in the programs that you oversee',
    access: ['registrar', 'director'],
    query: graduateScope,
    response: page(employmentYear),
  },
  listMyDegrees: {
    method: 'GET',
    path: '/me/degrees',
    summary: 'Your degrees, newest first',
    access: 'signedIn',
    response: page(graduate),
  },
  getGraduate: {
    method: 'GET',
    path: '/graduates/:id',
    summary: 'One graduate',
    access: [...STAFF_ROLES, 'graduate'],
    params: byId,
    response: graduate,
  },
  updateGraduate: {
    method: 'PATCH',
    path: '/graduates/:id',
    summary: 'Change contact and employment details, or correct the date',
    access: ['graduate', 'registrar'],
    params: byId,
    body: graduateChange,
    response: graduate,
  },
} as const satisfies Routes;
