import { z } from 'zod';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const instant = z.iso.datetime({ offset: true });

/** A day on the calendar, the same on every device: `2027-02-09`. */
export const plainDate = z.iso
  .date({ abort: true })
  .refine(day => day >= '1900' && day < '2200', 'implausible_date');

// Control characters other than white space, and halves of surrogate pairs.
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const printable = z
  .string()
  .refine(value => !UNPRINTABLE.test(value), 'unprintable_text');

/** Text of several lines, which may be empty. */
export function paragraph(maxLength: number): z.ZodString {
  return printable.normalize('NFC').trim().max(maxLength);
}

/** One required line of text, with stray spaces removed. */
export function line(maxLength: number): z.ZodString {
  return paragraph(maxLength)
    .overwrite(value => value.replace(/\s+/g, ' '))
    .min(1);
}

/** An identifier that people type, so `sis-301` and `SIS-301` are the same. */
export const shortCode = line(20).toUpperCase();

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email());

export const personRef = z.object({ id, fullName: z.string() });
export type PersonRef = z.infer<typeof personRef>;

/** A boolean in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const MAX_COMMENT_LENGTH = 500;

/** Why a decision was taken. */
export const comment = paragraph(MAX_COMMENT_LENGTH);
