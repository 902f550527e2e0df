import { language } from '@aulario/contract';
import { chromium } from '@playwright/test';
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromiumOptions } from '../browser/chromium';
import type { Demo } from '../demo/demo';
import { withScratchDemo } from '../demo/scratchDemo';
import { buildPreview, serveBuiltPreview } from '../preview/builtPreview';
import { tourScreens } from './tour';

const { values } = parseArgs({
  options: { language: { type: 'string', default: 'es' } },
});
const locale = language.parse(values.language);
const folder = `build/screenshots/${locale}`;

async function drawScreens(demo: Demo, apiUrl: string): Promise<void> {
  await buildPreview();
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
  console.log(`Every screen is in ${folder}`);
}

void withScratchDemo('screenshots', drawScreens);
