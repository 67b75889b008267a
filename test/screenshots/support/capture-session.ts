import type { DeviceSettings } from '@wantaem/dev';
import { appendFile, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect } from 'vitest';
import type { AppOptions } from '../../support/context-options.ts';
import { Device, type OpenApp, type Role } from './device.ts';
import { PASSES } from './passes.ts';

export const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../artifacts/screens', import.meta.url),
);
const PHOTO_PATH = fileURLToPath(new URL('../../../mobile/assets/icon.png', import.meta.url));

/** Runs each step in every pass at once, so that the passes share one set of server data. */
export class CaptureSession {
  readonly routeNames = new Set<string>();
  readonly errors: string[] = [];
  readonly devices = PASSES.map((pass) => new Device(pass));
  private captureCount = 0;

  constructor(
    private readonly groupName: string,
    private readonly openApp: OpenApp,
  ) {}

  async runStep(step: (device: Device, index: number) => Promise<unknown>) {
    await Promise.all(this.devices.map(step));
  }

  launch = (options: AppOptions = {}) =>
    this.runStep((device) => device.launch(this.openApp, options));
  openRoute = (name: string, params?: object) =>
    this.runStep((device) => device.openRoute(name, params));
  updateSettings = (settings: Partial<DeviceSettings>) =>
    this.runStep((device) => device.updateSettings(settings));
  click = (name: string, role?: Role) => this.runStep((device) => device.click(name, role));
  fill = (name: string, text: string) => this.runStep((device) => device.fill(name, text));
  waitForText = (name: string) =>
    this.runStep((device) => expect(device.getText(name)).toBeVisible());

  /** Presses the backdrop, above the tallest sheet. */
  closeSheet() {
    return this.runStep(async ({ page }) => {
      await page.mouse.click(160, 8);
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    });
  }

  selectPhoto() {
    return this.runStep(async (device) => {
      const [fileChooser] = await Promise.all([
        device.page.waitForEvent('filechooser'),
        device.click('checkout.photo.library'),
      ]);
      await fileChooser.setFiles(PHOTO_PATH);
      await device.getControl('checkout.photo.remove').waitFor();
    });
  }

  clearOutput() {
    return this.runStep(async (device) => {
      await rm(this.getDirectory(device), { recursive: true, force: true });
      await mkdir(this.getDirectory(device), { recursive: true });
    });
  }

  /** Writes <pass>/<group>/<number>-<route>-<state>.png. Only the state `loading` has skeletons. */
  capture(state: string) {
    const number = String(++this.captureCount).padStart(2, '0');
    return this.runStep(async (device) => {
      await device.waitUntilIdle(state === 'loading');
      const routeName = await device.getRouteName();
      const name = `${number}-${routeName}-${state}`;
      const directory = this.getDirectory(device);
      await device.page.screenshot({
        path: join(directory, `${name}.png`),
        style: '.system-banner { display: none }',
      });
      this.routeNames.add(routeName);
      for (const { severity, message } of await device.findDefects()) {
        const line = `${device.pass.name}/${this.groupName}/${name}: ${message.replace(/\s*\n\s*/g, ' ')}`;
        await appendFile(join(directory, 'findings.txt'), `${severity} ${line}\n`);
        if (severity === 'error') this.errors.push(line);
      }
    });
  }

  async captureRoute(name: string, state = 'default', params?: object) {
    await this.openRoute(name, params);
    await this.capture(state);
  }

  async captureSheet(buttonName: string, state: string) {
    await this.click(buttonName);
    await this.runStep(({ page }) => page.getByRole('dialog').waitFor());
    await this.capture(state);
    await this.closeSheet();
  }

  async captureScrolled() {
    await this.runStep((device) => device.scrollToEnd());
    await this.capture('scrolled');
  }

  async captureOffline() {
    await this.updateSettings({ isOffline: true });
    await this.capture('offline');
    await this.updateSettings({ isOffline: false });
  }

  private getDirectory({ pass }: Device) {
    return join(OUTPUT_DIRECTORY, pass.name, this.groupName);
  }
}
