import type { Language, Role } from '@aulario/contract';
import type { Browser, Page } from '@playwright/test';
import type { ScreenName } from '../../src/types/screens';
import { openPhone, type PhoneOptions } from '../browser/openPhone';
import { watchRequests } from '../browser/screenWatch';
import type { Demo } from '../demo/demo';
import { itineraryOf } from './itinerary';

export interface Stop {
  name: ScreenName | 'SignIn';
  role?: Role;
  page: Page;
}

const QUIET_MS = 100;

/** Shows the sign-in screen, each role's Home, and every other entry of the screen table. */
export async function* tourScreens(
  browser: Browser,
  previewUrl: string,
  demo: Demo,
  options: PhoneOptions & { locale: Language },
): AsyncGenerator<Stop> {
  const signedOut = await openPhone(browser, previewUrl, options);
  await watchRequests(signedOut, QUIET_MS)();
  yield { name: 'SignIn', page: signedOut };
  const itinerary = await itineraryOf(signedOut, demo.samples);
  await signedOut.context().close();

  for (const role of Object.keys(demo.logins) as Role[]) {
    const { api, refreshToken } = demo.logins[role];
    await api.accounts.updateMe({ body: { language: options.locale } });
    const page = await openPhone(browser, previewUrl, {
      ...options,
      refreshToken,
    });
    const settled = watchRequests(page, QUIET_MS);
    const follow = (link: string): Promise<unknown> =>
      page.evaluate(path => (window.location.hash = path), link);
    await settled();
    yield { name: 'Home', role, page };

    for (const { name, link } of itinerary.filter(each => each.role === role)) {
      if (!link) {
        throw new Error(
          `The demo gives no record for ${name}. Add one with demo.show().`,
        );
      }
      await follow(link);
      await settled();
      yield { name, role, page };
      await follow('/');
      await page.waitForFunction(() => window.location.hash === '');
    }
    await page.context().close();
  }
}
