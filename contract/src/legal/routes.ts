import {
  byId,
  moveRoutes,
  page,
  pageQuery,
  personRef,
  type Routes,
} from '../core';
import { deadlineChange, deadlineFields } from '../reminders/schemas';
import { legalCaseFlow } from './flow';
import {
  legalCase,
  legalCaseFields,
  legalCaseQuery,
  legalCaseSummary,
  legalDeadline,
  legalNote,
  legalNoteFields,
} from './schemas';

const access = ['legal_officer'] as const;

export const legalRoutes = {
  listCases: {
    method: 'GET',
    path: '/legal-cases',
    summary:
      'Search cases and contracts by reference, title or parties, newest first',
    access,
    query: legalCaseQuery,
    response: page(legalCaseSummary),
  },
  getCase: {
    method: 'GET',
    path: '/legal-cases/:id',
    summary: 'One case or contract, with its due dates',
    access,
    params: byId,
    response: legalCase,
  },
  createCase: {
    method: 'POST',
    path: '/legal-cases',
    summary: 'Register a case or a contract',
    access,
    body: legalCaseFields,
    response: legalCase,
    status: 201,
  },
  updateCase: {
    method: 'PATCH',
    path: '/legal-cases/:id',
    summary: 'Change a case, or hand it to another officer',
    access,
    params: byId,
    body: legalCaseFields.partial(),
    response: legalCase,
  },
  deleteCase: {
    method: 'DELETE',
    path: '/legal-cases/:id',
    summary: 'Delete a case of yours that is still open and has no notes',
    access,
    params: byId,
  },
  addDeadline: {
    method: 'POST',
    path: '/legal-cases/:id/deadlines',
    summary: 'Add a due date to a case',
    access,
    params: byId,
    body: deadlineFields,
    response: legalDeadline,
    status: 201,
  },
  updateDeadline: {
    method: 'PATCH',
    path: '/legal-deadlines/:id',
    summary: 'Change a due date, or mark it as met',
    access,
    params: byId,
    body: deadlineChange,
    response: legalDeadline,
  },
  deleteDeadline: {
    method: 'DELETE',
    path: '/legal-deadlines/:id',
    summary: 'Remove a due date',
    access,
    params: byId,
  },
  listNotes: {
    method: 'GET',
    path: '/legal-cases/:id/notes',
    summary: "A case's notes, newest first",
    access,
    params: byId,
    query: pageQuery,
    response: page(legalNote),
  },
  addNote: {
    method: 'POST',
    path: '/legal-cases/:id/notes',
    summary: 'Add a dated note, which cannot be changed afterwards',
    access,
    params: byId,
    body: legalNoteFields,
    response: legalNote,
    status: 201,
  },
  listOfficers: {
    method: 'GET',
    path: '/legal-officers',
    summary: 'Those who can own a case',
    access,
    response: page(personRef),
  },
  ...moveRoutes(legalCaseFlow, legalCase),
} as const satisfies Routes;
