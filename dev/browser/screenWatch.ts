import type { Page } from '@playwright/test';
import { es } from '../../src/locales/es';

/** Runs in the page. */
function isAtRest(): boolean {
  const [hasTitle, hasSpinner] = ['heading', 'progressbar'].map(role =>
    [...document.querySelectorAll(`[role=${role}]`)].some(element =>
      element.checkVisibility(),
    ),
  );
  return !!hasTitle && !hasSpinner;
}

/** Returns a wait that ends once a screen shows and has asked for nothing for a while. */
export function watchRequests(
  page: Page,
  quietMs: number,
): () => Promise<void> {
  const pending = new Set<unknown>();
  let events = 0;
  page.on('request', request => pending.add(request) && events++);
  page.on('requestfinished', request => pending.delete(request) && events++);
  page.on('requestfailed', request => pending.delete(request) && events++);

  return async () => {
    let before;
    do {
      await page.waitForFunction(isAtRest);
      before = events;
      await page.waitForTimeout(quietMs);
      // What is left to draw may yet ask for more.
      await page.evaluate(
        () => new Promise(idle => requestIdleCallback(idle, { timeout: 250 })),
      );
    } while (pending.size > 0 || events !== before);
  };
}

const FAILURE_TEXTS = [
  es.common.loadFailed,
  es.common.notAvailable,
  es.home.crashed,
  es.home.noAccess,
];

/** What a screen in Spanish says in place of its content, when it cannot show it. */
export async function failuresOn(page: Page, name: string): Promise<string[]> {
  const lines = (await page.locator('#root').innerText()).split('\n');
  return FAILURE_TEXTS.filter(
    text => name !== 'NotAvailable' && lines.includes(text),
  );
}
