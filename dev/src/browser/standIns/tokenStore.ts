import AsyncStorage from '@react-native-async-storage/async-storage';
import { authTokensSchema } from '@wantaem/domain';
import type { TokenStore } from '@wantaem/mobile/platform';
import { STORAGE_KEYS } from '../../protocol';

export const tokenStore: TokenStore = {
  load: async () => {
    const json = await AsyncStorage.getItem(STORAGE_KEYS.tokens);
    return json ? authTokensSchema.parse(JSON.parse(json)) : null;
  },
  save: (tokens) => AsyncStorage.setItem(STORAGE_KEYS.tokens, JSON.stringify(tokens)),
  clear: () => AsyncStorage.removeItem(STORAGE_KEYS.tokens),
};
