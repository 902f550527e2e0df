import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { GradeBookCard } from '../../components/grades/GradeBookCard';
import { TermChips } from '../../components/registry/TermChips';
import { useMyGradeBooks } from '../../hooks/grades/useGradeBooks';
import { useTermChoice } from '../../hooks/registry/useTerms';

export function MyGradeBooksScreen(): ReactElement {
  const { t } = useTranslation();
  const choice = useTermChoice(undefined, term => term.gradesOpen);
  return (
    <ListScreen
      context={choice.title}
      list={useMyGradeBooks(choice)}
      renderItem={book => <GradeBookCard book={book} />}
      empty={{ icon: 'grading', message: t('grades.mine.empty') }}
    >
      <TermChips choice={choice} />
    </ListScreen>
  );
}
