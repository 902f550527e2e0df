/** The letter of the file's column for each key. An empty one leaves that key out. */
export type ColumnMatches = Record<string, string>;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** As a spreadsheet names it: 0 is `A`, and 26 is `AA`. */
export function columnLetter(position: number): string {
  const rounds = Math.floor(position / LETTERS.length);
  return (
    (rounds > 0 ? columnLetter(rounds - 1) : '') +
    LETTERS.charAt(position % LETTERS.length)
  );
}

export function writeMatches(matches: ColumnMatches): string {
  return Object.entries(matches)
    .map(pair => pair.join(':'))
    .join(',');
}

export function readMatches(text = ''): ColumnMatches {
  return Object.fromEntries(
    text
      .split(',')
      .filter(Boolean)
      .map(pair => pair.split(':')),
  );
}
