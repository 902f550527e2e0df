import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createInboxPushChannel } from '../push/inboxPushChannel';
import { browserDevice } from './browserDevice';
import { Workbench } from './Workbench';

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
