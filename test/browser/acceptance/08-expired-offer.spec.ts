import { createClinic } from '../../support/programs';
import { expect, test } from '../support/fixtures';
import { snap } from '../support/looks';

test('8. an unpaid offer expires after 12 h and the next player is offered', async ({
  backend,
  openApp,
}) => {
  const { clinic, members } = await createClinic(backend, { players: 3 });
  const [enrolled, first, second] = members;
  await clinic.withdraw(enrolled);
  const firstPage = await openApp(first, { path: `/programs/${clinic.id}` });
  const secondPage = await openApp(second, { path: `/programs/${clinic.id}` });
  await expect(firstPage.getByRole('button', { name: 'Accept spot' })).toBeVisible();
  await expect(secondPage.getByText("You're #1 on the waitlist")).toBeVisible();

  await backend.travel({ hours: 12 });

  await expect(firstPage.getByText('Your offer expired')).toBeVisible();
  await expect(firstPage.getByRole('button', { name: 'Accept spot' })).toBeHidden();
  await expect(secondPage.getByRole('button', { name: 'Accept spot' })).toBeVisible();
  expect(await clinic.statuses([first, second])).toEqual(['expired', 'offered']);
  await snap(firstPage, 'program-offer-expired');
});
