import { useState, type ReactElement } from 'react';
import { DiscardDialog } from '..';
import type { PlanningChoice } from '../../hooks/planner/usePlanning';
import { RecordChips } from '../registry/RecordChips';
import { TermChips } from '../registry/TermChips';

/** Each record and term has its own plan, so changing either asks first while this one is unsaved. */
export function PlanningChips({
  recordChoice,
  termChoice,
  isDirty,
}: PlanningChoice & { isDirty?: boolean }): ReactElement {
  const [asked, setAsked] = useState<{ change(): void }>();
  const guarded = <Choice extends { choose(id: string): void }>(
    choice: Choice,
  ): Choice =>
    isDirty
      ? {
          ...choice,
          choose: (id: string) => setAsked({ change: () => choice.choose(id) }),
        }
      : choice;

  return (
    <>
      <RecordChips choice={guarded(recordChoice)} />
      <TermChips choice={guarded(termChoice)} />
      {asked && (
        <DiscardDialog
          onClose={() => setAsked(undefined)}
          onDiscard={asked.change}
        />
      )}
    </>
  );
}
