import {
  MAX_MOVED_AT_ONCE,
  routes,
  type Flow,
  type FlowSubject,
} from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiWrite } from '../useWrite';
import type { AskedMove, MakeMove } from './useMove';

export interface Selectable {
  id: string;
  name: string;
  moves: readonly string[];
}

export interface BulkMove {
  flow: Flow;
  selected: Selectable[];
  /** The decisions that are open on every selected record. */
  moves: string[];
  asked: AskedMove | undefined;
  /** Each record that the last move left as it was, and why. */
  refusals: string[];
  canSelect(record: Selectable): boolean;
  isSelected(record: Selectable): boolean;
  setSelected(records: readonly Selectable[], isChosen: boolean): void;
  ask(move: AskedMove | undefined): void;
  makeMove: MakeMove;
  dismissRefusals(): void;
}

/** A selection of records, which outlasts searches and filters, and one decision for all of them. */
export function useBulkMove(flow: Flow<FlowSubject>): BulkMove {
  const { t } = useTranslation();
  const [selected, select] = useState<Selectable[]>([]);
  const [asked, ask] = useState<AskedMove>();
  const [refusals, setRefusals] = useState<string[]>([]);

  const write = useApiWrite(routes.flows.moveMany, {
    success: ({ moved, refused }) =>
      t('flows.bulk.done', {
        moved: moved.length,
        total: moved.length + refused.length,
      }),
    onDone: ({ refused }) => {
      setRefusals(
        refused.map(
          ({ id, detail }) =>
            `${selected.find(record => record.id === id)?.name}: ${detail}`,
        ),
      );
      select([]);
    },
  });

  const decisionsOn = (records: Selectable[]): string[] =>
    Object.keys(flow.moves).filter(
      move =>
        flow.moves[move]?.by.includes('approver') &&
        records.every(record => record.moves.includes(move)),
    );

  return {
    flow,
    selected,
    asked,
    ask,
    refusals,
    moves: decisionsOn(selected),
    canSelect: record => decisionsOn([record]).length > 0,
    isSelected: record => selected.some(({ id }) => id === record.id),
    setSelected: (records, isChosen) => {
      const others = selected.filter(({ id }) =>
        records.every(record => record.id !== id),
      );
      select(
        isChosen ? [...others, ...records].slice(0, MAX_MOVED_AT_ONCE) : others,
      );
    },
    makeMove: choice =>
      write.mutateAsync({
        body: {
          ...choice,
          subject: flow.subject,
          ids: selected.map(({ id }) => id),
        },
      }),
    dismissRefusals: () => setRefusals([]),
  };
}
