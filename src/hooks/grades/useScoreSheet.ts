import {
  routes,
  type GradeBook,
  type NewerScore,
  type RosterEntry,
  type ScoreEntry,
} from '@aulario/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalIn } from '../../services/apiError';
import type { WriteState } from '../../types/loadable';
import { requiredContext } from '../requiredContext';
import { queryKeyOf } from '../useApiQuery';
import { useServices } from '../useServices';
import { useWrite } from '../useWrite';
import {
  isGradable,
  unsavedIn,
  without,
  withSeen,
  withTyped,
  type Edits,
  type Unsaved,
} from './scoreEdits';

const { getGradeBook, saveScores } = routes.grades;

export interface ScoreSheet extends WriteState, Unsaved {
  /** Empty while the book is locked, which shows only what is saved. */
  edits: Edits;
  unsavedCount: number;
  type(student: RosterEntry, assessmentId: string, text: string): void;
  save(onSaved?: () => void): void;
  error: Error | null;
  /** The scores that stopped the last save, until the teacher chooses or puts it off. */
  newer: NewerScore[] | undefined;
  /** Saves again, over the newer scores other than `kept`. */
  resolve(kept: NewerScore[]): void;
  putOff(): void;
}

/** Reaches the roster's rows without redrawing the list around them. */
export const [ScoreSheetContext, useOpenSheet] =
  requiredContext<ScoreSheet>('ScoreSheet');

function withScores(book: GradeBook, saved: ScoreEntry[]): GradeBook {
  const roster = book.roster.map(student => {
    const scores = { ...student.scores };
    const own = saved.filter(
      each => each.enrollmentId === student.enrollmentId,
    );
    for (const { assessmentId, score } of own) {
      if (score === null) {
        delete scores[assessmentId];
      } else {
        scores[assessmentId] = score;
      }
    }
    return { ...student, scores };
  });
  return { ...book, roster };
}

/** The scores typed into a grade book, across all its assessments, and their saving. */
export function useScoreSheet(book: GradeBook): ScoreSheet {
  const { queryClient } = useServices();
  const [edits, setEdits] = useState<Edits>({});
  const unsaved = unsavedIn(book, edits);

  const write = useWrite(
    (scores: ScoreEntry[], call) =>
      call(saveScores, { body: { sectionId: book.id, scores } }),
    {
      success: useTranslation().t('grades.book.saved'),
      onDone: ({ scores: saved }) => {
        // The boxes must not fall back to old scores while the book is read again.
        queryClient.setQueryData<GradeBook>(
          queryKeyOf(getGradeBook, { params: { id: book.id } }),
          stored => stored && withScores(stored, saved),
        );
        setEdits(current => withSeen(current, saved));
      },
    },
  );

  const newer = refusalIn(write.error)?.reasons.find(
    ({ code }) => code === 'stale_scores',
  )?.scores as NewerScore[] | undefined;

  return {
    ...unsaved,
    edits: isGradable(book) ? edits : {},
    unsavedCount: unsaved.entries.length + unsaved.faulty.length,
    type: useCallback(
      (...typed) => setEdits(current => withTyped(current, ...typed)),
      [],
    ),
    save: onSaved => write.mutate(unsaved.entries, { onSuccess: onSaved }),
    isPending: write.isPending,
    error: newer ? null : write.error,
    newer,
    resolve: kept => {
      const seen = (newer ?? []).map(each => ({ ...each, score: each.saved }));
      const settled = without(withSeen(edits, seen), kept);
      setEdits(settled);
      write.mutate(unsavedIn(book, settled).entries);
    },
    putOff: write.reset,
  };
}
