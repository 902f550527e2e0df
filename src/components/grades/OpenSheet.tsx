import type { GradeBook } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNote, layout, LeaveGuard } from '..';
import {
  ScoreSheetContext,
  useOpenSheet,
  useScoreSheet,
} from '../../hooks/grades/useScoreSheet';

interface Props {
  book: GradeBook;
  children: ReactNode;
}

/** Holds what is typed, so that a keystroke redraws only what reads the sheet. */
export function OpenSheet({ book, children }: Props): ReactElement {
  const sheet = useScoreSheet(book);
  return (
    <ScoreSheetContext value={sheet}>
      {children}
      <LeaveGuard isDirty={sheet.unsavedCount > 0} />
    </ScoreSheetContext>
  );
}

/** For a book that was locked while scores were being typed, and so lost its buttons. */
export function SaveFailure(): ReactNode {
  const { error } = useOpenSheet();
  return (
    error && (
      <View style={layout.column}>
        <FailureNote error={error} />
      </View>
    )
  );
}
