import type { DeviceSettings } from '@wantaem/dev';
import type { Page, Request } from 'playwright-core';
import { expect } from 'vitest';
import type { AppOptions } from '../../support/context-options.ts';
import { findAxeViolations } from '../../support/page-checks.ts';
import { findTextDefects, type Finding } from './findings.ts';
import { scrollToEnd, waitForRendering } from './page-scripts.ts';
import type { Pass } from './passes.ts';
import { createNamePattern, loadTranslations } from './translations.ts';

const TIMEOUT_MS = 45_000;

export type OpenApp = (options: AppOptions) => Promise<Page>;
export type Role = Parameters<Page['getByRole']>[0];

export function isApiRequest(request: Request) {
  return request.resourceType() === 'xhr';
}

/** The app in one pass. A `name` is a translation key, or literal text such as a dish's name. */
export class Device {
  page: Page;
  private readonly translations: Map<string, string>;
  private readonly pendingRequests = new Set<Request>();

  constructor(readonly pass: Pass) {
    this.translations = loadTranslations(pass.language);
  }

  async launch(openApp: OpenApp, { device, onPageCreated, ...options }: AppOptions) {
    const { language, theme, viewport, fontScale } = this.pass;
    this.page = await openApp({
      ...options,
      language,
      theme,
      viewport,
      isMobile: true,
      hasMapTiles: true,
      device: { ...device, hasSystemBars: true },
      onPageCreated: (page) => {
        page.setDefaultTimeout(TIMEOUT_MS);
        page.on('request', (request) => {
          const isFinite =
            request.url().startsWith('http') && request.resourceType() !== 'eventsource';
          if (isFinite) this.pendingRequests.add(request);
        });
        page.on('requestfinished', (request) => this.pendingRequests.delete(request));
        page.on('requestfailed', (request) => this.pendingRequests.delete(request));
        return onPageCreated?.(page);
      },
    });
    if (fontScale) await this.page.evaluate(`automation.setFontScale(${fontScale})`);
    await this.page.waitForFunction('automation.navigation.isReady()');
  }

  /** Replaces the history, so that no covered screen keeps rendering. */
  openRoute(name: string, params?: object) {
    const state = JSON.stringify({ routes: [{ name, params }] });
    return this.page.evaluate(`automation.navigation.resetRoot(${state})`);
  }

  updateSettings(settings: Partial<DeviceSettings>) {
    return this.page.evaluate(`automation.deviceSettings.setState(${JSON.stringify(settings)})`);
  }

  getControl(name: string, role: Role = 'button') {
    // An open sheet is last in the document.
    return this.page.getByRole(role, { name: this.createPattern(name) }).last();
  }

  click(name: string, role?: Role) {
    return this.getControl(name, role).click();
  }

  fill(name: string, text: string) {
    const inputs = this.page.locator('input:visible, textarea:visible');
    return this.page.getByLabel(this.createPattern(name)).and(inputs).last().fill(text);
  }

  getText(name: string) {
    return this.page.getByText(this.createPattern(name));
  }

  async scrollToEnd() {
    await this.waitUntilIdle();
    await this.page.evaluate(scrollToEnd);
  }

  async waitUntilIdle(isLoading = false) {
    const skeletonLabel = this.translations.get('common.loading');
    const listPendingUrls = () =>
      [...this.pendingRequests]
        .filter((request) => !isLoading || !isApiRequest(request))
        .map((request) => request.url());
    do {
      await expect.poll(listPendingUrls, { timeout: TIMEOUT_MS }).toEqual([]);
      await this.page.evaluate(waitForRendering, {
        isLoading,
        skeletonLabel,
        timeoutMs: TIMEOUT_MS,
      });
    } while (listPendingUrls().length > 0);
  }

  getRouteName() {
    return this.page.evaluate<string>('automation.navigation.getRootState().routes.at(-1).name');
  }

  async findDefects(): Promise<Finding[]> {
    const violations = this.pass.hasAxeCheck ? await findAxeViolations(this.page) : [];
    return [
      ...(await findTextDefects(this.page, this.translations)),
      ...violations.map((message) => ({ severity: 'error' as const, message })),
    ];
  }

  private createPattern(name: string) {
    return createNamePattern(this.translations.get(name) ?? name);
  }
}
