import {
  MAX_LISTED,
  type ImportReport,
  type PreviewedRow,
} from '@aulario/contract';
import { useState } from 'react';
import { groupRemarks, type RemarkGroup } from './groupRemarks';

const GROUPS = ['faults', 'notes', 'changed', 'added'] as const;
type FindingGroup = (typeof GROUPS)[number];

export type Finding = { id: string } & (
  { remark: RemarkGroup } | { row: PreviewedRow }
);

export interface Findings {
  /** Those that hold anything, the most pressing first. */
  groups: { group: FindingGroup; count: number }[];
  shown: FindingGroup | undefined;
  show(group: FindingGroup): void;
  items: Finding[];
  /** How many the report lists, when the group may have more. */
  cutAt: number | undefined;
}

export function useFindings(report: ImportReport): Findings {
  const [chosen, show] = useState<FindingGroup>();
  const countOf = (group: FindingGroup): number => {
    const found = report[group];
    return typeof found === 'number' ? found : found.length;
  };
  const groups = GROUPS.map(group => ({ group, count: countOf(group) })).filter(
    ({ count }) => count > 0,
  );
  const shown = (groups.find(({ group }) => group === chosen) ?? groups[0])
    ?.group;
  const items =
    shown === 'faults' || shown === 'notes'
      ? groupRemarks(report[shown]).map(remark => ({ remark }))
      : report.preview
          .filter(row => row.outcome === shown)
          .map(row => ({ row }));

  return {
    groups,
    shown,
    show,
    items: items.map((item, place) => ({ ...item, id: `${shown} ${place}` })),
    cutAt:
      shown && countOf(shown) >= MAX_LISTED[shown]
        ? MAX_LISTED[shown]
        : undefined,
  };
}
