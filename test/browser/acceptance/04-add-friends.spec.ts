import { createClub } from '../../support/club';
import { checkScreen, getButton, getConfirmationHeading, getOpenSlot } from '../support/booking';
import { expect, test } from '../support/fixtures';

test('Add disables after three friends on a padel court, and each friend sees an invite', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const friends = await Promise.all(
    ['Jo Okafor', 'Amir Rahman', 'Lena Fischer'].map((name) => club.addMember({ name })),
  );
  await club.addMember({ name: 'Tom Becker' });
  const page = await openApp(await club.addMember({ name: 'Maya Chen' }), { path: '/book' });

  await getOpenSlot(page, 'Padel 1, 10:00 AM').click();
  await getButton(page, 'Add friends').click();
  for (const { name } of friends) await getButton(page, `Add ${name}`).click();

  await expect(getButton(page, 'Add Tom Becker')).toBeDisabled();
  await checkScreen(page, 'friend-picker');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Add friends')).toBeDisabled();
  await getButton(page, 'Confirm · $40.00').click();
  await expect(getConfirmationHeading(page)).toBeVisible();

  for (const friend of friends) {
    const friendPage = await openApp(friend);
    await expect(getButton(friendPage, 'Maya invited you')).toBeVisible();
  }
});
