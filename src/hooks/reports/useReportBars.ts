import {
  funnelStage,
  type ClassFigures,
  type CourseReport,
  type ReportScope,
  type ReportSummary,
  type RoomReport,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { Bar } from '../../types/charts';
import { useAppNavigation } from '../useAppNavigation';
import { useFormat } from '../useFormat';

export type Measure = 'seats' | 'passes';

type Share = Pick<Bar, 'fraction' | 'figure'> & { detail: string };

interface ReportBars {
  share(measure: Measure, figures: ClassFigures): Share;
  funnel(counts: ReportSummary['funnel']): Bar[];
  course(measure: Measure, course: CourseReport): Bar;
  /** Rooms have no opening hours to be measured against, so the busiest fills its bar. */
  room(room: RoomReport, busiest?: RoomReport): Bar;
}

export function useReportBars(scope?: ReportScope): ReportBars {
  const { t } = useTranslation();
  const { number, percent } = useFormat();
  const { navigate } = useAppNavigation();
  const sections = (count: number): string =>
    t('reports.sections.count', { count });

  function share(
    measure: Measure,
    { capacity, enrolled, graded, passed }: ClassFigures,
  ): Share {
    const [part, whole] =
      measure === 'seats' ? [enrolled, capacity] : [passed, graded];
    const fraction = whole && part / whole;
    return {
      fraction,
      figure: percent(fraction),
      detail: t(`reports.${measure}.share`, {
        part: number(part),
        whole: number(whole),
      }),
    };
  }

  return {
    share,
    funnel: counts =>
      funnelStage.options.map(stage => {
        const fraction = counts[stage] / counts.received;
        return {
          label: t(`reports.funnel.stages.${stage}`),
          fraction,
          figure: `${number(counts[stage])} · ${percent(fraction)}`,
        };
      }),
    course: (measure, course) => {
      const { detail, ...size } = share(measure, course);
      return {
        ...size,
        label: course.name,
        detail: [course.id, sections(course.sections), detail].join(' · '),
        onPress: () =>
          navigate('ReportSections', { ...scope, courseCode: course.id }),
      };
    },
    room: (room, busiest = room) => ({
      label: room.name,
      fraction: room.weeklyHours / busiest.weeklyHours,
      figure: t('reports.rooms.hours', { hours: number(room.weeklyHours) }),
      detail:
        room.sections > 0
          ? `${sections(room.sections)} · ${t('reports.rooms.occupancy', { share: percent(room.occupancy) })}`
          : t('reports.rooms.unused'),
      onPress: () =>
        navigate('ReportSections', {
          ...scope,
          roomId: room.id,
          title: room.name,
        }),
    }),
  };
}
