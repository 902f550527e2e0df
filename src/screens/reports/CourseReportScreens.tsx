import type { CourseOrder, ReportScope } from '@aulario/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, ListScreen } from '../../components';
import { ExportButton } from '../../components/exports/ExportSheet';
import { BarCard } from '../../components/reports/ReportCard';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { useReportBars } from '../../hooks/reports/useReportBars';
import {
  inputOf,
  useCourseReports,
  useReportView,
} from '../../hooks/reports/useReports';
import { useSearch } from '../../hooks/useSearch';

function CourseRanking({
  initial,
  order,
  children,
}: {
  initial: Partial<ReportScope>;
  order: CourseOrder;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const view = useReportView(initial);
  const bars = useReportBars(view.scope);
  const search = useSearch();
  const filters = { order, search: search.term };
  const input = inputOf(view, filters);
  const measure = order === 'hardest' ? 'passes' : 'seats';
  return (
    <ListScreen
      context={view.context}
      list={useCourseReports(view, filters)}
      tool={input && <ExportButton kinds={['courseReport']} input={input} />}
      search={{ ...search, label: t('reports.searchCourses') }}
      renderItem={course => <BarCard bar={bars.course(measure, course)} />}
      empty={{ icon: 'insights', message: t(`reports.${measure}.empty`) }}
    >
      <ReportFilters view={view} />
      {children}
    </ListScreen>
  );
}

export function SeatsReportScreen(initial: Partial<ReportScope>): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState<CourseOrder>('fullest');
  return (
    <CourseRanking initial={initial} order={order}>
      <Chips
        label={t('reports.seats.order')}
        options={(['fullest', 'emptiest'] as const).map(value => ({
          value,
          label: t(`reports.seats.${value}`),
        }))}
        value={order}
        onChange={setOrder}
      />
    </CourseRanking>
  );
}

export function PassRatesReportScreen(
  initial: Partial<ReportScope>,
): ReactElement {
  return <CourseRanking initial={initial} order="hardest" />;
}
