import type { ScreenTable } from '../../types/screens';
import { PendingApprovalsScreen } from './PendingApprovalsScreen';

export const flowsScreens = {
  PendingApprovals: {
    component: PendingApprovalsScreen,
    title: 'flows.pending',
    icon: 'pending-actions',
    roles: [
      'teacher',
      'director',
      'registrar',
      'research_officer',
      'legal_officer',
    ],
    link: '/approvals',
    menu: 'home',
  },
} satisfies ScreenTable;
