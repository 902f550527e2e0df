import { z } from 'zod';
import { fullName } from '../accounts/schemas';
import {
  flag,
  flowFields,
  id,
  instant,
  line,
  paragraph,
  searchQuery,
} from '../core';
import { applicationFlow } from './flow';

export const application = z.object({
  id,
  /** What the applicant quotes, such as `ADM-2027-00042`. */
  reference: z.string(),
  userId: id,
  fullName: z.string(),
  email: z.string(),
  docNumber: z.string(),
  programId: id,
  programName: z.string(),
  termId: id,
  termName: z.string(),
  priorSchool: z.string(),
  docPhotoPath: z.string(),
  /** The director's decision. `state` also tells of withdrawal and matriculation. */
  status: z.enum(['submitted', 'under_review', 'admitted', 'rejected']),
  note: z.string(),
  withdrawnAt: instant.nullable(),
  studentRecordId: id.nullable(),
  createdAt: instant,
  ...flowFields(applicationFlow),
});
export type Application = z.infer<typeof application>;
export type ApplicationState = Application['state'];

export const newApplication = z.object({
  programId: id,
  termId: id,
  fullName,
  docNumber: line(30),
  priorSchool: line(160),
  consent: flag.refine(given => given, 'consent_required'),
});

/** A form that is not finished, so anything may be missing. */
export const applicationDraft = z.object({
  programId: id.nullable().default(null),
  termId: id.nullable().default(null),
  fullName: paragraph(120).default(''),
  docNumber: paragraph(30).default(''),
  priorSchool: paragraph(160).default(''),
});
export type ApplicationDraft = z.infer<typeof applicationDraft>;

export const keptDraft = z.object({ draft: applicationDraft.nullable() });

export const applicationScope = z.object({
  termId: id,
  programId: id.optional(),
});

export const applicationQuery = searchQuery.extend({
  ...applicationScope.partial().shape,
  state: application.shape.state.optional(),
});

export const applicationCount = z.object({
  state: application.shape.state,
  count: z.int(),
});
export type ApplicationCount = z.infer<typeof applicationCount>;
