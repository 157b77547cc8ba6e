import { createClub } from '../support/club';
import { expect, test } from './support/fixtures';
import { expectAccessible, snap } from './support/looks';

test('both notices open from the sign-in screen', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByRole('heading', { name: 'What we keep' })).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'privacy');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Account deletion' }).click();
  await expect(page.getByRole('heading', { name: 'What is erased' })).toBeVisible();
});

test("the privacy notice opens from Me in the user's language", async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember({ language: 'es' });
  const page = await openApp(member, { path: '/me' });

  await page.getByRole('button', { name: 'Privacidad' }).click();

  await expect(page.getByRole('heading', { name: 'Qué guardamos' })).toBeVisible();
});
