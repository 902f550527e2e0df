import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen } from '../../components';
import { GradeBookCard } from '../../components/grades/GradeBookCard';
import { TermChips } from '../../components/registry/TermChips';
import {
  useOverseenGradeBooks,
  useSubmissionCounts,
} from '../../hooks/grades/useGradeBooks';
import { useTermChoice } from '../../hooks/registry/useTerms';
import { useSearch } from '../../hooks/useSearch';

export function GradeSubmissionsScreen({
  termId,
}: {
  termId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const choice = useTermChoice(termId, term => term.gradesOpen);
  const search = useSearch();
  const [submitted, setSubmitted] = useState<boolean | undefined>(false);
  const counts = useSubmissionCounts(choice.term?.id).data;
  const isDone = counts && counts.submitted > 0 && counts.unsubmitted === 0;

  return (
    <ListScreen
      context={choice.title}
      list={useOverseenGradeBooks(choice, { search: search.term, submitted })}
      search={{ ...search, label: t('grades.submissions.search') }}
      renderItem={book => <GradeBookCard book={book} />}
      empty={
        isDone
          ? {
              icon: 'task-alt',
              title: t('grades.allSubmitted'),
              message: t('grades.submissions.doneHint'),
            }
          : { icon: 'grading', message: t('grades.submissions.empty') }
      }
    >
      <TermChips choice={choice} />
      <FilterChips
        options={(['unsubmitted', 'submitted'] as const).map(kind => ({
          value: kind === 'submitted',
          label: t(`grades.submissions.${kind}`),
          count: counts?.[kind],
        }))}
        value={submitted}
        onChange={setSubmitted}
      />
    </ListScreen>
  );
}
