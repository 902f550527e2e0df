import {
  finalScoreOf,
  PASSING_SCORE,
  type GradeBook,
  type GradeBookSummary,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';
import { isGradable, scoresOf, type Edits } from './scoreEdits';

interface GradeWording {
  /** The group comes first, since the header cuts a long name short. */
  section(book: GradeBookSummary): string;
  reopening(book: GradeBookSummary): string;
  percent(weight: number): string;
  progress(book: GradeBookSummary): string;
  /** How many pass and fail, among those with every score. */
  outcome(book: GradeBook, edits: Edits): string;
}

export function useGradeWording(): GradeWording {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    section: ({ courseName, groupLabel }) =>
      `${t('schedule.groupNamed', { label: groupLabel })} · ${courseName}`,
    reopening: book =>
      t(isGradable(book) ? 'grades.reopen.extend' : 'grades.reopen.title'),
    percent: weight => `${format.number(weight)}%`,
    progress: ({ enrolled, assessmentCount, scoreCount }) => {
      if (enrolled === 0) {
        return t('grades.noStudents');
      }
      return assessmentCount === 0
        ? t('grades.assessments.none')
        : t('grades.progress', {
            done: scoreCount,
            count: enrolled * assessmentCount,
          });
    },
    outcome: ({ roster, assessments }, edits) => {
      const finals = roster.flatMap(
        student =>
          finalScoreOf(
            scoresOf(student, assessments, edits[student.enrollmentId]),
          ) ?? [],
      );
      const passing = finals.filter(score => score >= PASSING_SCORE).length;
      return [
        t('grades.finals.passing', { count: passing }),
        t('grades.finals.failing', { count: finals.length - passing }),
      ].join(' · ');
    },
  };
}
