import type { Assessment, GradeBook } from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { studentsWithBlanks } from './scoreEdits';
import { useGradeWording } from './useGradeWording';

const FINALS = 'finals';

interface ColumnChoice {
  /** Undefined for the final scores. */
  assessment: Assessment | undefined;
  chips: {
    options: { value: string; label: string }[];
    value: string;
    onChange(value: string): void;
  };
  showFinals(): void;
}

/** The book opens where work is left, or on the final scores when none is. */
function firstColumn({
  assessments,
  roster,
  scoreCount,
}: GradeBook): string | undefined {
  const unfinished = assessments.find(
    each => studentsWithBlanks(roster, [each], {}).length > 0,
  );
  return scoreCount > 0 && !unfinished ? FINALS : unfinished?.id;
}

export function useColumnChoice(book: GradeBook): ColumnChoice {
  const { t } = useTranslation();
  const words = useGradeWording();
  const [chosen, choose] = useState(() => firstColumn(book));
  const { assessments } = book;
  const assessment =
    chosen === FINALS
      ? undefined
      : (assessments.find(({ id }) => id === chosen) ?? assessments[0]);
  const options = assessments.map(({ id, name, weight }) => ({
    value: id,
    label: `${name} ${words.percent(weight)}`,
  }));

  return {
    assessment,
    chips: {
      options: [...options, { value: FINALS, label: t('grades.finals.title') }],
      value: assessment?.id ?? FINALS,
      onChange: choose,
    },
    showFinals: () => choose(FINALS),
  };
}
