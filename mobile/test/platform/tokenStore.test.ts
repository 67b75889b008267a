import * as SecureStore from 'expo-secure-store';
import { secureTokenStore } from '../../src/platform/native/secureTokenStore';

jest.mock('expo-secure-store');

it('saves both tokens in one keychain entry, loads them and clears them', async () => {
  const keychain = new Map();
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };

  await secureTokenStore.save(tokens);
  expect(keychain.size).toBe(1);
  expect(await secureTokenStore.load()).toEqual(tokens);
  await secureTokenStore.clear();
  expect(await secureTokenStore.load()).toBeNull();
});
