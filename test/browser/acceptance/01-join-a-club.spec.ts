import { createClub } from '../../support/club';
import { expect, test } from '../support/fixtures';
import { expectAccessible, snap } from '../support/looks';
import { getClubSwitcher, getCodeField, requestCode } from '../support/shell';

test('1. Join a club', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const email = `new@${club.slug}.test`;
  const page = await openApp();

  await requestCode(page, email);
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(backend.smtp.latestCode(email));

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Chen');
  await snap(page, 'welcome');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Join your first club')).toBeVisible();
  await page.getByRole('searchbox').fill(club.joinCode.toLowerCase());
  const join = page.getByRole('button', { name: `Join ${club.name}` });
  await expect(join).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'first-club');
  await join.click();

  await expect(getClubSwitcher(page)).toContainText(club.name);
  await expect(page.getByText('No upcoming play')).toBeVisible();
  const members = await backend.db
    .selectFrom('clubMemberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['name', 'email', 'phone', 'status'])
    .where('clubId', '=', club.id)
    .execute();
  expect(members).toEqual([{ name: 'Maya Chen', email, phone: null, status: 'active' }]);
});
