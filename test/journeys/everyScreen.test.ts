import { source as axeSource } from 'axe-core';
import { failuresOn } from '../../dev/browser/screenWatch';
import { loadDemo } from '../../dev/demo/loadDemo';
import { tourScreens } from '../../dev/screenshots/tour';
import { expect, test } from './support';

async function seriousViolations(page) {
  await page.evaluate(`if (!window.axe) { ${axeSource} }`);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`,
    );
}

/** Runs in the page. */
function layoutFaults() {
  const scrollsSideways = element =>
    !!element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  const faults = [];
  for (const element of document.querySelectorAll('#root *')) {
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent.slice(0, 40);
    const isControl = element.matches(
      'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch]',
    );
    if (
      width > 0 &&
      (left < -1 || right > window.innerWidth + 1) &&
      !scrollsSideways(element)
    ) {
      faults.push(`overflows: ${name}`);
    }
    if (width > 0 && isControl && Math.min(width, height) < 43.5) {
      faults.push(`too small to tap: ${name}`);
    }
  }
  return faults;
}

test('every screen loads, is accessible, and fits 360 wide in Spanish', async ({
  browser,
  world,
  preview,
}) => {
  test.setTimeout(600_000);
  const demo = await loadDemo(world.settings, world.url);
  const faults = [];

  for await (const { name, role, page } of tourScreens(
    browser,
    preview.url,
    demo,
    { locale: 'es' },
  )) {
    const found = [
      ...(await failuresOn(page, name)),
      ...(await seriousViolations(page)),
      ...(await page.evaluate(layoutFaults)),
    ];
    faults.push(...found.map(fault => `${name} as ${role}: ${fault}`));
  }

  expect(faults).toEqual([]);
});
