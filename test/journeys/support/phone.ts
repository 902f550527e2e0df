import { expect, type Locator, type Page } from '@playwright/test';

const MENU = /^Men[uú]$/;

const startingWith = text =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`);

/** What a person can see and do in a part of the screen. Everything is found by its label. */
export function within(area: Locator) {
  const page = area.page();
  const text = words =>
    area.getByText(words, { exact: true }).filter({ visible: true });
  const button = name => area.getByRole('button', { name, exact: true });
  const field = label =>
    area
      .locator('input:visible, textarea:visible')
      .and(page.getByLabel(label, { exact: true }));
  const dialog = () => within(page.getByRole('dialog').last());
  const openPicker = label => button(startingWith(`${label}:`)).click();

  return {
    area,
    button,
    field,
    dialog,
    card: title => within(area.getByRole('group', { name: title })),
    tap: name => button(name).click(),
    fill: (label, value) => field(label).fill(value),
    chip: name =>
      area
        .getByRole('radio', { name, exact: true })
        .or(area.getByRole('checkbox', { name, exact: true }))
        .click(),
    toggle: name => area.getByRole('switch', { name, exact: true }).click(),
    sees: words => expect(text(words).first()).toBeVisible(),
    doesNotSee: words => expect(text(words)).toHaveCount(0),

    async pick(label, option) {
      await openPicker(label);
      await page
        .getByRole('dialog', { name: label })
        .getByRole('radio', { name: startingWith(option) })
        .first()
        .click();
    },

    async pickDate(label, date) {
      await openPicker(label);
      await page.locator('dialog input').fill(date);
      await page.locator('dialog [type=submit]').click();
    },
  };
}

export function phoneOn(page: Page) {
  const screen = within(page.locator('body'));
  return {
    ...screen,
    page,
    /** Goes back to a screen that has the side menu, and chooses from it. */
    async menu(item) {
      const corner = screen.button(/^(Men[uú]|Back|Volver)$/).first();
      while (!MENU.test(await corner.getAttribute('aria-label'))) {
        await corner.click();
      }
      await screen.tap(MENU);
      await screen.dialog().tap(item);
    },
    /** Makes a flow's move, and confirms it. */
    async decide(move, comment?) {
      await screen.tap(move);
      if (comment) {
        await screen.dialog().fill('Comment', comment);
      }
      await screen.dialog().tap(move);
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    async choosePhoto(buffer) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        screen.tap('Gallery'),
      ]);
      await chooser.setFiles({
        name: 'document.png',
        mimeType: 'image/png',
        buffer,
      });
    },
    follow: link => page.evaluate(path => (window.location.hash = path), link),
  };
}
