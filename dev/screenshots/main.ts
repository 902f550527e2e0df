import { language } from '@aulario/contract';
import { chromium } from '@playwright/test';
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { prepareDatabase } from '../../server/src/platform/database/prepare';
import type { Settings } from '../../server/src/platform/settings';
import { startServer } from '../../server/src/startServer';
import { chromiumOptions } from '../browser/chromium';
import {
  createScratch,
  dropScratch,
  scratchSettings,
} from '../database/scratch';
import { loadDemo } from '../demo/loadDemo';
import { startMailbox } from '../mailbox/mailbox';
import { buildPreview, serveBuiltPreview } from '../preview/builtPreview';
import { tourScreens } from './tour';

const { values } = parseArgs({
  options: { language: { type: 'string', default: 'es' } },
});
const locale = language.parse(values.language);
const folder = `build/screenshots/${locale}`;

async function drawScreens(settings: Settings, apiUrl: string): Promise<void> {
  const [demo] = await Promise.all([
    loadDemo(settings, apiUrl),
    buildPreview(),
  ]);
  const preview = await serveBuiltPreview(apiUrl);
  const browser = await chromium.launch(chromiumOptions());
  rmSync(folder, { recursive: true, force: true });
  try {
    for await (const { name, role = 'anyone', page } of tourScreens(
      browser,
      preview.url,
      demo,
      { locale, deviceScaleFactor: 2 },
    )) {
      await page.screenshot({ path: `${folder}/${role}-${name}.png` });
    }
  } finally {
    await Promise.all([browser.close(), preview.stop()]);
  }
}

async function main(): Promise<void> {
  const scratch = await createScratch('screenshots');
  const mailbox = await startMailbox();
  try {
    const settings = scratchSettings(scratch, { SMTP_URL: mailbox.url });
    await prepareDatabase(settings);
    const api = await startServer(settings);
    await drawScreens(settings, api.url).finally(api.stop);
    console.log(`Every screen is in ${folder}`);
  } finally {
    await mailbox.stop();
    await dropScratch(scratch);
  }
}

void main();
