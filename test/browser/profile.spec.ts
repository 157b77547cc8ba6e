import { createClub } from '../support/club';
import { expect, test } from './support/fixtures';
import { expectAccessible, snap } from './support/looks';
import { getTab } from './support/shell';

test('the profile is saved once the phone number is valid', async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember();
  const page = await openApp(member);

  await getTab(page, 'Me').click();
  await expectAccessible(page);
  await snap(page, 'me');
  await page.getByRole('button', { name: 'Profile' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Chen-Ortiz');
  await page.getByRole('textbox', { name: 'Phone' }).fill('call me');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('Enter a number like');
  await expectAccessible(page);
  await snap(page, 'profile');

  await page.getByRole('textbox', { name: 'Phone' }).fill('+1 555 010 0123');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await member.call('getMe')).toMatchObject({
    name: 'Maya Chen-Ortiz',
    phone: '+1 555 010 0123',
  });
});

test('leaving the profile with unsaved edits asks first', async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember();
  const page = await openApp(member, { path: '/me' });
  await page.getByRole('button', { name: 'Profile' }).click();
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Maya Ortiz');

  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(nameField).toHaveValue('Maya Ortiz');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Maya Chen' })).toBeVisible();
});

test('the chosen language is applied and stored with the user', async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember();
  const page = await openApp(member, { path: '/profile' });

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('textbox', { name: 'Nombre' })).toBeVisible();
  expect(await member.call('getMe')).toMatchObject({ language: 'es' });
});
