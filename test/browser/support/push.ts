import type { Page } from '@playwright/test';
import type { Push } from '../../../server/ports/pushSender';
import type { Backend } from '../../support/backend';
import { expect } from './fixtures';

/** Waits until the app has saved its device token to a session of `userId`, and returns it. */
export async function waitForDeviceToken(page: Page, backend: Backend, userId: string) {
  const token = await page.evaluate(() => device.push.token);
  const ownerQuery = backend.db
    .selectFrom('sessions')
    .select('userId')
    .where('deviceToken', '=', token);
  await expect.poll(() => ownerQuery.executeTakeFirst()).toEqual({ userId });
  return token;
}

export const tapPush = (page: Page, push: Pick<Push, 'data'>) =>
  page.evaluate((data) => device.push.emit({ data, opened: true }), { ...push.data });

interface LaunchOptions {
  /** The push whose tap launches the app. */
  tappedPush?: Push;
  allowsPush?: boolean;
}

/** Restarts the app, configuring the push stand-in as soon as the preview exposes `device`. */
export async function relaunchApp(page: Page, options: LaunchOptions) {
  await page.addInitScript(({ tappedPush, allowsPush = true }) => {
    Object.defineProperty(globalThis, 'device', {
      configurable: true,
      set(value) {
        Object.defineProperty(globalThis, 'device', { value });
        device.push.allows = allowsPush;
        if (tappedPush) device.push.emit({ data: { ...tappedPush.data }, opened: true });
      },
    });
  }, options);
  await page.goto('/');
}
