import { publishStandings } from '../../server/services/standings/standings';
import { createClub } from '../support/club';
import { CLINIC, createClinic, programAt } from '../support/programs';
import { expect, test } from './support/fixtures';
import { expectAccessible, snap } from './support/looks';

const LEAGUE = {
  key: 'league',
  kind: 'league',
  title: 'Winter Padel League',
  sport: 'padel',
  description: 'Doubles, all levels.',
  capacity: 3,
  price: 120,
  start: '2027-02-03',
  end: '2027-03-24',
  sessions: [{ days: ['wed'], from: '19:00', to: '21:00', courts: ['padel-2'] }],
};
const STANDINGS_HEADER = 'participant,played,won,lost,points';

test('a player enrolls from the Programs tab and finds the program under Me', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend, { programs: [CLINIC, LEAGUE] });
  const member = await club.addMember({ credit: 50_00 });
  const page = await openApp(member, { path: '/programs' });
  const leagueCard = page.getByRole('button', { name: 'Winter Padel League' });
  await expect(leagueCard).toContainText('4 of 8 sessions left · $120.00');
  await expectAccessible(page);
  await snap(page, 'programs');

  await page.getByRole('radio', { name: 'Clinics' }).click();
  await expect(leagueCard).toBeHidden();
  await page.getByRole('button', { name: 'Third-shot clinic' }).click();
  await page.getByRole('button', { name: 'Enroll · $40.00' }).click();
  await page.getByRole('button', { name: 'Confirm · $40.00' }).click();

  await expect(page.getByText("You're enrolled")).toBeVisible();
  expect(await member.credit()).toBe(10_00);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByText('Enrolled · Next: Mar 10, 6:00 PM')).toBeVisible();
  await snap(page, 'me-programs');
});

test('withdrawing shows the refund again if it has fallen since the preview', async ({
  backend,
  openApp,
}) => {
  const { club, clinic, members } = await createClinic(backend, { players: 1 });
  backend.clock.set(club.at('2027-03-09 17:59'));
  const page = await openApp(members[0], { path: `/programs/${clinic.id}` });
  await page.getByRole('button', { name: 'Withdraw' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('$40.00');
  await expectAccessible(page);

  backend.clock.advance({ minutes: 2 });
  await sheet.getByRole('button', { name: 'Yes, withdraw' }).click();

  await expect(sheet).toContainText('The refund has changed');
  await expect(sheet).toContainText('$20.00');
  await snap(page, 'withdraw-sheet');
  await sheet.getByRole('button', { name: 'Yes, withdraw' }).click();
  await expect(page.getByRole('button', { name: 'Enroll · $40.00' })).toBeVisible();
  await backend.catchUp();
  expect(backend.processor.books(club.id).refunded).toEqual([2000]);
});

test('the waitlist position changes on an open screen', async ({ backend, openApp }) => {
  const { club, clinic, members } = await createClinic(backend, { players: 2 });
  const page = await openApp(await club.addMember(), { path: `/programs/${clinic.id}` });
  await page.getByRole('button', { name: 'Join waitlist' }).click();
  await expect(page.getByText("You're #2 on the waitlist")).toBeVisible();
  await snap(page, 'program-waitlisted');

  await clinic.withdraw(members[1]);

  await expect(page.getByText("You're #1 on the waitlist")).toBeVisible();
});

test('declining an offer passes it to the next player', async ({ backend, openApp }) => {
  const { clinic, members } = await createClinic(backend, { players: 3 });
  const [enrolled, first, second] = members;
  await clinic.withdraw(enrolled);
  const page = await openApp(first, { path: `/programs/${clinic.id}` });

  await page.getByRole('button', { name: 'Decline' }).click();
  await snap(page, 'decline-sheet');
  await page.getByRole('button', { name: 'Yes, decline' }).click();

  await expect(page.getByRole('button', { name: 'Join waitlist' })).toBeVisible();
  expect(await clinic.statuses([first, second])).toEqual(['withdrawn', 'offered']);
});

test('a player who loses the last spot while paying is waitlisted and not charged', async ({
  backend,
  openApp,
}) => {
  const { club, clinic } = await createClinic(backend);
  const [player, competitor] = await club.addMembers(2, { credit: 40_00 });
  const page = await openApp(player, { path: `/programs/${clinic.id}` });
  await page.getByRole('button', { name: 'Enroll · $40.00' }).click();

  await clinic.join(competitor);
  await page.getByRole('button', { name: 'Confirm · $40.00' }).click();

  await expect(page.getByText('The last spot was just taken')).toBeVisible();
  await expect(page.getByText("You're #1 on the waitlist")).toBeVisible();
  expect(await player.credit()).toBe(40_00);
});

test('the standings change on an open screen', async ({ backend, openApp }) => {
  const club = await createClub(backend, { programs: [LEAGUE] });
  const league = await programAt(club, LEAGUE.key);
  const member = await club.addMember({ name: 'Maya Chen' });
  await league.join(member);
  const publishRows = (...rows) =>
    publishStandings(club.context(), LEAGUE.key, [STANDINGS_HEADER, ...rows].join('\n'));
  await publishRows('Chen / Okafor,6,5,1,14', 'Glass Wall,6,4,2,12');
  const page = await openApp(member, { path: `/programs/${league.id}` });
  const rows = page.getByRole('listitem');
  await expect(rows).toContainText(['Chen / Okafor', 'Glass Wall']);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await publishRows('Chen / Okafor,7,5,2,14', 'Glass Wall,7,5,2,15', 'Bandeja Bros,7,1,6,4');

  await expect(rows).toContainText(['Glass Wall', 'Chen / Okafor', 'Bandeja Bros']);
  await expect(rows.first()).toHaveAccessibleName(
    'Rank 1, Glass Wall, played 7, won 5, lost 2, points 15',
  );
  await expectAccessible(page);
  await snap(page, 'league');
});

test("a link to another club's program leads back to Home", async ({ backend, openApp }) => {
  const { clinic } = await createClinic(backend);
  const nonMember = await (await createClub(backend)).addMember();
  const page = await openApp(nonMember, { path: `/programs/${clinic.id}` });

  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect(page).toHaveURL('/');
});
