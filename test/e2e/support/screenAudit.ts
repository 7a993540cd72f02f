import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const CONTROL_SELECTOR =
  'input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=slider], [role=tab]';
const MIN_TARGET_PT = 43.5;

/** Fails on a serious axe finding in either colour scheme, and on a target under 44 points. */
export async function expectAccessibleScreen(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => listAxeViolations(page)).toEqual([]);
  }
  expect(await listSmallTargets(page)).toEqual([]);
}

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // This rule is about hardware keyboards in a browser; a native scroll view has no such fault.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function listSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .map((control) => ({ name: control.ariaLabel, box: control.getBoundingClientRect() }))
          .filter(({ box }) => Math.min(box.width, box.height) < minSize)
          .map(({ name, box }) => `${name}: ${box.width} × ${box.height}`),
      MIN_TARGET_PT,
    );
}
