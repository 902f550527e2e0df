import { z } from 'zod';
import { id, instant, language } from '../core';

const certificateKind = z.enum(['enrollment', 'grades', 'degree']);
export type CertificateKind = z.infer<typeof certificateKind>;

export const certificateRequest = z.object({
  kind: certificateKind,
  /** A student record or, for a degree, a graduate. The newest that fits when left out. */
  recordId: id.optional(),
  /** The request's own when left out. */
  language: language.optional(),
});

const certificateOption = z.object({
  kind: certificateKind,
  recordId: id,
  programName: z.string(),
  studentCode: z.string().nullable(),
});
export type CertificateOption = z.infer<typeof certificateOption>;

export const certificateOffer = z.object({
  /** The name that the registrar knows, which the person's profile cannot change. */
  fullName: z.string(),
  options: z.array(certificateOption),
});
export type CertificateOffer = z.infer<typeof certificateOffer>;

export const certificate = z.object({
  id,
  code: z.string(),
  kind: certificateKind,
  language,
  userId: id,
  fullName: z.string(),
  programName: z.string(),
  issuedAt: instant,
  revokedAt: instant.nullable(),
  revokeReason: z.string().nullable(),
});
export type Certificate = z.infer<typeof certificate>;

export const certificateCheck = z.object({
  code: z.string().max(200).optional(),
  lang: language.optional(),
});
