import { announce } from '../../server/services/announcements/announcements';
import { createClub } from '../support/club';
import { createClinic } from '../support/programs';
import { expect, test } from './support/fixtures';
import { expectAccessible, snap } from './support/looks';
import { relaunchApp, tapPush, waitForDeviceToken } from './support/push';

const OFFER = {
  kind: 'offer',
  title: '20% off restrings',
  body: 'At the desk, until Sunday.',
} as const;

/** The app is open at Harbor, and its player has just been offered a place at Lakeside. */
async function createOfferAtOtherClub(backend, openApp) {
  const harbor = await createClub(backend);
  const member = await harbor.addMember();
  const {
    club: lakeside,
    clinic,
    members,
  } = await createClinic(backend, { players: 1 }, { name: 'Lakeside Padel' });
  await clinic.join(await lakeside.admit(member));
  const page = await openApp(member);
  const token = await waitForDeviceToken(page, backend, member.id);
  await clinic.withdraw(members[0]);
  await backend.catchUp();
  return { page, push: backend.push.sentTo(token).at(-1) };
}

test('opening the inbox shows the new notifications and clears the unread dot', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  const friend = await club.addMember({ name: 'Jo Okafor' });
  const page = await openApp(member);
  const bell = page.getByRole('button', { name: 'Inbox' });
  await expect(bell).toHaveAccessibleName('Inbox');

  await friend.book({ guestIds: [member.id] });
  await announce(club.context(), OFFER);
  await expect(bell).toHaveAccessibleName('Inbox, 2 unread');
  await bell.click();

  await expect.poll(async () => (await member.call('listNotifications')).unread).toBe(0);
  await expect(page.getByRole('button', { name: /^New, / })).toContainText([
    '20% off restrings',
    'Jo Okafor invited you to play',
  ]);
  await expectAccessible(page);
  await snap(page, 'inbox');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(bell).toHaveAccessibleName('Inbox');
});

test('a notification toggle is saved on the server', async ({ backend, openApp }) => {
  const member = await (await createClub(backend)).addMember();
  const page = await openApp(member, { path: '/inbox' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await snap(page, 'inbox-empty');
  await page.getByRole('button', { name: 'Notification settings' }).click();

  await page.getByRole('switch', { name: 'Offers' }).click();

  await expect
    .poll(() => member.call('getNotificationPref'))
    .toMatchObject({ reminders: true, waitlist: true, offers: false });
  await expect(page.getByRole('switch', { name: 'Offers', checked: false })).toBeEnabled();
  await expectAccessible(page);
  await snap(page, 'notification-settings');
});

test('an announcement appears on an open Home and opens in full', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const page = await openApp(await club.addMember());
  await expect(page.getByRole('button', { name: 'Inbox' })).toBeVisible();

  await announce(club.context(), OFFER);

  await expect(page.getByRole('heading', { name: 'From the club' })).toBeVisible();
  await snap(page, 'home-announcements');
  await page.getByRole('button', { name: OFFER.title }).click();
  await expect(page.getByText(OFFER.body, { exact: true })).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'announcement');
});

test.describe("another club's notification opens in that club", () => {
  test('from a push, closing the screens of the previous club', async ({ backend, openApp }) => {
    const { page, push } = await createOfferAtOtherClub(backend, openApp);
    await page.goto('/wallet');
    await expect(page.getByRole('heading', { name: 'Wallet' })).toBeVisible();

    await tapPush(page, push);

    await expect(page.getByRole('button', { name: 'Accept spot' })).toBeVisible();
    await snap(page, 'push-switched-club');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: 'switch club' })).toContainText('Lakeside Padel');
  });

  test('from a push that launches the app', async ({ backend, openApp }) => {
    const { page, push } = await createOfferAtOtherClub(backend, openApp);

    await relaunchApp(page, { tappedPush: push });

    await expect(page.getByRole('button', { name: 'Accept spot' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: 'switch club' })).toContainText('Lakeside Padel');
  });

  test('from the inbox', async ({ backend, openApp }) => {
    const { page } = await createOfferAtOtherClub(backend, openApp);
    await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();

    await page.getByRole('button', { name: /A spot opened for you.*Lakeside Padel/ }).click();

    await expect(page.getByRole('button', { name: 'Accept spot' })).toBeVisible();
  });

  test('on the slot sheet, for a freed slot', async ({ backend, openApp }) => {
    const member = await (await createClub(backend)).addMember();
    const lakeside = await createClub(backend, { name: 'Lakeside Padel' });
    await lakeside.admit(member);
    const page = await openApp(member, { path: '/inbox' });
    await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

    await tapPush(page, {
      data: {
        kind: 'slotFreed',
        clubId: lakeside.id,
        subjectId: lakeside.courtId('tennis-1'),
        sport: 'tennis',
        at: lakeside.at('2027-03-03 10:00'),
      },
    });

    await expect(page.getByRole('dialog')).toContainText('Tennis 1');
    await expect(page.getByRole('dialog')).toContainText('10:00');
  });
});

test('a permission denied after the first booking leaves a notice and reminders on Home', async ({
  backend,
  openApp,
}) => {
  const member = await (await createClub(backend)).addMember();
  const page = await openApp(member);
  await relaunchApp(page, { allowsPush: false });
  const getRequestCount = () => page.evaluate(() => device.push.timesAsked);
  await expect(page.getByText('No upcoming play')).toBeVisible();
  expect(await getRequestCount()).toBe(0);

  await member.book({ at: '2027-03-01 18:00' });

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(page.getByRole('button', { name: /^You play in/ })).toContainText(
    'Padel 1 · Today · 6:00 PM',
  );
  expect(await getRequestCount()).toBe(1);
  await expectAccessible(page);
  await snap(page, 'home-permission-denied');
  await page.getByRole('button', { name: 'Manage' }).click();
  await expect(page.getByRole('button', { name: 'Settings', exact: true })).toBeVisible();
  await snap(page, 'notification-settings-denied');
});
