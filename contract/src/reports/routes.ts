import { page, type Routes } from '../core';
import {
  courseReport,
  courseReportQuery,
  lowAverage,
  lowAverageQuery,
  reportQuery,
  reportScope,
  reportSummary,
  roomReport,
  sectionReport,
  sectionReportQuery,
} from './schemas';

const report = { method: 'GET', access: ['registrar', 'director'] } as const;

export const reportsRoutes = {
  getReportSummary: {
    ...report,
    path: '/reports/summary',
    summary:
      "A term's admissions funnel, seats, results and low averages, in totals",
    query: reportScope,
    response: reportSummary,
  },
  listCourseReports: {
    ...report,
    path: '/reports/courses',
    summary: 'Seats filled and pass rates, by course',
    query: courseReportQuery,
    response: page(courseReport),
  },
  listRoomReports: {
    ...report,
    path: '/reports/rooms',
    summary: 'Room use, the busiest first',
    query: reportQuery,
    response: page(roomReport),
  },
  listSectionReports: {
    ...report,
    path: '/reports/sections',
    summary: 'The sections behind the figures of a course or a room',
    query: sectionReportQuery,
    response: page(sectionReport),
  },
  listLowAverages: {
    ...report,
    path: '/reports/low-averages',
    summary: 'Students whose average is below 3.0, the lowest first',
    query: lowAverageQuery,
    response: page(lowAverage),
  },
} as const satisfies Routes;
