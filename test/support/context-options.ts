import { STORAGE_KEYS, type DeviceSettings } from '@wantaem/dev';
import type { AuthTokens, Language } from '@wantaem/domain';
import type { BrowserContextOptions, Page } from 'playwright-core';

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
