import type { ScreenTable } from '../../types/screens';
import { ProcessesScreen } from './ProcessesScreen';
import { EditProcessScreen, NewProcessScreen } from './ProcessFormScreens';
import { ProcessPreviewScreen } from './ProcessPreviewScreen';
import { ProcessScreen } from './ProcessScreen';

const shared = { icon: 'alt-route', roles: ['registrar'] } as const;

export const processesScreens = {
  Processes: {
    ...shared,
    component: ProcessesScreen,
    title: 'processes.title',
    link: '/processes',
    menu: 'registry',
  },
  NewProcess: {
    ...shared,
    component: NewProcessScreen,
    title: 'processes.add',
    link: '/processes/new',
  },
  Process: {
    ...shared,
    component: ProcessScreen,
    title: 'processes.one',
    link: '/processes/:id',
  },
  EditProcess: {
    ...shared,
    component: EditProcessScreen,
    title: 'processes.edit',
    link: '/processes/:id/edit',
  },
  ProcessPreview: {
    ...shared,
    component: ProcessPreviewScreen,
    title: 'processes.preview.title',
    link: '/processes/:id/preview',
  },
} satisfies ScreenTable;
