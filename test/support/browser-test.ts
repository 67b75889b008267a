/* eslint no-empty-pattern: ["error", { "allowObjectPatternsAsParameters": true }] --
   Vitest reads the dependencies of a fixture from its destructured parameter. */
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { launchChromium } from './chromium.ts';
import { createContextOptions, type AppOptions } from './context-options.ts';
import { saveScreenshot } from './page-checks.ts';

/**
 * Returns a `test` with two fixtures: `server`, one per file, and `openApp(options)`, which opens
 * the app as a new installation. An uncaught error in a page fails the test.
 */
export function createBrowserTest<Server extends { appUrl: string; close(): Promise<void> }>(
  startServer: () => Promise<Server>,
) {
  return test
    .extend('browser', { scope: 'worker' }, async ({}, { onCleanup }) => {
      const browser = await launchChromium();
      onCleanup(() => browser.close());
      return browser;
    })
    .extend('server', { scope: 'file' }, async ({}, { onCleanup }) => {
      const server = await startServer();
      onCleanup(() => server.close());
      return server;
    })
    .extend('openApp', ({ browser, server, task }, { onCleanup }) => {
      const pages: Page[] = [];
      const pageErrors: Error[] = [];

      onCleanup(async () => {
        for (const [index, page] of pages.entries()) {
          if (task.result?.state === 'fail' && !page.isClosed()) {
            await saveScreenshot(page, `failed ${task.name} ${index}`);
          }
          await page.context().close();
        }
        expect(pageErrors).toEqual([]);
      });

      return async ({ hasMapTiles = false, onPageCreated, ...options }: AppOptions = {}) => {
        const context = await browser.newContext(createContextOptions(server.appUrl, options));
        if (!hasMapTiles) {
          await context.route('**/*.pbf', (route) => route.fulfill({ status: 204 }));
        }
        const page = await context.newPage();
        pages.push(page);
        page.on('pageerror', (error) => pageErrors.push(error));
        await onPageCreated?.(page);
        await page.goto(server.appUrl, { timeout: 120_000 });
        return page;
      };
    });
}
