import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoredTokens, TokenStore } from '../../mobile/src/ports/tokenStore';

const KEY = 'splitstep.tokens';

/** Unencrypted: in a browser, which has no keychain, this is localStorage. */
export const localTokenStore: TokenStore = {
  load: async () => JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as StoredTokens | null,
  save: (tokens) => AsyncStorage.setItem(KEY, JSON.stringify(tokens)),
};
