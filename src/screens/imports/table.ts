import { routes } from '@aulario/contract';
import type { ScreenTable } from '../../types/screens';
import { ImportScreen } from './ImportScreen';
import { ImportsScreen } from './ImportsScreen';
import { NewImportScreen } from './NewImportScreen';

const icon = 'upload-file';
const roles = routes.imports.startImport.access;

export const importsScreens = {
  Imports: {
    component: ImportsScreen,
    title: 'imports.title',
    icon,
    roles,
    link: '/imports',
    menu: 'data',
  },
  NewImport: {
    component: NewImportScreen,
    title: 'imports.title',
    icon,
    roles,
    link: '/imports/new/:kind',
  },
  Import: {
    component: ImportScreen,
    title: 'imports.import',
    icon,
    roles,
    link: '/imports/:id',
  },
} satisfies ScreenTable;
