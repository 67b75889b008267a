import type { Locator } from 'playwright-core';
import { expect } from 'vitest';

const DISABLED_SELECTOR = ':is(:disabled, [aria-disabled="true"])';
const CHECKED_SELECTOR = ':is(:checked, [aria-checked="true"], [aria-selected="true"])';

/**
 * Creates a matcher that waits until a visible element matches, or with `.not` until none does.
 * Hidden matches are ignored, because the screens below the current one stay in the document.
 */
function createMatcher(narrowLocator: (locator: Locator, expected?: string | RegExp) => Locator) {
  return async function (locator: Locator, expected?: string | RegExp) {
    const matches = narrowLocator(locator, expected).filter({ visible: true });
    try {
      await matches.first().waitFor({ state: this.isNot ? 'detached' : 'attached' });
      return { pass: !this.isNot, message: () => '' };
    } catch (error) {
      const screen = await locator.page().locator('body').ariaSnapshot();
      return { pass: this.isNot, message: () => `${error.message}\nThe page shows:\n${screen}` };
    }
  };
}

function createSelectorMatcher(selector: string) {
  return createMatcher((locator) => locator.and(locator.page().locator(selector)));
}

expect.extend({
  toBeVisible: createMatcher((locator) => locator),
  toContainText: createMatcher((locator, hasText) => locator.filter({ hasText })),
  toBeDisabled: createSelectorMatcher(DISABLED_SELECTOR),
  toBeEnabled: createSelectorMatcher(`:not(${DISABLED_SELECTOR})`),
  toBeChecked: createSelectorMatcher(CHECKED_SELECTOR),
});
