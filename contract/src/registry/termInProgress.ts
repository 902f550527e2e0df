import type { Term } from './schemas';

/**
 * The term that a person's classes and grades are in. That is the current one, except in a break:
 * final grades arrive after a term's last day, so it stays until they close or the next one enrolls.
 */
export function termInProgress(
  newestFirst: readonly Term[],
  today: string,
): Term | undefined {
  const current = newestFirst.find(term => term.current);
  const ended = newestFirst.find(term => term.end < today);
  const isBreak = current && current.start > today && !current.enrollOpen;
  return isBreak && ended?.gradesOpen ? ended : current;
}
