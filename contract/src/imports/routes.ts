import { byId, downloadedFile, page, pageQuery, type Routes } from '../core';
import { MAX_IMPORT_BYTES } from './kinds';
import {
  byImportKind,
  importQuery,
  importReport,
  importSummary,
  templateQuery,
} from './schemas';

const access = ['registrar', 'director', 'teacher'] as const;

export const importsRoutes = {
  startImport: {
    method: 'POST',
    path: '/imports/:kind',
    summary:
      'Start importing a CSV or xlsx file, all or nothing. `dryRun` previews it',
    access,
    params: byImportKind,
    query: importQuery,
    upload: { field: 'file', maxBytes: MAX_IMPORT_BYTES },
    response: importReport,
    status: 202,
  },
  getImport: {
    method: 'GET',
    path: '/imports/:id',
    summary:
      "The progress of one of the caller's imports, and then its outcome",
    access,
    params: byId,
    response: importReport,
  },
  listImports: {
    method: 'GET',
    path: '/imports',
    summary: "The caller's imports, newest first and without previews",
    access,
    query: pageQuery,
    response: page(importSummary),
  },
  getImportTemplate: {
    method: 'GET',
    path: '/imports/:kind/template',
    summary: "A file to fill in. For scores it holds the section's roster",
    access,
    params: byImportKind,
    query: templateQuery,
    response: downloadedFile,
  },
} as const satisfies Routes;
