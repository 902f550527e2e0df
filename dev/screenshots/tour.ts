import type { Language, Role } from '@aulario/contract';
import type { Browser, Page } from '@playwright/test';
import type { ScreenName } from '../../src/types/screens';
import { openPhone, type PhoneOptions } from '../browser/openPhone';
import type { Demo } from '../demo/demo';
import type { TableRow } from '../preview/devState';

export interface Stop {
  name: ScreenName | 'SignIn';
  role?: Role;
  page: Page;
}

function linkWith(
  { name, link }: TableRow,
  params: Record<string, string> = {},
): string {
  const query = new URLSearchParams(params);
  const path = link.replace(/:(\w+)/g, (_match, key: string) => {
    query.delete(key);
    if (!params[key]) {
      throw new Error(
        `The demo gives no "${key}" for ${name}. Add one with demo.show().`,
      );
    }
    return params[key];
  });
  return query.size > 0 ? `${path}?${query}` : path;
}

/** `SCREENS=Plan|Course` shortens the tour to the names that match. */
const WANTED = new RegExp(process.env.SCREENS ?? '');

const QUIET_MS = 250;

/** Returns a wait that ends once the page has stopped asking for things. */
function watchRequests(page: Page): () => Promise<void> {
  const pending = new Set<unknown>();
  let started = 0;
  page.on('request', request => pending.add(request) && started++);
  page.on('requestfinished', request => pending.delete(request));
  page.on('requestfailed', request => pending.delete(request));

  return async () => {
    let before;
    do {
      before = started;
      await page.getByRole('heading').first().waitFor();
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await page.waitForTimeout(QUIET_MS);
    } while (pending.size > 0 || started !== before);
  };
}

/** Shows the sign-in screen, each role's Home, and every other entry of the screen table. */
export async function* tourScreens(
  browser: Browser,
  previewUrl: string,
  demo: Demo,
  options: PhoneOptions & { locale: Language },
): AsyncGenerator<Stop> {
  const signedOut = await openPhone(browser, previewUrl, options);
  await watchRequests(signedOut)();
  yield { name: 'SignIn', page: signedOut };
  const table = (await signedOut.evaluate<TableRow[]>('screenTable')).filter(
    ({ name }) => WANTED.test(name),
  );
  await signedOut.context().close();

  const viewerOf = ({ name, roles }: TableRow): Role | undefined =>
    demo.samples.get(name)?.as ?? (roles === 'everyone' ? 'student' : roles[0]);

  for (const role of Object.keys(demo.logins) as Role[]) {
    const { api, refreshToken } = demo.logins[role];
    await api.accounts.updateMe({ body: { language: options.locale } });
    const page = await openPhone(browser, previewUrl, {
      ...options,
      refreshToken,
    });
    const settled = watchRequests(page);
    const follow = (link: string): Promise<unknown> =>
      page.evaluate(path => (window.location.hash = path), link);
    await settled();
    yield { name: 'Home', role, page };

    for (const row of table.filter(
      each => each.name !== 'Home' && viewerOf(each) === role,
    )) {
      await follow(linkWith(row, demo.samples.get(row.name)?.params));
      await settled();
      yield { name: row.name, role, page };
      await follow('/');
      await page.waitForFunction(() => window.location.hash === '');
    }
    await page.context().close();
  }
}
