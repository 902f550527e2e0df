import type { ReportScope } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, Text } from '../../components';
import { ExportButton } from '../../components/exports/ExportSheet';
import { BarCard } from '../../components/reports/ReportCard';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { useReportBars } from '../../hooks/reports/useReportBars';
import {
  inputOf,
  useReportView,
  useRoomReports,
} from '../../hooks/reports/useReports';
import { useSearch } from '../../hooks/useSearch';

export function RoomsReportScreen(initial: Partial<ReportScope>): ReactElement {
  const { t } = useTranslation();
  const view = useReportView(initial);
  const bars = useReportBars(view.scope);
  const search = useSearch();
  const filters = { search: search.term };
  const rooms = useRoomReports(view, filters);
  const input = inputOf(view, filters);
  return (
    <ListScreen
      context={view.context}
      list={rooms}
      tool={input && <ExportButton kinds={['roomReport']} input={input} />}
      search={{ ...search, label: t('registry.room') }}
      renderItem={room => <BarCard bar={bars.room(room, rooms.data?.[0])} />}
      empty={{ icon: 'meeting-room', message: t('reports.rooms.empty') }}
    >
      <ReportFilters view={view} />
      <Text variant="tag">{t('reports.rooms.subtitle')}</Text>
    </ListScreen>
  );
}
