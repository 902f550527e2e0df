import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { KEYSTORE_KEY } from '../preview/devState';

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in. */
  refreshToken?: string;
  link?: string;
}

const SMALL_PHONE = { width: 360, height: 760 };

/** The preview in a browser context of its own, as on a small phone. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  { refreshToken, link, ...options }: PhoneOptions,
): Promise<Page> {
  const localStorage = refreshToken
    ? [{ name: KEYSTORE_KEY, value: refreshToken }]
    : [];
  const context = await browser.newContext({
    viewport: SMALL_PHONE,
    locale: 'en',
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin: new URL(previewUrl).origin, localStorage }],
    },
    ...options,
  });
  const page = await context.newPage();
  await page.goto(link ? `${previewUrl}#${link}` : previewUrl);
  return page;
}
