import type { Browser, BrowserContextOptions } from '@playwright/test';
import type { Backend } from '../../support/backend';
import { signInDevice } from '../../support/player';

interface AppSettings {
  backend: Backend;
  /** Without a player, the app opens signed out. */
  player?: { id: string; clubId?: string } | null;
  previewUrl: string;
  previewAddresses: { apiUrl: string; processorUrl?: string };
}

/** Signs `userId` in on a new device, and returns that device's `localStorage` entries. */
async function createSignedInStorage(backend: Backend, userId: string, activeClubId?: string) {
  const { tokens, call } = await signInDevice(backend, userId);
  const stored = {
    'splitstep.tokens': { current: tokens, retired: [] },
    'splitstep.session': { state: { user: await call('getMe'), activeClubId }, version: 0 },
  };
  return Object.entries(stored).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

/** Returns a browser context that acts as one phone. */
export async function createAppContext(
  browser: Browser,
  { backend, player, previewUrl, previewAddresses }: AppSettings,
  options: BrowserContextOptions,
) {
  const localStorage = player ? await createSignedInStorage(backend, player.id, player.clubId) : [];
  const context = await browser.newContext({
    baseURL: previewUrl,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...options,
  });
  await context.addInitScript(
    (addresses) => void Object.assign(globalThis, { previewAddresses: addresses }),
    previewAddresses,
  );
  return context;
}
