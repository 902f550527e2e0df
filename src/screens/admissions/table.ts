import type { ScreenTable } from '../../types/screens';
import { AdmissionsScreen } from './AdmissionsScreen';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplyScreen } from './ApplyScreen';
import { DocumentPhotoScreen } from './DocumentPhotoScreen';
import { MyApplicationsScreen } from './MyApplicationsScreen';

// Anyone may apply: a graduate to a master's, or a teacher to a doctorate.
const applications = { roles: 'everyone', icon: 'assignment-ind' } as const;

export const admissionsScreens = {
  Admissions: {
    component: AdmissionsScreen,
    title: 'admissions.queue.title',
    icon: 'how-to-reg',
    roles: ['director', 'registrar'],
    link: '/applications',
    menu: 'students',
    shortcut: true,
  },
  MyApplications: {
    ...applications,
    component: MyApplicationsScreen,
    title: 'admissions.mine.title',
    link: '/my-applications',
    menu: 'account',
  },
  Apply: {
    ...applications,
    component: ApplyScreen,
    title: 'admissions.form.title',
    link: '/apply',
  },
  Application: {
    ...applications,
    component: ApplicationScreen,
    title: 'admissions.application',
    link: '/applications/:id',
  },
  DocumentPhoto: {
    ...applications,
    component: DocumentPhotoScreen,
    title: 'admissions.fields.photo',
    link: '/applications/:id/photo',
  },
} satisfies ScreenTable;
