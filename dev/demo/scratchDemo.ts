import { prepareDatabase } from '../../server/src/platform/database/prepare';
import { startServer } from '../../server/src/startServer';
import {
  createScratch,
  dropScratch,
  scratchSettings,
} from '../database/scratch';
import { startMailbox } from '../mailbox/mailbox';
import type { Demo } from './demo';
import { loadDemo } from './loadDemo';

/** Serves the demo from a throwaway database for as long as `work` takes. */
export async function withScratchDemo(
  purpose: string,
  work: (demo: Demo, apiUrl: string) => Promise<void>,
): Promise<void> {
  const scratch = await createScratch(purpose);
  const mailbox = await startMailbox();
  try {
    const settings = scratchSettings(scratch, { SMTP_URL: mailbox.url });
    await prepareDatabase(settings);
    const api = await startServer(settings);
    await loadDemo(settings, api.url)
      .then(demo => work(demo, api.url))
      .finally(api.stop);
  } finally {
    await mailbox.stop();
    await dropScratch(scratch);
  }
}
