import type { ReportScope } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { SectionReportCard } from '../../components/reports/SectionReportCard';
import {
  useReportView,
  useSectionReports,
} from '../../hooks/reports/useReports';

type Params = Partial<
  ReportScope & Record<'courseCode' | 'roomId' | 'title', string>
>;

export function ReportSectionsScreen({
  courseCode,
  roomId,
  title,
  ...initial
}: Params): ReactElement {
  const { t } = useTranslation();
  const view = useReportView(initial);
  return (
    <ListScreen
      title={title}
      context={view.context}
      list={useSectionReports(view, { courseCode, roomId })}
      itemHeight={220}
      renderItem={section => <SectionReportCard section={section} />}
      empty={{ icon: 'event-note', message: t('reports.sections.empty') }}
    >
      <ReportFilters view={view} />
    </ListScreen>
  );
}
