import { z } from 'zod';
import { byId, id, page, searchQuery, type Routes } from '../core';
import {
  hold,
  myRegistration,
  newHold,
  registrationFields,
  registrationRules,
} from './schemas';
import { meritCount, turnBasis } from './turns';

export const registrationRoutes = {
  getRules: {
    method: 'GET',
    path: '/terms/:id/registration',
    summary: "A term's enrollment turns and credit limit",
    access: ['registrar'],
    params: byId,
    response: registrationRules,
  },
  setRules: {
    method: 'PUT',
    path: '/terms/:id/registration',
    summary:
      "Replace a term's turns and credit limit. Seats already taken stay",
    access: ['registrar'],
    params: byId,
    body: registrationFields,
    response: registrationRules,
  },
  countMerits: {
    method: 'GET',
    path: '/merit-counts',
    summary: 'Active students by earned credits or by average, to size turns',
    access: ['registrar'],
    query: z.object({ basis: turnBasis }),
    response: page(meritCount),
  },
  getMine: {
    method: 'GET',
    path: '/me/registration',
    summary: 'Your coming turns, credit limits and holds',
    access: ['student'],
    response: myRegistration,
  },
  listHolds: {
    method: 'GET',
    path: '/holds',
    summary: 'The holds in force, newest first',
    access: ['registrar'],
    query: searchQuery.extend({ recordId: id.optional() }),
    response: page(hold),
  },
  placeHold: {
    method: 'POST',
    path: '/holds',
    summary: 'Keep a student record from taking seats',
    access: ['registrar'],
    body: newHold,
    response: hold,
    status: 201,
  },
  liftHold: {
    method: 'DELETE',
    path: '/holds/:id',
    summary: 'Lift a hold',
    access: ['registrar'],
    params: byId,
  },
} as const satisfies Routes;
