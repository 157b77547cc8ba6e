import { createClinic } from '../../support/programs';
import { expect, test } from '../support/fixtures';
import { expectAccessible, snap } from '../support/looks';
import { waitForDeviceToken } from '../support/push';

test('7. the first waitlisted player gets a push and an offer, and paying within 12 h enrolls', async ({
  backend,
  openApp,
}) => {
  const { club, clinic, members } = await createClinic(backend, { players: 2 });
  const [enrolled, waitlisted] = members;
  const page = await openApp(waitlisted);
  const token = await waitForDeviceToken(page, backend, waitlisted.id);

  await clinic.withdraw(enrolled);
  await backend.catchUp();

  expect(backend.push.sentTo(token).at(-1)).toMatchObject({
    title: 'A spot opened for you · Harbor Racket Club',
    data: { kind: 'waitlistOffer', subjectId: clinic.id },
  });
  expect(await clinic.statuses([waitlisted])).toEqual(['offered']);
  await expect(page.getByText(/Third-shot clinic · (12:00|11:5\d):\d\d\sleft/)).toBeVisible();
  await snap(page, 'home-offer');

  await backend.travel({ hours: 11 });
  await page.getByRole('button', { name: 'Take it' }).click();
  await expect(page.getByText(/Held for you · (1:00|5\d):\d\d\sleft/)).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'program-offered');

  await page.getByRole('button', { name: 'Accept spot · $40.00' }).click();
  await expect(page.getByRole('radio', { name: 'Card' })).toBeChecked();
  await expectAccessible(page);
  await snap(page, 'enroll-sheet');
  await page.getByRole('button', { name: 'Confirm · $40.00' }).click();

  await expect(page.getByText("You're enrolled")).toBeVisible();
  expect(await clinic.statuses([waitlisted])).toEqual(['enrolled']);
  expect(backend.processor.books(club.id)).toEqual({ charged: [4000, 4000], refunded: [4000] });
});
