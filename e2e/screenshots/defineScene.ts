import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { openApp } from '../support/openApp';

const CONTROL_SELECTOR =
  'input:not([type=file]), [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

function listSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            control =>
              control.offsetParent && Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(control => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );
}

/**
 * Captures one state of one screen once it has stopped moving. Checks its touch targets, and
 * runs axe on it. `isMain` also captures it on the tablet.
 */
export function defineScene(name, { isMain = false, ...launchOptions }, prepareScene?) {
  test(name, { tag: isMain ? '@main' : [] }, async ({ page }, { project }) => {
    await openApp(page, launchOptions);
    await prepareScene?.(page);

    await expect(page).toHaveScreenshot(`${name}.png`);
    expect(await listSmallControls(page)).toEqual([]);
    if (project.metadata.checksAccessibility) expect(await listSeriousViolations(page)).toEqual([]);
  });
}
