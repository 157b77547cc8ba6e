import * as SecureStore from 'expo-secure-store';
import type { StoredTokens, TokenStore } from '../ports/tokenStore';

const KEY = 'splitstep.tokens';
// Writable while the screen locks mid-refresh, and never carried to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async load() {
    const stored = await SecureStore.getItemAsync(KEY, options);
    return stored ? (JSON.parse(stored) as StoredTokens) : null;
  },
  save: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), options),
};
