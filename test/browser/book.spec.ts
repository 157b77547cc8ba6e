import { createClub } from '../support/club';
import { checkScreen, getButton, getConfirmationHeading, getOpenSlot } from './support/booking';
import { expect, test } from './support/fixtures';
import { getTab } from './support/shell';

test('a club without courts says so', async ({ backend, openApp }) => {
  const club = await createClub(backend, { courts: [] });
  const page = await openApp(await club.addMember(), { path: '/book' });

  await expect(
    page.getByRole('heading', { name: "This club hasn't published courts yet" }),
  ).toBeVisible();
});

test("a lesson is booked at the coach's rate", async ({ backend, openApp }) => {
  const club = await createClub(backend, {
    coaches: [{ key: 'ines', name: 'Inés Vidal', sports: ['padel', 'tennis'], ratePerHour: 70 }],
  });
  const member = await club.addMember();
  const page = await openApp(member, { path: '/book' });

  await getTab(page, 'Lessons').click();
  await expect(getButton(page, 'Inés Vidal')).toContainText('$70 an hour');
  await checkScreen(page, 'coaches');
  await getButton(page, 'Inés Vidal').click();
  await expect(getButton(page, '10:00 AM')).toBeVisible();
  await checkScreen(page, 'coach-times');
  await getButton(page, '10:00 AM').click();
  await getButton(page, 'Confirm · $70.00').click();

  await expect(getConfirmationHeading(page)).toBeVisible();
  expect((await member.call('listBookings')).items).toMatchObject([
    { type: 'lesson', coachName: 'Inés Vidal', price: 7000 },
  ]);
});

test("a ball machine is booked solo, with the machine's fee", async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const member = await club.addMember({ credit: 5000 });
  const page = await openApp(member, { path: '/book' });

  await getTab(page, 'Ball machine').click();
  await getOpenSlot(page, 'Tennis 1, 10:00 AM').click();
  await expect(page.getByRole('radio', { name: 'Club credit' })).toBeChecked();
  await expect(getButton(page, 'Add friends')).toBeHidden();
  await getButton(page, 'Confirm · $38.00').click();

  await expect(getConfirmationHeading(page)).toBeVisible();
  expect((await member.call('listBookings')).items).toMatchObject([{ type: 'ballMachine' }]);
  expect(await member.credit()).toBe(1200);
});

test('a declined card shows the reason and keeps the hold for a retry', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const otherMember = await club.addMember();
  const page = await openApp(await club.addMember(), { path: '/book' });
  backend.processor.declineNext('Insufficient funds');

  await getOpenSlot(page, 'Padel 1, 10:00 AM').click();
  await getButton(page, 'Confirm · $40.00').click();

  await expect(page.getByRole('alert')).toContainText('Card declined: Insufficient funds');
  await checkScreen(page, 'slot-sheet-declined');
  await expect(otherMember.hold({ at: '2027-03-01 10:00' })).rejects.toMatchObject({
    code: 'slot_taken',
  });
  await getButton(page, 'Confirm · $40.00').click();
  await expect(getConfirmationHeading(page)).toBeVisible();
  expect(backend.processor.books(club.id).charged).toEqual([4000]);
});

test('a restart releases an unpaid hold', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const page = await openApp(await club.addMember(), { path: '/book' });
  backend.processor.declineNext('Insufficient funds');
  await getOpenSlot(page, 'Padel 1, 10:00 AM').click();
  await getButton(page, 'Confirm · $40.00').click();
  await expect(page.getByRole('alert')).toContainText('Card declined');

  const releaseResponse = page.waitForResponse(/\/release$/);
  await page.reload();
  await releaseResponse;

  await getOpenSlot(page, 'Padel 1, 10:00 AM').click();
  await getButton(page, 'Confirm · $40.00').click();
  await expect(getConfirmationHeading(page)).toBeVisible();
});

test('an open sheet shows "Slot just taken" and keeps its time and duration', async ({
  backend,
  openApp,
}) => {
  const club = await createClub(backend);
  const otherMember = await club.addMember();
  const page = await openApp(await club.addMember(), { path: '/book' });
  await getOpenSlot(page, 'Padel 1, 10:00 AM').click();

  await otherMember.book({ at: '2027-03-01 10:30' });

  await expect(page.getByRole('alert')).toContainText('Slot just taken');
  await expect(page.getByRole('dialog')).toContainText('10:00–11:00 AM');
  await expect(getButton(page, 'Confirm')).toBeHidden();
  await checkScreen(page, 'slot-sheet-taken');
});

test('a Rome club shows Rome time on a phone in Los Angeles', async ({ backend, openApp }) => {
  backend.clock.set('2027-06-08T12:00:00.000Z');
  const club = await createClub(backend, { timezone: 'Europe/Rome' });
  const member = await club.addMember();
  const page = await openApp(member, { path: '/book', timezoneId: 'America/Los_Angeles' });

  await page.getByRole('radio', { name: 'Thursday, June 10' }).click();
  await getOpenSlot(page, 'Padel 1, 9:00 AM').click();
  await getButton(page, 'Confirm · $40.00').click();

  await expect(page.getByText('Thu 10, 9:00 AM')).toBeVisible();
  expect((await member.call('listBookings')).items).toMatchObject([
    { start: '2027-06-10T07:00:00.000Z' },
  ]);
  await getButton(page, 'Done').click();
  await expect(getOpenSlot(page, 'Padel 1, 8:00 AM')).toBeVisible();
  await getTab(page, 'Home').click();
  await expect(getButton(page, 'Thu 10, 9:00 AM')).toBeVisible();
  await getTab(page, 'Me').click();
  await expect(getButton(page, 'Thursday, June 10, 9:00 AM')).toBeVisible();
});

test('Play again books the usual slot in two taps', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const member = await club.addMember();
  await member.book({ at: '2027-03-02 18:00' });
  await member.book({ at: '2027-03-09 18:00' });
  await backend.travel(club.at('2027-03-10 09:00'));
  const page = await openApp(member);

  await getButton(page, 'Tue 16 · 6:00 PM, Padel 1 · your usual').click();
  await getButton(page, 'Confirm · $40.00').click();

  await expect(getConfirmationHeading(page)).toBeVisible();
  expect((await member.call('listBookings')).items).toMatchObject([
    { start: club.at('2027-03-16 18:00') },
  ]);
});

test('the last of 24 courts is reached by scrolling horizontally', async ({ backend, openApp }) => {
  const courts = Array.from({ length: 24 }, (_, index) => ({
    key: `court-${index + 1}`,
    name: `Court ${index + 1}`,
    sport: 'pickleball',
    capacity: 4,
    ratePerHour: 18,
  }));
  const club = await createClub(backend, { courts });
  const page = await openApp(await club.addMember(), { path: '/book' });
  await getOpenSlot(page, 'Court 1, 10:00 AM').hover();

  await page.mouse.wheel(3000, 0);

  await expect(getOpenSlot(page, 'Court 24, 10:00 AM')).toBeInViewport();
  await expect(page.getByText('10 AM', { exact: true })).toBeInViewport();
  await checkScreen(page, 'grid-24-courts');
});
