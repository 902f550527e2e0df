import { describeReason, routes, type GradeBook } from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../useLanguage';
import { useApiWrite } from '../useWrite';
import { submissionBlocker } from './scoreEdits';
import type { ScoreSheet } from './useScoreSheet';

interface SheetActions {
  saveDraft(): void;
  /** Saves what is typed, and then asks for confirmation. */
  startSubmission(): void;
  /** Why the last tap went nowhere, for as long as that is still so. */
  obstacle: string | undefined;
  isConfirming: boolean;
  submit(): Promise<unknown>;
  dismiss(): void;
}

export function useSheetActions(
  book: GradeBook,
  sheet: ScoreSheet,
  onSubmitted: () => void,
): SheetActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const [step, setStep] = useState<
    'cannotSave' | 'cannotSubmit' | 'confirming'
  >();
  const submission = useApiWrite(routes.grades.submitGrades, {
    success: t('grades.submit.done'),
    onDone: onSubmitted,
  });

  const [faulty] = sheet.faulty;
  const fault = faulty && t('grades.book.fixFirst', faulty);
  const whyNotSubmit = (): string | undefined => {
    const blocker = submissionBlocker(book, sheet.edits);
    return fault ?? (blocker && describeReason(blocker, language));
  };
  const confirm = (): void => setStep('confirming');

  return {
    saveDraft: () => {
      setStep(fault ? 'cannotSave' : undefined);
      if (!fault) {
        sheet.save();
      }
    },
    startSubmission: () => {
      if (whyNotSubmit()) {
        setStep('cannotSubmit');
      } else if (sheet.entries.length > 0) {
        sheet.save(confirm);
      } else {
        confirm();
      }
    },
    obstacle: step === 'cannotSubmit' ? whyNotSubmit() : step && fault,
    isConfirming: step === 'confirming',
    submit: () => submission.mutateAsync({ body: { sectionId: book.id } }),
    dismiss: () => setStep(undefined),
  };
}
