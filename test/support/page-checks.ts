import axe from 'axe-core';
import { fileURLToPath } from 'node:url';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

/** Writes artifacts/screenshots/<name>.png. */
export async function saveScreenshot(page: Page, name: string) {
  const fileName = `${name.replace(/\W+/g, '-')}.png`;
  await page.screenshot({
    path: fileURLToPath(new URL(`../../artifacts/screenshots/${fileName}`, import.meta.url)),
  });
}

/** Fails on a serious or critical axe finding on the current screen. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(findings).toEqual([]);
}
