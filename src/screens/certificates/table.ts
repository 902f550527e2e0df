import type { ScreenTable } from '../../types/screens';
import {
  CertificatesScreen,
  MyCertificatesScreen,
} from './CertificatesScreens';
import { NewCertificateScreen } from './NewCertificateScreen';

const icon = 'verified';
const roles = ['student', 'graduate'] as const;

export const certificatesScreens = {
  MyCertificates: {
    component: MyCertificatesScreen,
    title: 'certificates.mine.title',
    icon,
    roles,
    link: '/my-certificates',
    menu: 'studies',
    shortcut: ['graduate'],
  },
  NewCertificate: {
    component: NewCertificateScreen,
    title: 'certificates.request.title',
    icon,
    roles,
    link: '/my-certificates/new',
  },
  Certificates: {
    component: CertificatesScreen,
    title: 'certificates.title',
    icon,
    roles: ['registrar'],
    link: '/certificates',
    menu: 'students',
  },
} satisfies ScreenTable;
