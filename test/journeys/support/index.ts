import { test as base, expect } from '@playwright/test';
import { openPhone } from '../../../dev/browser/openPhone';
import {
  serveBuiltPreview,
  type Preview,
} from '../../../dev/preview/builtPreview';
import { startWorld, type World } from '../../server/world';
import { phoneOn } from './phone';

type Open = (
  person?,
  link?: string,
  options?,
) => Promise<ReturnType<typeof phoneOn>>;

/** Each journey has an empty world of its own. `open(person, link)` hands someone a phone. */
export const test = base.extend<{ world: World; preview: Preview; open: Open }>(
  {
    world: async ({}, provide) => {
      const world = await startWorld();
      await provide(world);
      await world.stop();
    },

    preview: async ({ world }, provide) => {
      const preview = await serveBuiltPreview(world.url);
      await provide(preview);
      await preview.stop();
    },

    open: async ({ browser, world, preview }, provide) => {
      const pages = [];
      await provide(async (person, link, options) => {
        const refreshToken =
          person && (await world.signedIn(person)).tokens.refreshToken;
        const page = await openPhone(browser, preview.url, {
          refreshToken,
          link,
          ...options,
        });
        pages.push(page);
        return phoneOn(page);
      });

      const crashes = await Promise.all(pages.map(page => page.pageErrors()));
      await Promise.all(pages.map(page => page.context().close()));
      expect(crashes.flat()).toEqual([]);
    },
  },
);

export { expect };
