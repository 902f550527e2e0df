import type { ScreenTable } from '../../types/screens';
import {
  PassRatesReportScreen,
  SeatsReportScreen,
} from './CourseReportScreens';
import { LowAveragesScreen } from './LowAveragesScreen';
import { ReportSectionsScreen } from './ReportSectionsScreen';
import { ReportsScreen } from './ReportsScreen';
import { RoomsReportScreen } from './RoomsReportScreen';

const shared = { icon: 'insights', roles: ['registrar', 'director'] } as const;

export const reportsScreens = {
  Reports: {
    ...shared,
    component: ReportsScreen,
    title: 'reports.title',
    link: '/reports',
    menu: 'data',
    shortcut: ['director'],
  },
  SeatsReport: {
    ...shared,
    component: SeatsReportScreen,
    title: 'reports.seats.title',
    link: '/reports/seats',
  },
  PassRatesReport: {
    ...shared,
    component: PassRatesReportScreen,
    title: 'reports.passes.title',
    link: '/reports/pass-rates',
  },
  RoomsReport: {
    ...shared,
    component: RoomsReportScreen,
    title: 'reports.rooms.title',
    link: '/reports/rooms',
  },
  ReportSections: {
    ...shared,
    component: ReportSectionsScreen,
    title: 'reports.sections.title',
    link: '/reports/sections',
  },
  LowAverages: {
    ...shared,
    component: LowAveragesScreen,
    title: 'reports.averages.title',
    link: '/reports/low-averages',
  },
} satisfies ScreenTable;
