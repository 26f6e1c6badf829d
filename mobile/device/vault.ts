import * as SecureStore from 'expo-secure-store';
import type { StoredTokens, TokenVault } from '@/offline/server-client';

const KEY = 'tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: TokenVault = {
  read: async () =>
    JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null') as StoredTokens | null,
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
