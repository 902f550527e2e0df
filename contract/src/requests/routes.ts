import {
  byId,
  downloadedFile,
  MAX_DOCUMENT_BYTES,
  moveRoutes,
  page,
  searchQuery,
  type Routes,
} from '../core';
import { requestFlow } from './flow';
import {
  attachment,
  attachmentPlace,
  myRequestsQuery,
  newRequest,
  processRequest,
  requestChange,
  requestSummary,
  sectionChoice,
  sectionChoiceQuery,
} from './schemas';

const access = 'signedIn';

export const requestsRoutes = {
  listMyRequests: {
    method: 'GET',
    path: '/me/requests',
    summary: 'Your requests, the latest to move first',
    access,
    query: myRequestsQuery,
    response: page(requestSummary),
  },
  listDecidedRequests: {
    method: 'GET',
    path: '/me/decided-requests',
    summary:
      'The requests on which you have decided, the latest decision first',
    access,
    query: searchQuery,
    response: page(requestSummary),
  },
  listSectionChoices: {
    method: 'GET',
    path: '/me/request-sections',
    summary: 'The sections that you can name in a request',
    access,
    query: sectionChoiceQuery,
    response: page(sectionChoice),
  },
  createRequest: {
    method: 'POST',
    path: '/requests',
    summary:
      'Draft a request. Required answers may be missing until it is submitted',
    access,
    body: newRequest,
    response: processRequest,
    status: 201,
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'One request, with its version of the process',
    access,
    params: byId,
    response: processRequest,
  },
  updateRequest: {
    method: 'PATCH',
    path: '/requests/:id',
    summary: 'Replace the answers of your draft or returned request',
    access,
    params: byId,
    body: requestChange,
    response: processRequest,
  },
  deleteRequest: {
    method: 'DELETE',
    path: '/requests/:id',
    summary: 'Delete your draft',
    access,
    params: byId,
  },
  ...moveRoutes(requestFlow, processRequest),
  attach: {
    method: 'POST',
    path: '/requests/:id/attachments',
    summary:
      'Put a PDF, JPEG or PNG in an attachment field, in place of any other',
    access,
    params: byId,
    body: attachmentPlace,
    upload: { field: 'file', maxBytes: MAX_DOCUMENT_BYTES },
    response: attachment,
    status: 201,
  },
  getAttachment: {
    method: 'GET',
    path: '/request-attachments/:id',
    summary: 'An attached file',
    access,
    params: byId,
    response: downloadedFile,
  },
  deleteAttachment: {
    method: 'DELETE',
    path: '/request-attachments/:id',
    summary: 'Take a file out of your draft or returned request',
    access,
    params: byId,
  },
} as const satisfies Routes;
