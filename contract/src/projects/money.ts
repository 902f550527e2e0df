import { z } from 'zod';
import type { InBothLanguages, Language } from '../core';

/** Fourteen digits, all of which survive as a JSON number. */
const MAX_AMOUNT = 999_999_999_999.99;

export const money = z
  .number()
  .min(0)
  .max(MAX_AMOUNT, 'amount_too_large')
  .refine(amount => Number(amount.toFixed(2)) === amount, 'too_many_decimals');

const MARKS: InBothLanguages<{ group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  es: { group: '.', decimal: ',' },
};

// An amount has two decimals at most, so three digits after a mark are thousands in any language.
// Spaces group too, and so does the apostrophe of `12'500.000`.
const NOTATIONS = Object.values(MARKS).map(
  ({ group, decimal }) =>
    new RegExp(
      `^(\\d+|[1-9]\\d{0,2}(?:[${group}'’´\\s]\\d{3})+)(?:[${decimal}](\\d{0,2}))?$`,
    ),
);

/** An amount as people type it: `12.500.000`, `$ 12,500,000.50`. It never guesses at `12.500.00`. */
export const typedMoney = z
  .string()
  .trim()
  .min(1)
  .transform((typed, context) => {
    const figure = typed.replace(/^[$€£]\s*/, '');
    const [, whole, cents = ''] =
      NOTATIONS.map(notation => notation.exec(figure)).find(Boolean) ?? [];
    if (whole === undefined) {
      context.addIssue(
        /^\d[\d.,'’´\s]*$/.test(figure) ? 'ambiguous_amount' : 'not_an_amount',
      );
      return z.NEVER;
    }
    return Number(`${whole.replace(/\D/g, '')}.${cents}`);
  })
  .pipe(money);

/** `12.500.000,50`. It takes decimal text too, for a total with more digits than a number holds. */
export function writeAmount(
  amount: number | string,
  language: Language,
): string {
  const { group, decimal } = MARKS[language];
  const [whole = '', cents = ''] = String(amount).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return Number(cents) ? grouped + decimal + cents.padEnd(2, '0') : grouped;
}
