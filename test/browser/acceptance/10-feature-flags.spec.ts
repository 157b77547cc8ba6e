import { createClub } from '../../support/club';
import { expect, test } from '../support/fixtures';
import { getClubSwitcher, switchClub, getTab } from '../support/shell';

test('10. Feature flags', async ({ backend, openApp }) => {
  const clubA = await createClub(backend);
  const clubB = await createClub(backend, { name: 'Lakeside Padel', features: { shop: false } });
  const member = await clubA.addMember();
  await clubB.admit(member);
  const page = await openApp(member);

  await getTab(page, 'Shop').click();
  await switchClub(page, clubB.name);

  await expect(getClubSwitcher(page)).toContainText(clubB.name);
  await expect(getTab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await expect(getTab(page, 'Programs')).toBeVisible();
  await expect(getTab(page, 'Shop')).toBeHidden();

  await page.goto('/shop');
  await expect(getTab(page, 'Home')).toHaveAttribute('aria-selected', 'true');

  await clubB.change({ features: { shop: true, programs: false } });
  await expect(getTab(page, 'Shop')).toBeVisible();
  await expect(getTab(page, 'Programs')).toBeHidden();
});
