import type { Page } from '@playwright/test';
import type { createLocalDevice } from '../../standIns/localDevice';

declare global {
  /** Inside `page.evaluate`: the stand-ins that the preview handed to the app. */
  const device: ReturnType<typeof createLocalDevice>;
}

/** Cuts every call, and tells the app. The page can still be reloaded, as for a cold start. */
export async function goOffline(page: Page) {
  const appOrigin = new URL(page.url()).origin;
  await page.route(
    (url) => url.origin !== appOrigin,
    (route) => route.abort('internetdisconnected'),
  );
  await page.evaluate(() => device.connectivity.set(false));
}

export async function goOnline(page: Page) {
  await page.unrouteAll();
  await page.evaluate(() => device.connectivity.set(true));
}

/** Reads are stored a moment after they are shown: wait for that before a cold start. */
export const untilStored = (page: Page, ...texts: string[]) =>
  page.waitForFunction(
    (wanted) => wanted.every((text) => localStorage.getItem('splitstep.cache')?.includes(text)),
    texts,
  );
