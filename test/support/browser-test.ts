/* eslint no-empty-pattern: ["error", { "allowObjectPatternsAsParameters": true }] --
   Vitest reads the dependencies of a fixture from its destructured parameter. */
import { STORAGE_KEYS, type DeviceSettings } from '@wantaem/dev';
import type { AuthTokens, Language } from '@wantaem/domain';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { launchChromium } from './chromium.ts';
import { saveScreenshot } from './page-checks.ts';

export interface AppOptions extends BrowserContextOptions {
  /** Omit it to start signed out. */
  customer?: AuthTokens & { id: string };
  language?: Language;
  theme?: 'dark' | 'light';
  /** Off by default, because a push banner covers the top of the screen for some seconds. */
  areNotificationsEnabled?: boolean;
  device?: Partial<DeviceSettings>;
  /** Off by default, because streets are slow to draw without a GPU. Markers and routes still show. */
  hasMapTiles?: boolean;
  /** Runs before the app loads, to observe or intercept its first requests. */
  onPageCreated?: (page: Page) => unknown;
}

export function createContextOptions(origin: string, options: AppOptions): BrowserContextOptions {
  const {
    customer,
    language,
    theme,
    areNotificationsEnabled = false,
    device = {},
    ...overrides
  } = options;
  const entries = {
    preferences: JSON.stringify({
      version: 1,
      state: { language, theme, areNotificationsEnabled },
    }),
    [STORAGE_KEYS.deviceSettings]: JSON.stringify({ version: 0, state: device }),
    ...(customer && {
      'customer:id': customer.id,
      [STORAGE_KEYS.tokens]: JSON.stringify(customer, ['accessToken', 'refreshToken']),
    }),
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...overrides,
  };
}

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
        if (!hasMapTiles)
          await context.route('**/*.pbf', (route) => route.fulfill({ status: 204 }));
        const page = await context.newPage();
        pages.push(page);
        page.on('pageerror', (error) => pageErrors.push(error));
        await onPageCreated?.(page);
        await page.goto(server.appUrl, { timeout: 120_000 });
        return page;
      };
    });
}
