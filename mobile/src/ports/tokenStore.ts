import type { Tokens } from '@splitstep/shared/api/types';

export interface StoredTokens {
  current: Tokens | null;
  /** Refresh tokens of sign-outs that the server has yet to hear of. */
  retired: string[];
}

export interface TokenStore {
  load(): Promise<StoredTokens | null>;
  save(tokens: StoredTokens): Promise<void>;
}
