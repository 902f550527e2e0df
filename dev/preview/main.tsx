import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { screenEntries } from '../../src/config/screens';
import { createInboxPushChannel } from '../push/inboxPushChannel';
import { browserDevice } from './browserDevice';
import type { TableRow } from './devState';
import { Workbench } from './Workbench';

const screenTable: TableRow[] = screenEntries.map(({ name, link, roles }) => ({
  name,
  link,
  roles,
}));
Object.assign(window, { screenTable });

// The workbench shows this same page in a frame the size of a phone.
const WIDE_WINDOW = 1000;

createRoot(document.getElementById('root') as HTMLElement).render(
  window.innerWidth >= WIDE_WINDOW ? (
    <Workbench />
  ) : (
    <App
      device={browserDevice}
      serverUrl="/api"
      pushChannel={createInboxPushChannel(browserDevice.alerts)}
    />
  ),
);
