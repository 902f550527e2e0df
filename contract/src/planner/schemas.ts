import { z } from 'zod';
import { id, shortCode } from '../core';
import { slotGroup } from '../offer/slots';

export const MAX_PLANNED_COURSES = 20;
export const MAX_BLOCKED_TIMES = 10;

const preferences = z.object({
  fewerDays: z.boolean().default(true),
  fewerGaps: z.boolean().default(true),
  /** Class before this minute of the day is early, so with 0 none is. */
  earliestMin: slotGroup.shape.startMin.default(0),
  /** Hours kept for work or anything else. */
  blocked: z.array(slotGroup).max(MAX_BLOCKED_TIMES).default([]),
});
export type Preferences = z.infer<typeof preferences>;

export const DEFAULT_PREFERENCES = preferences.parse({});

export const timetablePlan = z.object({
  courseCodes: z.array(shortCode).max(MAX_PLANNED_COURSES),
  /** The chosen timetable: at most one section of each course. */
  sectionIds: z.array(id).max(MAX_PLANNED_COURSES).default([]),
  preferences: preferences.default(DEFAULT_PREFERENCES),
});
export type TimetablePlan = z.infer<typeof timetablePlan>;

export const savedPlan = z.object({ plan: timetablePlan.nullable() });

/** The newest active record when left out. */
export const planningRecord = z.object({ recordId: id.optional() });
