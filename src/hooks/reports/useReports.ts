import {
  routes,
  type AverageBasis,
  type CourseOrder,
  type CourseReport,
  type LowAverage,
  type ReportScope,
  type ReportSummary,
  type RoomReport,
  type SectionReport,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { following } from '../loadable';
import { useProgramChoice, type ProgramChoice } from '../registry/usePrograms';
import { inTerm, useTermChoice, type TermChoice } from '../registry/useTerms';
import { useApiList, useApiQuery } from '../useApiQuery';

const {
  getReportSummary,
  listCourseReports,
  listRoomReports,
  listSectionReports,
  listLowAverages,
} = routes.reports;

export interface ReportView {
  termChoice: TermChoice;
  programChoice: ProgramChoice;
  /** Undefined while terms load, and when there are none. */
  scope: ReportScope | undefined;
  /** The header's pill. */
  context: string | undefined;
}

export function useReportView(initial: Partial<ReportScope>): ReportView {
  const termChoice = useTermChoice(initial.termId);
  const programChoice = useProgramChoice(initial.programId);
  const { term } = termChoice;
  return {
    termChoice,
    programChoice,
    scope: term && { termId: term.id, programId: programChoice.program?.value },
    context: termChoice.title,
  };
}

/** What a report's list and its export ask for. */
export function inputOf<Filters>(
  { scope }: ReportView,
  filters: Filters,
): { query: ReportScope & Filters } | undefined {
  return scope && { query: { ...scope, ...filters } };
}

interface Narrowing {
  search?: string;
  limit?: number;
}

export function useReportSummary(view: ReportView): Loadable<ReportSummary> {
  return following(
    view.termChoice.terms,
    useApiQuery(getReportSummary, inputOf(view, {})),
  );
}

export function useCourseReports(
  view: ReportView,
  filters: Narrowing & { order: CourseOrder },
): PagedList<CourseReport> {
  return inTerm(
    view.termChoice,
    useApiList(listCourseReports, inputOf(view, filters)),
  );
}

export function useRoomReports(
  view: ReportView,
  filters: Narrowing,
): PagedList<RoomReport> {
  return inTerm(
    view.termChoice,
    useApiList(listRoomReports, inputOf(view, filters)),
  );
}

export function useSectionReports(
  view: ReportView,
  filters: { courseCode?: string; roomId?: string },
): PagedList<SectionReport> {
  return inTerm(
    view.termChoice,
    useApiList(listSectionReports, inputOf(view, filters)),
  );
}

export function useLowAverages(
  view: ReportView,
  filters: Narrowing & { basis: AverageBasis },
): PagedList<LowAverage> {
  return inTerm(
    view.termChoice,
    useApiList(listLowAverages, inputOf(view, filters)),
  );
}
