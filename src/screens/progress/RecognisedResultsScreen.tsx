import { scoreText, type RecognisedResult } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DecisionButton,
  IconRow,
  ListScreen,
} from '../../components';
import { verdictBadge } from '../../components/transcript/verdict';
import {
  useAnnulment,
  useRecognisedResults,
} from '../../hooks/progress/useRecognisedResults';
import { useStudentRecord } from '../../hooks/registry/useStudentRecords';
import { resultFacts } from '../../hooks/transcript/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useSearch } from '../../hooks/useSearch';

function ResultCard({ result }: { result: RecognisedResult }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const language = useLanguage();
  const { id, courseName, termName, finalScore, passed } = result;
  const annul = useAnnulment(id);
  const label = t('progress.results.annul');
  return (
    <Card
      title={courseName}
      subtitle={resultFacts(result, t)}
      badge={verdictBadge(passed, t)}
      actions={
        <>
          <DecisionButton
            variant="plain"
            tone="bad"
            label={label}
            decision={{
              title: t('progress.results.annulTitle', { courseName }),
              summary: t('progress.results.annulSummary'),
              confirmLabel: label,
              tone: 'bad',
              comment: { label: t('common.reason'), required: true },
              onConfirm: annul,
            }}
          />
          <Button
            variant="outline"
            label={t('progress.results.correct')}
            onPress={() => navigate('CorrectResult', { id })}
          />
        </>
      }
    >
      <IconRow icon="date-range">
        {t('registry.termNamed', { name: termName })}
      </IconRow>
      <IconRow icon="grading">
        {finalScore === null
          ? t('progress.log.values.recognisedScore.unscored')
          : `${t('transcript.grades.final')}: ${scoreText(finalScore, language)}`}
      </IconRow>
    </Card>
  );
}

export function RecognisedResultsScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  return (
    <ListScreen
      context={useStudentRecord(id).data?.fullName}
      list={useRecognisedResults(id, search.term)}
      search={{ ...search, label: t('progress.searchCourse') }}
      renderItem={result => <ResultCard result={result} />}
      empty={{ icon: 'verified', message: t('progress.results.empty') }}
      footer={
        <Button
          icon="add"
          label={t('progress.results.add')}
          onPress={() => navigate('RecogniseResult', { id })}
        />
      }
    />
  );
}
