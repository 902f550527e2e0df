import type { Equivalence } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DecisionButton,
  IconRow,
  ListScreen,
} from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import {
  useEquivalenceRemoval,
  useEquivalences,
} from '../../hooks/progress/useEquivalences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

function EquivalenceCard({
  id,
  fromName,
  fromCode,
  toName,
  toCode,
}: Equivalence): ReactElement {
  const { t } = useTranslation();
  const remove = useEquivalenceRemoval(id);
  const label = t('progress.equivalences.remove');
  return (
    <Card
      title={fromName}
      subtitle={fromCode}
      actions={
        <>
          <HistoryAction id={id} />
          <DecisionButton
            variant="outline"
            tone="bad"
            label={label}
            decision={{
              title: t('progress.equivalences.removeTitle'),
              summary: t('progress.equivalences.removeSummary', {
                toName,
                toCode,
              }),
              confirmLabel: label,
              tone: 'bad',
              comment: { label: t('common.reason'), required: true },
              onConfirm: remove,
            }}
          />
        </>
      }
    >
      <IconRow icon="subdirectory-arrow-right">
        {t('progress.equivalences.countsAs', { toName, toCode })}
      </IconRow>
    </Card>
  );
}

export function EquivalencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  return (
    <ListScreen
      list={useEquivalences(search.term)}
      search={{ ...search, label: t('progress.searchCourse') }}
      itemHeight={180}
      renderItem={equivalence => <EquivalenceCard {...equivalence} />}
      empty={{
        icon: 'compare-arrows',
        message: t('progress.equivalences.empty'),
      }}
      footer={
        <Button
          icon="add"
          label={t('progress.equivalences.add')}
          onPress={() => navigate('NewEquivalence')}
        />
      }
    />
  );
}
