import { z } from 'zod';
import { id, pageQuery, searchQuery, shortCode } from '../core';
import { slot } from '../offer/schemas';

/** Without a program, a report covers all that its reader oversees. */
export const reportScope = z.object({ termId: id, programId: id.optional() });
export type ReportScope = z.infer<typeof reportScope>;

/** Of sections that are published or closed. `graded` and `passed` count submitted results. */
const classFigures = z.object({
  capacity: z.int(),
  enrolled: z.int(),
  graded: z.int(),
  passed: z.int(),
});
export type ClassFigures = z.infer<typeof classFigures>;

/** Each stage counts those that reached it, whatever became of them later. */
export const funnelStage = z.enum([
  'received',
  'decided',
  'admitted',
  'matriculated',
]);

/** `cumulative` is today's average of current students, whichever the term. */
export const averageBasis = z.enum(['cumulative', 'term']);
export type AverageBasis = z.infer<typeof averageBasis>;

const averageBand = z.object({
  basis: averageBasis,
  lowest: z.number(),
  highest: z.number(),
  students: z.int(),
});

export const reportSummary = z.object({
  funnel: z.record(funnelStage, z.int()),
  classes: classFigures,
  lowAverages: z.array(averageBand),
});
export type ReportSummary = z.infer<typeof reportSummary>;

export const reportQuery = searchQuery.extend(reportScope.shape);

/** `hardest` is by pass rate, and leaves out the courses that have no results. */
const courseOrder = z.enum(['fullest', 'emptiest', 'hardest']);
export type CourseOrder = z.infer<typeof courseOrder>;

export const courseReportQuery = reportQuery.extend({
  order: courseOrder.default('fullest'),
});

export const courseReport = classFigures.extend({
  /** The course's code. */
  id: z.string(),
  name: z.string(),
  sections: z.int(),
});
export type CourseReport = z.infer<typeof courseReport>;

export const roomReport = z.object({
  id,
  name: z.string(),
  sections: z.int(),
  /** In the term's average week, so a slot with its own dates counts in part. */
  weeklyHours: z.number(),
  /** The share of its seats that are taken during those hours, from 0 to 1. */
  occupancy: z.number(),
});
export type RoomReport = z.infer<typeof roomReport>;

export const sectionReportQuery = pageQuery.extend({
  ...reportScope.shape,
  courseCode: shortCode.optional(),
  roomId: id.optional(),
});

export const sectionReport = classFigures.extend({
  id,
  courseCode: z.string(),
  courseName: z.string(),
  groupLabel: z.string(),
  teacherName: z.string().nullable(),
  /** Only those in the room, when one is asked for. */
  times: z.array(slot.pick({ weekday: true, startMin: true, endMin: true })),
});
export type SectionReport = z.infer<typeof sectionReport>;

export const lowAverageQuery = reportQuery.extend({
  basis: averageBasis.default('cumulative'),
});

export const lowAverage = z.object({
  /** The student record's. */
  id,
  fullName: z.string(),
  studentCode: z.string(),
  programName: z.string(),
  average: z.number(),
});
export type LowAverage = z.infer<typeof lowAverage>;
