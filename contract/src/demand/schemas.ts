import { z } from 'zod';
import { searchQuery } from '../core';
import { offerableCourse, offerTerm, section } from '../offer/schemas';

export const demandQuery = offerTerm.extend({
  search: searchQuery.shape.search,
});

const groupDemand = section
  .pick({
    id: true,
    groupLabel: true,
    status: true,
    capacity: true,
    enrolled: true,
  })
  .extend({ waiting: z.int() });
export type GroupDemand = z.infer<typeof groupDemand>;

/** Its figures count students and seats of every program, since a section serves every plan with its course. */
export const courseDemand = offerableCourse.extend({
  planned: z.int(),
  enrolled: z.int(),
  waiting: z.int(),
  /** A closed section has only those that are taken, and a draft none. */
  seats: z.int(),
  /** Those who plan, hold or wait for a seat, each counted once, less the seats. */
  shortfall: z.int(),
  /** The sections that this program manages, drafts included. */
  groups: z.array(groupDemand),
});
export type CourseDemand = z.infer<typeof courseDemand>;
