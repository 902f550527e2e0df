import type { ImportRemark } from '@aulario/contract';

/** What a report says of one value, in however many rows it stands. */
export interface RemarkGroup extends ImportRemark {
  rows: number[];
}

const MAX_RANGES = 12;

export function groupRemarks(remarks: readonly ImportRemark[]): RemarkGroup[] {
  const groups = new Map<string, RemarkGroup>();
  for (const remark of remarks) {
    const key = JSON.stringify([remark.column, remark.value, remark.detail]);
    const group = groups.get(key) ?? { ...remark, rows: [] };
    group.rows.push(...(remark.row ? [remark.row] : []));
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Ascending rows as `2–5, 9`. */
export function rowRanges(rows: readonly number[]): string {
  const firsts = rows.filter((row, at) => rows[at - 1] !== row - 1);
  const lasts = rows.filter((row, at) => rows[at + 1] !== row + 1);
  const ranges = firsts.map((first, at) =>
    first === lasts[at] ? first : `${first}–${lasts[at]}`,
  );
  const rest = ranges.length > MAX_RANGES ? '…' : '';
  return ranges.slice(0, MAX_RANGES).join(', ') + rest;
}
