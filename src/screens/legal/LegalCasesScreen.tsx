import {
  legalCaseFlow,
  legalCaseKind,
  legalCaseStatus,
  type LegalCaseQuery,
} from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, FilterChips, ListScreen } from '../../components';
import { LegalCaseCard } from '../../components/legal/LegalCaseCard';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useLegalCases } from '../../hooks/legal/useLegalCases';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function LegalCasesScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const badgeOf = useStateBadge(legalCaseFlow);
  const search = useSearch();
  const [status, setStatus] = useState<LegalCaseQuery['status']>();
  const [kind, setKind] = useState<LegalCaseQuery['kind']>();
  const [mine, setMine] = useState(false);
  return (
    <ListScreen
      list={useLegalCases({ search: search.term, status, kind, mine })}
      search={{ ...search, label: t('legal.search') }}
      itemHeight={180}
      renderItem={matter => (
        <LegalCaseCard
          matter={matter}
          onPress={() => navigate('LegalCase', { id: matter.id })}
        />
      )}
      empty={{
        icon: 'gavel',
        message: t(
          status || kind || mine ? 'legal.noneFiltered' : 'legal.empty',
        ),
      }}
      footer={
        <Button
          icon="add"
          label={t('legal.add')}
          onPress={() => navigate('NewLegalCase')}
        />
      }
    >
      <FilterChips
        options={legalCaseStatus.options.map(value => ({
          value,
          ...badgeOf(value),
        }))}
        value={status}
        onChange={setStatus}
      />
      <Chips<LegalCaseQuery['kind'] | 'mine'>
        label={t('legal.only.label')}
        options={(['mine', ...legalCaseKind.options] as const).map(value => ({
          value,
          label: t(`legal.only.${value}`),
        }))}
        value={mine ? [kind, 'mine'] : [kind]}
        onChange={value =>
          value === 'mine'
            ? setMine(!mine)
            : setKind(value === kind ? undefined : value)
        }
      />
    </ListScreen>
  );
}
