import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openApp } from '../support/openApp';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Captures one state of one screen once it has stopped moving, and checks it with axe.
 * `isMain` also captures it on the tablet.
 */
export function defineScene(name, { isMain = false, ...launchOptions }, prepareScene?) {
  test(name, { tag: isMain ? '@main' : [] }, async ({ page }, { project }) => {
    await openApp(page, launchOptions);
    await prepareScene?.(page);

    await expect(page).toHaveScreenshot(`${name}.png`);
    if (project.metadata.checksAccessibility) expect(await listSeriousViolations(page)).toEqual([]);
  });
}
