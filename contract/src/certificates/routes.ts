import { z } from 'zod';
import {
  byId,
  downloadedFile,
  page,
  pageQuery,
  searchQuery,
  type Routes,
} from '../core';
import { grounds } from '../progress/schemas';
import {
  certificate,
  certificateCheck,
  certificateOffer,
  certificateRequest,
} from './schemas';

export const certificatesRoutes = {
  getOffer: {
    method: 'GET',
    path: '/me/certificate-offer',
    summary: 'What can be certified of you today',
    access: ['student', 'graduate'],
    response: certificateOffer,
  },
  issueCertificate: {
    method: 'POST',
    path: '/certificates',
    summary:
      'Get a certificate. Asking again that day for the same facts gives the same one',
    access: ['student', 'graduate'],
    body: certificateRequest,
    response: certificate,
    status: 201,
  },
  listMyCertificates: {
    method: 'GET',
    path: '/me/certificates',
    summary: 'Your certificates, newest first',
    access: ['student', 'graduate'],
    query: pageQuery,
    response: page(certificate),
  },
  listCertificates: {
    method: 'GET',
    path: '/certificates',
    summary:
      'Search certificates by name, student code or their own code, newest first',
    access: ['registrar'],
    query: searchQuery,
    response: page(certificate),
  },
  getPdf: {
    method: 'GET',
    path: '/certificates/:id/pdf',
    summary: 'A certificate that is in force, as it was issued',
    access: ['student', 'graduate', 'registrar'],
    params: byId,
    response: downloadedFile,
  },
  revokeCertificate: {
    method: 'POST',
    path: '/certificates/:id/revoke',
    summary: 'Revoke a certificate',
    access: ['registrar'],
    params: byId,
    body: grounds,
    response: certificate,
  },
  checkCertificate: {
    method: 'GET',
    path: '/verify',
    summary: "The page on which anyone checks a certificate's code",
    access: 'public',
    query: certificateCheck,
    mediaType: 'text/html',
    response: z.string(),
  },
} as const satisfies Routes;
