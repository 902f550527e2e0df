/**
 * A number as people type it, with a decimal comma or point. A blank is null.
 * `1.000` is NaN, like any other non-number: it may mean one or a thousand.
 */
export function parseNumber(typed: string): number | null {
  const text = typed.trim().replace(',', '.');
  if (text === '') {
    return null;
  }
  return /^-?\d*\.?\d{0,2}$/.test(text) ? Number(text) : NaN;
}
