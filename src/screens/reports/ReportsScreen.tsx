import type { ReportScope } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold, EmptyState, QueryView, Screen } from '../../components';
import { ReportFilters } from '../../components/reports/ReportFilters';
import {
  AveragesCard,
  CoursesCard,
  FunnelCard,
  RoomsCard,
} from '../../components/reports/SummaryCards';
import {
  useReportSummary,
  useReportView,
} from '../../hooks/reports/useReports';

export function ReportsScreen(initial: Partial<ReportScope>): ReactElement {
  const { t } = useTranslation();
  const view = useReportView(initial);
  const query = useReportSummary(view);
  return (
    <Screen context={view.context}>
      <ReportFilters view={view} />
      {view.termChoice.terms.data?.length === 0 ? (
        <EmptyState icon="insights" message={t('reports.noTerms')} />
      ) : (
        <QueryView query={query}>
          {summary => (
            <BelowFold inSight={2}>
              <CoursesCard view={view} summary={summary} measure="seats" />
              <CoursesCard view={view} summary={summary} measure="passes" />
              <AveragesCard view={view} summary={summary} />
              <FunnelCard view={view} summary={summary} />
              <RoomsCard view={view} />
            </BelowFold>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
