import type { Page } from '@playwright/test';
import { expectAccessible, snap } from './looks';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** `slotLabel` is the court and start time, for example "Padel 1, 10:00 AM". */
export const getOpenSlot = (page: Page, slotLabel: string) => getButton(page, `${slotLabel}, Open`);

export const getConfirmationHeading = (page: Page) =>
  page.getByRole('heading', { name: 'Booking confirmed' });

/** Runs the accessibility check and saves the screenshots, in both themes. */
export async function checkScreen(page: Page, name: string) {
  await snap(page, name);
  await expectAccessible(page);
}
