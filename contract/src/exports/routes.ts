import { z } from 'zod';
import { admissionsRoutes } from '../admissions/routes';
import {
  downloadedFile,
  sheetFormat,
  type PageQuery,
  type Route,
  type Routes,
} from '../core';
import { gradesRoutes } from '../grades/routes';
import { graduatesRoutes } from '../graduates/routes';
import { offerRoutes } from '../offer/routes';
import { projectsRoutes } from '../projects/routes';
import { registryRoutes } from '../registry/routes';
import { reportsRoutes } from '../reports/routes';

export const MAX_EXPORT_ROWS = 50_000;

const fileFields = { format: sheetFormat.default('xlsx') };

type FiltersOf<List> = List extends { query: z.ZodObject<infer Shape> }
  ? Omit<Shape, keyof PageQuery>
  : unknown;

type ExportRoute<List extends Route> = Pick<
  List,
  keyof List & ('method' | 'access' | 'params')
> & {
  path: string;
  summary: string;
  query: z.ZodObject<FiltersOf<List> & typeof fileFields>;
  response: typeof downloadedFile;
};

/** Has the readers, parameters and filters of its list, and no pages. */
function exportOf<List extends Route>(
  list: List,
  path: string,
): ExportRoute<List> {
  const {
    cursor: _cursor,
    limit: _limit,
    ...filters
  } = list.query?.shape ?? {};
  return {
    ...list,
    path,
    summary: `An xlsx or CSV file made from ${list.path}`,
    query: z.object({
      ...(filters as FiltersOf<List> & object),
      ...fileFields,
    }),
    response: downloadedFile,
  } as ExportRoute<List>;
}

const { getGradeBook } = gradesRoutes;
const { listProgramSections } = offerRoutes;
const { listCourseReports, listRoomReports, listLowAverages } = reportsRoutes;

export const exportsRoutes = {
  roster: exportOf(getGradeBook, '/sections/:id/roster/export'),
  scores: exportOf(getGradeBook, '/sections/:id/scores/export'),
  sections: exportOf(listProgramSections, '/programs/:id/sections/export'),
  slots: exportOf(listProgramSections, '/programs/:id/slots/export'),
  applications: exportOf(
    admissionsRoutes.listApplications,
    '/applications/export',
  ),
  students: exportOf(
    registryRoutes.listStudentRecords,
    '/student-records/export',
  ),
  graduates: exportOf(graduatesRoutes.listGraduates, '/graduates/export'),
  projects: exportOf(projectsRoutes.listProjects, '/projects/export'),
  courseReport: exportOf(listCourseReports, '/reports/courses/export'),
  roomReport: exportOf(listRoomReports, '/reports/rooms/export'),
  lowAverages: exportOf(listLowAverages, '/reports/low-averages/export'),
} satisfies Routes;

export type ExportKind = keyof typeof exportsRoutes;
