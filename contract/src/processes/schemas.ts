import { z } from 'zod';
import { flowFields, id, line, paragraph, role } from '../core';
import { processFlow } from './flow';

export const MAX_PROCESS_FIELDS = 20;
export const MAX_PROCESS_STEPS = 8;
export const MAX_OPTION_LENGTH = 80;
export const DEFAULT_STEP_DAYS = 5;

/** What the last approval of a built-in process does. */
export const processEffect = z.enum([
  'grade_appeal',
  'late_drop',
  'extra_seat',
  'leave_of_absence',
]);
export type ProcessEffect = z.infer<typeof processEffect>;

/** A `section` is picked from the requester's own. */
export const fieldType = z.enum([
  'text',
  'number',
  'date',
  'choice',
  'attachment',
  'section',
]);
export type FieldType = z.infer<typeof fieldType>;

export const approverRole = role.exclude(['applicant', 'student', 'graduate']);
export type ApproverRole = z.infer<typeof approverRole>;

function distinct<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

// Answers are an object by key, so a key is no name that objects already have.
const fieldKey = z
  .string()
  .refine(
    key =>
      /^[a-z][\w-]{0,39}$/i.test(key) && !(key in {}) && key !== 'prototype',
    'invalid_field_key',
  );

const processField = z
  .object({
    key: fieldKey,
    label: line(120),
    type: fieldType,
    required: z.boolean().default(false),
    options: z
      .array(paragraph(MAX_OPTION_LENGTH))
      .max(40)
      .overwrite(options => distinct(options).filter(Boolean))
      .optional(),
  })
  .refine(({ type, options = [] }) => type !== 'choice' || options.length > 1, {
    error: 'too_few_options',
    path: ['options'],
  });
export type ProcessField = z.infer<typeof processField>;

const processStep = z.object({
  role: approverRole,
  /** Calendar days, from the day after the request reaches the step. */
  days: z.int().min(1).max(90).default(DEFAULT_STEP_DAYS),
});
export type ProcessStep = z.infer<typeof processStep>;

const definitionParts = z.object({
  name: line(80),
  description: paragraph(500).nullish(),
  openTo: z
    .array(role)
    .min(1, 'open_to_nobody')
    .max(role.options.length)
    .overwrite(distinct),
  fields: z.array(processField).max(MAX_PROCESS_FIELDS),
  steps: z.array(processStep).min(1, 'no_steps').max(MAX_PROCESS_STEPS),
});

export const definitionChange = definitionParts.partial();

export const processDefinition = definitionParts.superRefine(
  ({ fields, steps }, context) => {
    const refuse = (message: string, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', message, path });
    const courseAt = fields.findIndex(({ type }) => type === 'section');

    fields.forEach(({ key, type }, index) => {
      if (fields.findIndex(field => field.key === key) < index) {
        refuse('invalid_field_key', 'fields', index, 'key');
      }
      if (type === 'section' && courseAt < index) {
        refuse('second_course_field', 'fields', index, 'type');
      }
    });
    steps.forEach((step, index) => {
      if (step.role === 'teacher' && courseAt < 0) {
        refuse('teacher_step_needs_course', 'steps', index, 'role');
      }
    });
  },
);

/** One version of a process. The `id` is the process's, the same in each version. */
export const processVersion = definitionParts.extend({
  id,
  version: z.int(),
  effect: processEffect.nullable(),
});
export type ProcessVersion = z.infer<typeof processVersion>;

/** A process at its latest version, which may not be published yet. */
export const managedProcess = processVersion.extend({
  publishedVersion: z.int().nullable(),
  status: z.enum(['draft', 'published', 'retired']),
  ...flowFields(processFlow),
});
export type ManagedProcess = z.infer<typeof managedProcess>;
