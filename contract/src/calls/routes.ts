import { byId, moveRoutes, page, type Routes } from '../core';
import { callApplicationFlow, teachingCallFlow } from './flow';
import {
  callApplication,
  callApplicationQuery,
  callApplicationSummary,
  callChange,
  callQuery,
  callSummary,
  cvNote,
  newCall,
  teachingCall,
} from './schemas';

// The registrar decides when the applicant is the program's own director.
const readers = ['teacher', 'director', 'registrar'] as const;

export const callsRoutes = {
  listCalls: {
    method: 'GET',
    path: '/teaching-calls',
    summary: 'Search teaching calls by title, newest first',
    access: readers,
    query: callQuery,
    response: page(callSummary),
  },
  getCall: {
    method: 'GET',
    path: '/teaching-calls/:id',
    summary: 'One teaching call',
    access: readers,
    params: byId,
    response: teachingCall,
  },
  createCall: {
    method: 'POST',
    path: '/teaching-calls',
    summary: 'Open a call for a program that you direct',
    access: ['director'],
    body: newCall,
    response: teachingCall,
    status: 201,
  },
  updateCall: {
    method: 'PATCH',
    path: '/teaching-calls/:id',
    summary: 'Change an open call',
    access: ['director'],
    params: byId,
    body: callChange,
    response: teachingCall,
  },
  applyToCall: {
    method: 'POST',
    path: '/teaching-calls/:id/applications',
    summary: 'Apply to a call, once, with a note on your CV',
    access: ['teacher'],
    params: byId,
    body: cvNote,
    response: callApplication,
    status: 201,
  },
  listCallApplications: {
    method: 'GET',
    path: '/teaching-calls/:id/applications',
    summary: "Search a call's applications by name, oldest first",
    access: ['director', 'registrar'],
    params: byId,
    query: callApplicationQuery,
    response: page(callApplicationSummary),
  },
  getCallApplication: {
    method: 'GET',
    path: '/call-applications/:id',
    summary: 'One application to a call',
    access: readers,
    params: byId,
    response: callApplication,
  },
  ...moveRoutes(teachingCallFlow, teachingCall),
  ...moveRoutes(callApplicationFlow, callApplication),
} as const satisfies Routes;
