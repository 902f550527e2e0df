import type { AverageBasis, ReportScope } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, ListScreen } from '../../components';
import { ExportButton } from '../../components/exports/ExportSheet';
import { ProgramFilter } from '../../components/registry/ProgramFilter';
import { TermChips } from '../../components/registry/TermChips';
import { BasisChips } from '../../components/reports/ReportFilters';
import {
  inputOf,
  useLowAverages,
  useReportView,
} from '../../hooks/reports/useReports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useSearch } from '../../hooks/useSearch';

export function LowAveragesScreen(
  initial: Partial<ReportScope & { basis: AverageBasis }>,
): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { navigate } = useAppNavigation();
  const view = useReportView(initial);
  const search = useSearch();
  const [basis, setBasis] = useState(initial.basis ?? 'cumulative');
  const isOfTerm = basis === 'term';
  const filters = { basis, search: search.term };
  const input = inputOf(view, filters);
  return (
    <ListScreen
      context={isOfTerm ? view.context : undefined}
      list={useLowAverages(view, filters)}
      tool={input && <ExportButton kinds={['lowAverages']} input={input} />}
      search={{ ...search, label: t('registry.nameOrCode') }}
      renderItem={({ id, fullName, studentCode, programName, average }) => (
        <Card
          title={fullName || t('people.unnamed')}
          subtitle={studentCode}
          badge={{ label: number(average, 2), tone: 'bad' }}
          onPress={() => navigate('StudentTranscript', { id })}
        >
          <IconRow icon="school">{programName}</IconRow>
        </Card>
      )}
      empty={{ icon: 'task-alt', message: t('reports.averages.empty') }}
    >
      <ProgramFilter {...view.programChoice} />
      <BasisChips value={basis} onChange={setBasis} />
      {isOfTerm && <TermChips choice={view.termChoice} />}
    </ListScreen>
  );
}
