import { buyPack, CATALOG } from '../../support/catalog';
import { createClub } from '../../support/club';
import { checkScreen, getButton } from '../support/booking';
import { expect, test } from '../support/fixtures';

test('cancelling a pack booking 48 h ahead returns its session', async ({ backend, openApp }) => {
  const club = await createClub(backend, { ...CATALOG, policy: { cancelHours: 24 } });
  const member = await club.addMember();
  await buyPack(member);
  await member.book({ at: '2027-03-03 09:00' }, 'pack');
  const page = await openApp(member, { path: '/wallet' });

  await getButton(page, 'Court 10-pack, 9 left').click();
  await getButton(page, 'Padel 1').click();
  await getButton(page, 'Cancel booking').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Returned to your pack');
  await sheet.getByRole('button', { name: 'Cancel booking' }).click();
  await expect(page.getByText('Back in your pack')).toBeVisible();
  await getButton(page, /^Back$/).click();

  await expect(page.getByText('10 of 10 left')).toBeVisible();
  await expect(getButton(page, 'Returned Mar 1')).toBeVisible();
  await checkScreen(page, 'pack');
});
