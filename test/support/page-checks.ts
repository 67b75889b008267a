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

/** Runs in the page, where `axe` is a global. */
async function runAxe() {
  function isPartlyScrolledOut(element: Element) {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      if (!getComputedStyle(box).overflow.includes('auto')) continue;
      const bounds = box.getBoundingClientRect();
      if (
        top < bounds.top ||
        bottom > bounds.bottom ||
        left < bounds.left ||
        right > bounds.right
      ) {
        return true;
      }
    }
    return false;
  }

  // The status bar stands in for the phone's own.
  const context = { exclude: ['.status-bar'] };
  const { violations } = await globalThis.axe.run(context, {
    resultTypes: ['violations'],
    elementRef: true,
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        // This rule compares the label with only those lines of a row that are scrolled into view.
        .filter(
          (node) => id !== 'label-content-name-mismatch' || !isPartlyScrolledOut(node.element),
        )
        .map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Returns the serious and critical axe findings on the current screen. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  return page.evaluate(runAxe);
}

export async function expectAccessible(page: Page) {
  expect(await findAxeViolations(page)).toEqual([]);
}
