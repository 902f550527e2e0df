import type { Page } from '@playwright/test';

/** The next matching request reaches the server, and its reply never arrives. */
export function loseNextReply(page: Page, address: string) {
  return page.route(
    address,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
