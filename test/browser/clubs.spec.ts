import { createClub } from '../support/club';
import { expect, test } from './support/fixtures';
import { expectAccessible, snap } from './support/looks';
import { getClubSwitcher } from './support/shell';

async function leaveClub(page) {
  await page.getByRole('button', { name: 'Leave this club' }).click();
  await page.getByRole('button', { name: 'Leave club' }).click();
}

test('a player finds a second club by name and joins it', async ({ backend, openApp }) => {
  const firstClub = await createClub(backend);
  const secondClub = await createClub(backend, { name: 'Pádel Norte', listed: true });
  const page = await openApp(await firstClub.addMember());

  await getClubSwitcher(page).click();
  await expect(page.getByRole('radio', { name: firstClub.name })).toBeInViewport();
  await expectAccessible(page);
  await snap(page, 'club-switcher');
  await page.getByRole('button', { name: 'Join another club' }).click();
  await snap(page, 'clubs');
  await page.getByRole('searchbox').fill('no such club');
  await expect(page.getByText('No club found')).toBeVisible();
  await page.getByRole('searchbox').fill('padel nor');
  await page.getByRole('button', { name: `Join ${secondClub.name}` }).click();

  await expect(getClubSwitcher(page)).toContainText(secondClub.name);
});

test('leaving the only club opens the club picker', async ({ backend, openApp }) => {
  const club = await createClub(backend, {
    contact: { address: '1 Quay Street', phone: '+1 555 0100', email: 'desk@harbor.example' },
  });
  const member = await club.addMember();
  const page = await openApp(member, { path: '/club-info' });
  await expect(
    page.getByText('Full refund up to 24 h before the start, and 50% after that.'),
  ).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'club-info');

  await leaveClub(page);

  await expect(page.getByText('Join your first club')).toBeVisible();
  expect((await member.call('listMyClubs')).items).toEqual([]);
});

test('a player with an upcoming booking is told why they cannot leave', async ({
  backend,
  openApp,
}) => {
  const member = await (await createClub(backend)).addMember();
  await member.book();
  const page = await openApp(member, { path: '/club-info' });

  await leaveClub(page);

  await expect(page.getByRole('alert')).toContainText(
    'You can leave once you have nothing coming up',
  );
  await expectAccessible(page);
  expect((await member.call('listMyClubs')).items).toHaveLength(1);
});

test('an animated sheet closes by swipe, backdrop or button', async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember();
  const page = await openApp(member, { reducedMotion: 'no-preference' });
  const title = page.getByText('Your clubs');

  async function swipeDown() {
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 8 });
    await page.mouse.up();
  }
  const pressClose = () => page.getByRole('button', { name: 'Close' }).click();
  const tapBackdrop = () => page.mouse.click(195, 150);

  for (const closeSheet of [swipeDown, tapBackdrop, pressClose]) {
    await getClubSwitcher(page).click();
    await title.hover();
    await closeSheet();
    await expect(title).toHaveCount(0);
  }
});
