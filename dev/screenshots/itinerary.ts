import type { Role } from '@aulario/contract';
import type { Page } from '@playwright/test';
import type { ScreenName } from '../../src/types/screens';
import type { Sample } from '../demo/demo';
import type { TableRow } from '../preview/devState';

export interface Visit {
  name: ScreenName;
  role: Role;
  /** Undefined when the screen needs a record and the samples give none. */
  link: string | undefined;
}

/** `SCREENS=Plan|Course` shortens a tour to the names that match. */
const WANTED = new RegExp(process.env.SCREENS ?? '');

function linkWith(
  link: string,
  params: Sample['params'] = {},
): string | undefined {
  const query = new URLSearchParams(params);
  const path = link.replace(/:(\w+)/g, (placeholder, key: string) => {
    query.delete(key);
    return params[key] ?? placeholder;
  });
  if (path.includes(':')) {
    return undefined;
  }
  return query.size > 0 ? `${path}?${query}` : path;
}

/** Who opens each entry of the preview's screen table, and by which link. Home is everyone's, and is left out. */
export async function itineraryOf(
  page: Page,
  samples: Map<ScreenName, Sample>,
): Promise<Visit[]> {
  const table = await page.evaluate<TableRow[]>('screenTable');
  return table
    .filter(({ name }) => name !== 'Home' && WANTED.test(name))
    .map(({ name, link, roles }) => {
      const { as, params } = samples.get(name) ?? {};
      const [firstRole = 'student'] = roles === 'everyone' ? [] : roles;
      return { name, role: as ?? firstRole, link: linkWith(link, params) };
    });
}
