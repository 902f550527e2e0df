import {
  MAX_PAGE_SIZE,
  routes,
  type Flow,
  type HistoryEntry,
} from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { useApiQuery } from '../useApiQuery';
import { useLanguage } from '../useLanguage';
import { useStateBadge, type StateBadge } from './useStateBadge';

export type Milestone = HistoryEntry & StateBadge;

/** The moves in a record's log, oldest first. */
export function useTimeline(flow: Flow, id: string): Loadable<Milestone[]> {
  const language = useLanguage();
  const badgeOf = useStateBadge(flow);
  const log = useApiQuery(routes.history.listHistory, {
    query: { subjectId: id, limit: MAX_PAGE_SIZE },
  });

  const milestonesIn = (entry: HistoryEntry): Milestone[] =>
    entry.changes
      .filter(({ field }) => field === 'state')
      .map(({ old, new: state, move }) => {
        const badge = badgeOf(String(state));
        // A step that leaves the state as it was goes by the name of its move.
        const step = old === state ? flow.moves[move ?? ''] : undefined;
        return {
          ...entry,
          ...badge,
          label: step?.[language].done ?? badge.label,
        };
      });

  return mapLoadable(log, page => page.items.flatMap(milestonesIn).reverse());
}
