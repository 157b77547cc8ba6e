import { createClub } from '../support/club';
import { expect, test } from './support/fixtures';
import { expectAccessible, snap } from './support/looks';
import { getClubSwitcher } from './support/shell';

async function getDeletionRequestedAt(backend, userId) {
  const user = await backend.db
    .selectFrom('users')
    .select('deletionRequestedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.deletionRequestedAt;
}

test('a deletion request lists each refund, then signs out', async ({ backend, openApp }) => {
  const [member, friend] = await (await createClub(backend)).addMembers(2, { credit: 5250 });
  const { id } = await friend.book({
    court: 'padel-2',
    at: '2027-03-04 18:00',
    guestIds: [member.id],
  });
  await friend.call('splitCost', { id, ways: 2 });
  await member.pay((await member.call('takeShare', { id })).checkout);
  await member.book({ at: '2027-03-01 11:00' }, 'credit');
  await member.book({ at: '2027-03-03 10:00' }, 'card');
  const page = await openApp(member, { path: '/me' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('$20.00 back as credit')).toBeVisible();
  await expect(page.getByText('$40.00 back to your card')).toBeVisible();
  await expect(page.getByText('Your $25.00 share comes back only if')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'delete-account');

  await page.getByRole('button', { name: 'Request deletion' }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await expectAccessible(page);
  await snap(page, 'delete-account-confirm');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Deletion requested.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await getDeletionRequestedAt(backend, member.id)).not.toBeNull();
});

test('a refund that has fallen is shown before deletion is requested', async ({
  backend,
  openApp,
}) => {
  const member = await (await createClub(backend)).addMember();
  await member.book({ at: '2027-03-02 09:00' });
  const page = await openApp(member, { path: '/delete-account' });
  await expect(page.getByText('$40.00 back to your card')).toBeVisible();
  await page.getByRole('button', { name: 'Request deletion' }).click();

  await backend.travel({ minutes: 1 });
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('$20.00 back to your card')).toBeVisible();
  expect(await getDeletionRequestedAt(backend, member.id)).toBeNull();
});

test('signing in with a pending deletion offers to withdraw it', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  await member.call('requestDeletion');
  const page = await openApp(member);
  await expect(page.getByText('Your account will be erased by March 31')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'deletion-pending');

  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(getClubSwitcher(page)).toContainText(club.name);
  expect(await getDeletionRequestedAt(backend, member.id)).toBeNull();
});
