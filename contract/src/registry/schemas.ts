import { z } from 'zod';
import {
  flag,
  id,
  instant,
  line,
  plainDate,
  searchQuery,
  shortCode,
} from '../core';

const creditBound = z.int().min(0).max(60);

export const institution = z.object({
  /** Null until the registrar names it. */
  name: z.string().nullable(),
  currency: z.string(),
  timeZone: z.string(),
  minCredits: z.int(),
  maxCredits: z.int(),
});
export type Institution = z.infer<typeof institution>;

export const institutionFields = z.object({
  name: line(120),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'invalid_currency'),
  timeZone: line(60),
  minCredits: creditBound,
  maxCredits: creditBound,
});

const settingChoice = z.object({
  value: z.string(),
  label: z.string(),
  detail: z.string(),
});
export type SettingChoice = z.infer<typeof settingChoice>;

export const institutionChoices = z.object({
  timeZones: z.array(settingChoice),
  currencies: z.array(settingChoice),
});
export type InstitutionChoices = z.infer<typeof institutionChoices>;

export const programLevel = z.enum(['undergrad', 'grad']);
export type ProgramLevel = z.infer<typeof programLevel>;

export const programFields = z.object({
  code: shortCode,
  name: line(120),
  level: programLevel,
  directorId: id.nullish(),
});

export const program = z.object({
  id,
  code: z.string(),
  name: z.string(),
  level: programLevel,
  directorId: id.nullable(),
  directorName: z.string().nullable(),
  /** The newest published plan, which new students join. */
  currentPlanId: id.nullable(),
});
export type Program = z.infer<typeof program>;

export const programQuery = searchQuery.extend({
  /** Only the programs that the caller directs. */
  mine: flag.optional(),
});

export const termFields = z.object({
  name: line(40),
  start: plainDate,
  end: plainDate,
  /** A new term takes applications unless this is false. Its other windows start closed. */
  admissionsOpen: z.boolean().optional(),
  enrollOpen: z.boolean().optional(),
  gradesOpen: z.boolean().optional(),
  evalOpen: z.boolean().optional(),
});

export const term = termFields.required().extend({
  id,
  /** The term under way; between terms the next one, or else the last. */
  current: z.boolean(),
});
export type Term = z.infer<typeof term>;

export const termWindows = [
  'admissionsOpen',
  'enrollOpen',
  'gradesOpen',
  'evalOpen',
] as const;
export type TermWindow = (typeof termWindows)[number];

export const MAX_SEATS = 5000;

export const roomFields = z.object({
  name: line(80),
  capacity: z.int().min(1).max(MAX_SEATS),
});

export const room = roomFields.extend({ id });
export type Room = z.infer<typeof room>;

export const studentStatus = z.enum([
  'active',
  'on_leave',
  'withdrawn',
  'graduated',
]);
export type StudentStatus = z.infer<typeof studentStatus>;

export const newStudentRecord = z.object({
  userId: id,
  planId: id,
  termId: id,
  /** Made from the entry year and a serial number when left out. */
  studentCode: shortCode.nullish(),
});

export const studentRecordChange = z
  .object({ studentCode: shortCode })
  .partial();

export const studentRecord = z.object({
  id,
  userId: id,
  fullName: z.string(),
  studentCode: z.string(),
  status: studentStatus,
  programId: id,
  programName: z.string(),
  planId: id,
  planVersion: z.int(),
  /** The entry term. */
  termId: id,
  termName: z.string(),
  createdAt: instant,
});
export type StudentRecord = z.infer<typeof studentRecord>;

export const studentRecordQuery = searchQuery.extend({
  userId: id.optional(),
  programId: id.optional(),
  status: studentStatus.optional(),
});

export const registryCounts = z.object({
  activeStudents: z.int(),
  programs: z.int(),
  teachers: z.int(),
  rooms: z.int(),
});
export type RegistryCounts = z.infer<typeof registryCounts>;
