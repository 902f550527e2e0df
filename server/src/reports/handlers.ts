import type { reportsRoutes } from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import type { Handlers } from '../platform/http/handler';
import { findLowAverages, findSections, rankCourses, rankRooms } from './lists';

export const reportsHandlers: Handlers<typeof reportsRoutes> = {
  getReportSummary: ({ db, query: { termId, programId = null } }) =>
    callFunction(db, 'report_summary', termId, programId),

  listCourseReports: ({ db, query }) => rankCourses(db, query),
  listRoomReports: ({ db, query }) => rankRooms(db, query),
  listSectionReports: ({ db, query }) => findSections(db, query),
  listLowAverages: ({ db, query }) => findLowAverages(db, query),
};
