import { refuse } from '@splitstep/shared/api/errors';
import type { Tokens } from '@splitstep/shared/api/types';
import type { StoredTokens, TokenStore } from '../ports/tokenStore';
import { endSession } from '../stores/session';
import { isRefusal } from './failure';
import type { Transport } from './transport';

export type Credentials = ReturnType<typeof createCredentials>;

/** The device's tokens. Only the server's refusal or the player's own sign-out clears them. */
export function createCredentials(send: Transport, store: TokenStore) {
  let held: StoredTokens = { current: null, retired: [] };
  let refreshing: { of: Tokens; done: Promise<string> } | undefined;

  function keep(change: Partial<StoredTokens>) {
    held = { ...held, ...change };
    return store.save(held);
  }

  async function rotate(old: Tokens): Promise<string> {
    try {
      const current = await send('refreshTokens', { refreshToken: old.refreshToken });
      // The player may have signed out meanwhile, and another may have signed in.
      if (held.current !== old) refuse('unauthenticated');
      await keep({ current });
      return current.accessToken;
    } catch (error) {
      if (refreshing?.of === old) refreshing = undefined;
      if (isRefusal(error, 'unauthenticated') && held.current === old) {
        endSession();
        await keep({ current: null });
      }
      throw error;
    }
  }

  /** Ends retired sessions on the server. Those it cannot be told of wait for the next call. */
  async function revokeRetired() {
    for (const refreshToken of held.retired) {
      const ended = await send('signOut', { refreshToken }).then(
        () => true,
        (error) => isRefusal(error, 'unauthenticated'),
      );
      if (ended) await keep({ retired: held.retired.filter((token) => token !== refreshToken) });
    }
  }

  return {
    revokeRetired,

    accessToken: () => held.current?.accessToken,

    async load() {
      held = (await store.load()) ?? held;
    },

    adopt: (current: Tokens) => keep({ current }),

    /** The successor of a rejected access token. All who were rejected with it share one refresh. */
    async refresh(rejected: string): Promise<string> {
      if (refreshing?.of.accessToken !== rejected) {
        const { current } = held;
        if (current?.accessToken !== rejected) refuse('unauthenticated');
        refreshing = { of: current, done: rotate(current) };
      }
      return refreshing.done;
    },

    async retire() {
      if (!held.current) return;
      refreshing = undefined;
      await keep({ current: null, retired: [...held.retired, held.current.refreshToken] });
    },
  };
}
