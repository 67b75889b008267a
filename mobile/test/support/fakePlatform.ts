import type { AuthTokens } from '@wantaem/domain';
import type { Platform } from '../../src/platform';

export function createFakePlatform(overrides: Partial<Platform> = {}): Platform {
  let storedTokens: AuthTokens | null = null;
  return {
    apiUrl: 'http://localhost',
    MapView: () => null,
    tokenStore: {
      load: async () => storedTokens,
      save: async (tokens) => void (storedTokens = tokens),
      clear: async () => void (storedTokens = null),
    },
    push: {
      register: jest.fn(async () => 'push-1'),
      display: jest.fn(async () => {}),
      onMessage: jest.fn(() => () => {}),
      unregister: jest.fn(async () => {}),
    },
    location: {
      getCurrentPosition: jest.fn(async () => ({ status: 'unavailable' })),
    },
    imagePicker: {
      pickPhoto: jest.fn(async () => ({ status: 'cancelled' })),
      discardPhotos: jest.fn(),
    },
    connectivity: { subscribe: jest.fn(() => () => {}) },
    socialSignIn: { providers: [], signIn: jest.fn(async () => null) },
    openSettings: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    ...overrides,
  };
}
