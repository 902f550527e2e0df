// A spreadsheet runs a CSV cell that starts with one of these, unless an apostrophe comes first.
// Text that has such apostrophes of its own gets one more, so that reading can always take one off.
const FORMULA = /^'*[=+\-@\t\r]/;

export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}
