import { createClub } from '../support/club';
import { expect, test } from './support/fixtures';
import { expectAccessible, snap } from './support/looks';
import { goOffline, goOnline } from './support/phone';
import { getClubSwitcher, getCodeField, requestCode } from './support/shell';

test('a wrong code is rejected and a resent code signs in', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const { email } = await club.addMember();
  const page = await openApp();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await snap(page, 'sign-in');
  await requestCode(page, 'maya at home');
  await expect(page.getByRole('alert')).toContainText('Enter an address like');
  await expectAccessible(page);

  await requestCode(page, email);
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(backend.smtp.latestCode(email) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Code not valid');
  await expectAccessible(page);
  await snap(page, 'wrong-code');

  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  expect(backend.smtp.mailsTo(email)).toHaveLength(2);
  await getCodeField(page).fill(backend.smtp.latestCode(email));
  await expect(getClubSwitcher(page)).toContainText(club.name);
});

test('signing out closes the member routes', async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember();
  const page = await openApp(member, { path: '/me' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeInViewport();
  await expectAccessible(page);
  await snap(page, 'sign-out');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeEmpty();

  await page.goto('/club-info');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('an unreachable server keeps the typed e-mail and offers a retry', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await goOffline(page);

  await requestCode(page, 'maya@players.test');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('maya@players.test');

  await goOnline(page);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('We sent a code to maya@players.test.')).toBeVisible();
});

test('an unknown route offers a way back', async ({ openApp }) => {
  const page = await openApp(null, { path: '/no/such/screen' });
  await expect(page.getByText('That one is out')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'not-found');
  await page.getByRole('button', { name: 'Back to the app' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
