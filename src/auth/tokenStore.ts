import * as SecureStore from 'expo-secure-store';
import type { Tokens, TokenStore } from './Tokens';

const KEY = 'keyturn.tokens';

// Readable while the phone is locked, for catching up in the background.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  usesCookie: false,
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? '{}') as Tokens,
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
};
