import type { ReactElement, ReactNode } from 'react';
import { Screen, type ScreenProps } from '..';
import { useMove } from '../../hooks/flows/useMove';
import { StatusTimeline } from './StatusTimeline';
import { useMoveControls, type MoveControls } from './useMoveControls';

interface Props
  extends ScreenProps, Pick<MoveControls, 'flow' | 'name' | 'warnings'> {
  record: { id: string; moves: readonly string[]; since?: string };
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
  const { buttons, dialog } = useMoveControls({
    flow,
    moves,
    name,
    since,
    makeMove,
    warnings,
  });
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
      {dialog}
    </Screen>
  );
}
