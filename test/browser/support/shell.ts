import type { Page } from '@playwright/test';

export const getTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export const getClubSwitcher = (page: Page) => page.getByRole('button', { name: 'switch club' });

export const getCodeField = (page: Page) => page.getByRole('textbox', { name: '6-digit code' });

export async function switchClub(page: Page, clubName: string) {
  await getClubSwitcher(page).click();
  await page.getByRole('radio', { name: clubName }).click();
}

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}
