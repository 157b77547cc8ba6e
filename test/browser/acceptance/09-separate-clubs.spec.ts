import { createClub } from '../../support/club';
import { getButton, getOpenSlot } from '../support/booking';
import { expect, test } from '../support/fixtures';
import { getTab, switchClub } from '../support/shell';

test("switching clubs shows only that club's credit and courts", async ({ backend, openApp }) => {
  const clubA = await createClub(backend);
  const clubB = await createClub(backend, {
    name: 'Hillside Padel',
    courts: [{ key: 'centre', name: 'Centre', sport: 'padel', capacity: 4, ratePerHour: 30 }],
  });
  const member = await clubA.addMember({ credit: 1000 });
  await clubB.admit(member);
  const page = await openApp(member);
  await expect(getButton(page, '$10.00 credit')).toBeVisible();
  await getTab(page, 'Book').click();
  await expect(getOpenSlot(page, 'Padel 1, 10:00 AM')).toBeVisible();

  await switchClub(page, 'Hillside Padel');

  await expect(getOpenSlot(page, 'Centre, 10:00 AM')).toBeVisible();
  await expect(getButton(page, /^Padel \d/)).toHaveCount(0);
  await getTab(page, 'Home').click();
  await expect(getButton(page, '$0.00 credit')).toBeVisible();
});
