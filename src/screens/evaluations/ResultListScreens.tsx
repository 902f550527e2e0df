import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { ResultCard } from '../../components/evaluations/ResultCard';
import { TermChips } from '../../components/registry/TermChips';
import { useTermResults } from '../../hooks/evaluations/useResults';
import { useTermChoice } from '../../hooks/registry/useTerms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

function ResultList({ mine }: { mine?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const choice = useTermChoice(undefined, term => term.evalOpen);
  const search = useSearch();
  return (
    <ListScreen
      context={choice.title}
      list={useTermResults(choice, { search: search.term, mine })}
      search={
        mine ? undefined : { ...search, label: t('evaluations.results.search') }
      }
      renderItem={result => (
        <ResultCard
          result={result}
          onPress={() => navigate('SectionEvaluation', { id: result.id })}
        />
      )}
      empty={{ icon: 'poll', message: t('evaluations.results.empty') }}
    >
      <TermChips choice={choice} />
    </ListScreen>
  );
}

export function MyEvaluationsScreen(): ReactElement {
  return <ResultList mine />;
}

export function ProgramEvaluationsScreen(): ReactElement {
  return <ResultList />;
}
