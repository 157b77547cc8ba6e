import assert from 'node:assert';
import type { Page } from '@playwright/test';
import { getCodeField, getTab, requestCode } from '../../test/browser/support/shell';
import type { Backend } from '../../test/support/backend';
import { MAYA } from '../demo/players';

// Sheet transitions and list layout emit no completion event.
const SETTLE_DELAY_MS = 1000;

export async function signInAsDemoUser(page: Page, backend: Backend): Promise<void> {
  await page.addInitScript(
    (previewAddresses) => void Object.assign(globalThis, { previewAddresses }),
    { apiUrl: backend.url, processorUrl: backend.processorUrl },
  );
  await page.goto('/');
  await requestCode(page, MAYA.email);
  await getCodeField(page).waitFor();
  const code = backend.smtp.latestCode(MAYA.email);
  assert(code, `No sign-in code was mailed to ${MAYA.email}`);
  await getCodeField(page).fill(code);
}

async function captureScreen(page: Page, expectedText: string): Promise<Buffer> {
  await page.getByText(expectedText).first().waitFor();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page.screenshot();
}

/** Returns the images by file name, in the order of the store listing. */
export async function captureScreens(page: Page): Promise<Record<string, Buffer>> {
  const home = await captureScreen(page, 'Play again');

  await getTab(page, 'Book').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  const darkGrid = await captureScreen(page, 'You + 2');
  await page.emulateMedia({ colorScheme: 'light' });
  const grid = await captureScreen(page, 'You + 2');

  await page.getByRole('button', { name: 'Padel 4, 5:00 PM, Open' }).click();
  const slotSheet = await captureScreen(page, 'Court 10-pack');

  await page.goto('/programs');
  await page.getByRole('button', { name: 'Harbor Padel League' }).click();
  const league = await captureScreen(page, 'Glass Wall');

  await page.goto('/wallet');
  const wallet = await captureScreen(page, 'Club tee');

  return {
    '1-home': home,
    '2-grid': grid,
    '3-slot-sheet': slotSheet,
    '4-league': league,
    '5-wallet': wallet,
    '6-grid-dark': darkGrid,
  };
}
