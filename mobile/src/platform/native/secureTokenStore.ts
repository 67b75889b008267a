import { authTokensSchema } from '@wantaem/domain';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../types';

// One entry, so that a crash cannot leave tokens of two different refreshes.
const TOKENS_KEY = 'tokens';

// A refresh can run while the phone is locked, and tokens must not move to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  load: async () => {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json ? authTokensSchema.parse(JSON.parse(json)) : null;
  },
  save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
