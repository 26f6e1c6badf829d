import type { StoredTokens, TokenVault } from '@/offline/server-client';

const KEY = 'preview-tokens';

/** A browser has no secure store, which is why only the demo serves this build. */
export const vault: TokenVault = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null') as StoredTokens | null,
  write: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
