import { z } from 'zod';
import {
  comment,
  email,
  id,
  instant,
  line,
  plainDate,
  searchQuery,
  type Role,
} from '../core';

/** Those who search the list of graduates. */
export const STAFF_ROLES = [
  'registrar',
  'director',
  'teacher',
  'research_officer',
  'legal_officer',
] as const satisfies Role[];

export const occupation = z.enum([
  'employed',
  'self_employed',
  'studying',
  'seeking',
  'other',
]);

/** One per person, however many degrees they hold. */
export const graduateProfile = z
  .object({
    contactEmail: email.nullable(),
    phone: line(30)
      .regex(/^\+?[ ().-]*(\d[ ().-]*){7,15}$/, 'invalid_phone')
      .nullable(),
    city: line(80).nullable(),
    /** `employed` when it is left out and an employer is named. */
    occupation: occupation.nullable(),
    employer: line(120).nullable(),
    jobTitle: line(120).nullable(),
  })
  .partial();
export type GraduateProfile = z.infer<typeof graduateProfile>;

export const graduateChange = graduateProfile.extend({
  /** Only the registrar sets it. At conferral, it is today when left out. */
  conferredOn: plainDate.optional(),
});

export const conferral = graduateChange.extend({
  userId: id,
  programId: id,
  /** Needed unless the person is a current student who has completed their plan. */
  reason: comment.nullish(),
});

export const exceptionalConferral = conferral.extend({
  reason: comment.min(1),
});

const detail = z.string().nullable();

export const graduate = z.object({
  id,
  userId: id,
  fullName: z.string(),
  programId: id,
  programName: z.string(),
  conferredOn: plainDate,
  /** Null for a degree from before Aulario, which has no student record. */
  recordId: id.nullable(),
  /** True for the graduate, the registrar and their director. For others, all below is null. */
  showsDetails: z.boolean(),
  contactEmail: detail,
  phone: detail,
  city: detail,
  occupation: occupation.nullable(),
  employer: detail,
  jobTitle: detail,
  /** Null until the details are first saved. */
  updatedAt: instant.nullable(),
});
export type Graduate = z.infer<typeof graduate>;

export const graduateScope = z.object({ programId: id.optional() });

export const graduateQuery = searchQuery.extend({
  ...graduateScope.shape,
  year: z.coerce.number<number>().int().min(1900).max(2199).optional(),
});

export const degreeCandidateQuery = graduateQuery.omit({ year: true });

export const employmentYear = z.object({
  year: z.int(),
  graduates: z.int(),
  /** Those who have said what they do. */
  reported: z.int(),
  /** Employed or self-employed. */
  working: z.int(),
});
export type EmploymentYear = z.infer<typeof employmentYear>;
