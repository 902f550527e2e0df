import { MAX_RATING } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BarChart,
  Card,
  EmptyState,
  Note,
  QueryView,
  RecordScreen,
  Screen,
} from '../../components';
import { ResultCard } from '../../components/evaluations/ResultCard';
import { useQuestionnaire } from '../../hooks/evaluations/useQuestionnaire';
import { useSectionResults } from '../../hooks/evaluations/useResults';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';

function Averages({
  termId,
  averages,
}: {
  termId: string;
  averages: number[];
}): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const language = useLanguage();
  const title = t('evaluations.results.byQuestion');
  return (
    <>
      <Card title={title}>
        <QueryView query={useQuestionnaire(termId)}>
          {({ items }) => (
            <BarChart
              label={title}
              bars={averages.map((average, index) => ({
                label: items[index]?.[language] ?? '',
                fraction: average / MAX_RATING,
                figure: number(average, 2),
              }))}
            />
          )}
        </QueryView>
      </Card>
      <Note tone="neutral" icon="lock-outline">
        {t('evaluations.results.steps')}
      </Note>
    </>
  );
}

export function SectionEvaluationScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen query={useSectionResults(id)}>
      {result => (
        <Screen context={t('registry.termNamed', { name: result.termName })}>
          <ResultCard result={result} />
          {result.averages ? (
            <Averages termId={result.termId} averages={result.averages} />
          ) : (
            <Card>
              <EmptyState
                icon="lock-outline"
                title={t('evaluations.results.notEnough')}
                message={t('evaluations.results.notEnoughHint')}
              />
            </Card>
          )}
        </Screen>
      )}
    </RecordScreen>
  );
}
