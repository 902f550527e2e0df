import type { AverageBasis, ReportSummary } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { loaded, mapLoadable } from '../../hooks/loadable';
import { useReportBars, type Measure } from '../../hooks/reports/useReportBars';
import {
  useCourseReports,
  useRoomReports,
  type ReportView,
} from '../../hooks/reports/useReports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import type { Bar } from '../../types/charts';
import { ReportCard } from './ReportCard';
import { BasisChips } from './ReportFilters';

interface Props {
  view: ReportView;
  summary: ReportSummary;
}

const BARS_SHOWN = 3;

export function FunnelCard({ view, summary: { funnel } }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const bars = useReportBars();
  return (
    <ReportCard
      report="funnel"
      caption={t('reports.funnel.subtitle')}
      bars={loaded(funnel.received > 0 ? bars.funnel(funnel) : [])}
      onOpen={() => navigate('Admissions', view.scope)}
    />
  );
}

const MEASURES = {
  seats: { order: 'fullest', screen: 'SeatsReport' },
  passes: { order: 'hardest', screen: 'PassRatesReport' },
} as const;

export function CoursesCard({
  view,
  summary,
  measure,
}: Props & { measure: Measure }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const bars = useReportBars(view.scope);
  const { order, screen } = MEASURES[measure];
  return (
    <ReportCard
      report={measure}
      total={bars.share(measure, summary.classes)}
      caption={t(`reports.${measure}.subtitle`)}
      bars={mapLoadable(
        useCourseReports(view, { order, limit: BARS_SHOWN }),
        courses => courses.map(course => bars.course(measure, course)),
      )}
      onOpen={() => navigate(screen, view.scope)}
    />
  );
}

export function RoomsCard({ view }: Pick<Props, 'view'>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const bars = useReportBars(view.scope);
  return (
    <ReportCard
      report="rooms"
      caption={t('reports.rooms.subtitle')}
      bars={mapLoadable(useRoomReports(view, { limit: BARS_SHOWN }), rooms =>
        rooms
          .filter(room => room.sections > 0)
          .map(room => bars.room(room, rooms[0])),
      )}
      onOpen={() => navigate('RoomsReport', view.scope)}
    />
  );
}

export function AveragesCard({ view, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { navigate } = useAppNavigation();
  const [basis, setBasis] = useState<AverageBasis>('cumulative');
  const bands = summary.lowAverages.filter(band => band.basis === basis);
  const count = bands.reduce((sum, band) => sum + band.students, 0);
  const bars = bands.map(({ lowest, highest, students }): Bar => ({
    label: t('reports.averages.band', {
      lowest: number(lowest, 2),
      highest: number(highest, 2),
    }),
    fraction: students / count,
    figure: number(students),
    tone: 'bad',
  }));
  return (
    <ReportCard
      report="averages"
      total={{
        figure: number(count),
        detail: t('reports.averages.students', { count }),
      }}
      bars={loaded(count > 0 ? bars : [])}
      onOpen={() => navigate('LowAverages', { ...view.scope, basis })}
    >
      <BasisChips value={basis} onChange={setBasis} />
    </ReportCard>
  );
}
