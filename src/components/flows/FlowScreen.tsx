import type { Flow } from '@aulario/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Screen, type ScreenProps } from '..';
import { useMove, type AskedMove } from '../../hooks/flows/useMove';
import { MoveButtons, MoveDialog } from './MoveControls';
import { StatusTimeline } from './StatusTimeline';

interface Props extends ScreenProps {
  flow: Flow;
  record: { id: string; moves: readonly string[]; since?: string };
  /** The title of a move's dialog. */
  name: string;
  /** By move: more to read before confirming it. */
  warnings?: Record<string, ReactNode>;
  /** What follows the timeline. */
  below?: ReactNode;
}

/** The screen of a record in a flow: its own cards, its timeline, and the moves open to the caller. */
export function FlowScreen({
  flow,
  record: { id, moves, since },
  name,
  warnings,
  footer,
  children,
  below,
  ...header
}: Props): ReactElement {
  const makeMove = useMove(flow, id);
  const [asked, ask] = useState<AskedMove>();
  const buttons = moves.some(move => move in flow.moves) && (
    <MoveButtons
      flow={flow}
      moves={moves}
      onAsk={choice => ask({ ...choice, name, since })}
    />
  );
  return (
    <Screen
      {...header}
      footer={
        (footer || buttons) && (
          <>
            {footer}
            {buttons}
          </>
        )
      }
    >
      {children}
      <StatusTimeline flow={flow} id={id} />
      {below}
      {asked && (
        <MoveDialog
          flow={flow}
          asked={asked}
          makeMove={makeMove}
          onClose={() => ask(undefined)}
        >
          {warnings?.[asked.move]}
        </MoveDialog>
      )}
    </Screen>
  );
}
