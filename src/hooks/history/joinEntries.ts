import type { HistoryEntry } from '@aulario/contract';

// Entries of one transaction share its time.
const isSameSave = (a: HistoryEntry, b: HistoryEntry): boolean =>
  a.at === b.at &&
  a.subjectId === b.subjectId &&
  a.subject === b.subject &&
  a.actorName === b.actorName &&
  (!a.reason || !b.reason || a.reason === b.reason);

/** One save may log a record's state, owner and dates apart. People read it as one entry. */
export function joinEntries(
  newestFirst: readonly HistoryEntry[],
): HistoryEntry[] {
  const joined: HistoryEntry[] = [];
  for (const entry of newestFirst) {
    const later = joined[joined.length - 1];
    if (later && isSameSave(later, entry)) {
      later.changes = [...entry.changes, ...later.changes];
      later.reason ||= entry.reason;
    } else {
      joined.push({ ...entry });
    }
  }
  return joined;
}
