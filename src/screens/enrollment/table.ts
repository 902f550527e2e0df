import type { ScreenTable } from '../../types/screens';
import { EnrollmentScreen } from './EnrollmentScreen';
import { RecordEnrollmentsScreen } from './RecordEnrollmentsScreen';

export const enrollmentScreens = {
  Enrollment: {
    component: EnrollmentScreen,
    title: 'enrollment.title',
    icon: 'playlist-add',
    roles: ['student'],
    link: '/enrollment',
    menu: 'studies',
    shortcut: true,
  },
  RecordEnrollments: {
    component: RecordEnrollmentsScreen,
    title: 'enrollment.record.title',
    icon: 'playlist-add-check',
    roles: ['registrar'],
    link: '/students/:id/enrollments',
  },
} satisfies ScreenTable;
