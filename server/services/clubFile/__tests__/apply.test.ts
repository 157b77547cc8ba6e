import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { createClinic } from '../../../../test/support/programs';
import { closeCourts } from '../../closures/close';
import { loadClub } from '../../clubs/setup';
import { applyClubFile } from '../apply';

const backend = await backendForFile();
const applyText = (text, options) => applyClubFile(backend.context(), text, options);
const loadSetup = ({ clubId }) => loadClub(backend.context(), clubId);
const readExample = (slug) =>
  readFileSync('docs/example-club.yaml', 'utf8').replace(/lakeside$|LAKESIDE7/gm, slug);

const buildCourt = (key) => ({ key, name: key, sport: 'padel', capacity: 4, ratePerHour: 40 });
const buildProducts = (variants) => [
  { key: 'tee', name: 'Tee', category: 'Apparel', price: 25, variants },
];

test("the manual's example applies, and changes nothing the second time", async () => {
  const first = await applyText(readExample('twice'));
  const setup = await loadSetup(first);

  expect(first.changes).toEqual(
    expect.arrayContaining(['Added club twice', 'Added court east', 'Added program spring-league']),
  );
  expect(await applyText(readExample('twice'))).toEqual({ clubId: first.clubId, changes: [] });
  expect(await loadSetup(first)).toEqual(setup);
});

test('a dry run lists the same changes as a real run without saving them', async () => {
  const setup = await loadSetup(await applyText(readExample('dry')));
  const edited = readExample('dry')
    .replace('cancelHours: 24', 'cancelHours: 12')
    .replace('ratePerHour: 36.00', 'ratePerHour: 38')
    .replace(/.*VISOR-NVY.*/, '')
    .replace('capacity: 12', 'capacity: 14');
  const changes = [
    'Changed the club: cancelHours 24 → 12',
    'Changed court padel: ratePerHour $36.00 → $38.00',
    'Retired variant VISOR-NVY',
    'Changed program spring-league: capacity',
  ];

  const dryRun = await applyText(edited, { dryRun: true });
  expect(dryRun.changes).toEqual(changes);
  expect(await loadSetup(dryRun)).toEqual(setup);
  expect((await applyText(edited)).changes).toEqual(changes);
  expect((await loadSetup(dryRun)).revision).not.toBe(setup.revision);
});

test('two concurrent applies of a new club create one club', async () => {
  const [first, second] = await Promise.all([
    applyText(readExample('race')),
    applyText(readExample('race')),
  ]);

  expect(first.clubId).toBe(second.clubId);
  expect([first.changes, second.changes]).toContainEqual([]);
});

const listCourtIds = async (member) => (await member.call('listCourts')).items.map(({ id }) => id);

test('a removed court is hidden, and its past bookings stay readable', async () => {
  const club = await createClub(backend);
  const ana = await club.addMember();
  const { id } = await ana.book({ court: 'padel-1' });
  await backend.travel({ days: 3 });

  await club.change({ courts: [buildCourt('padel-2')] });

  expect(await listCourtIds(ana)).toEqual([club.courtId('padel-2')]);
  expect(await ana.call('getBooking', { id })).toMatchObject({ courtName: 'Padel 1' });
});

test('a restored court keeps its id', async () => {
  const club = await createClub(backend);
  const ana = await club.addMember();
  const originalId = club.courtId('padel-1');
  await club.change({ courts: [] });

  await club.change({ courts: [buildCourt('padel-1')] });

  expect(await listCourtIds(ana)).toEqual([originalId]);
});

test('open apps receive a live event for a change', async () => {
  const club = await createClub(backend);
  const ana = await club.addMember();
  const live = await ana.watch();

  await club.change({ name: 'Harbor Padel' });

  await expect.poll(() => live.events.flatMap((event) => event.topics)).toContain('club');
});

test("a later apply does not reset stock, even if the SKU's letter case differs", async () => {
  const club = await createClub(backend, {
    products: buildProducts([{ sku: 'TEE-M', label: 'M', stock: 3 }]),
  });
  const ana = await club.addMember();
  await ana.pay((await ana.call('createOrder', { lines: [{ sku: 'TEE-M', qty: 1 }] })).checkout);

  await club.change({ products: buildProducts([{ sku: 'tee-m', label: 'Medium', stock: 9 }]) });

  expect((await ana.call('listProducts')).items[0].variants).toEqual([
    { sku: 'TEE-M', label: 'Medium', stock: 2 },
  ]);
});

test("a closed court stays closed during a removed program's session", async () => {
  const { club } = await createClinic(backend);
  const ana = await club.addMember();
  await closeCourts(club.context(), {
    courtIds: [club.courtId('padel-1')],
    start: club.at('2027-03-10 17:00'),
    end: club.at('2027-03-10 21:00'),
  });

  await club.change({ programs: [] });

  await expect(ana.hold({ at: '2027-03-10 18:00' })).rejects.toMatchObject({ code: 'slot_taken' });
});

test('a retired plan stops renewing', async () => {
  const plans = [{ key: 'gold', name: 'Gold', price: 30, period: 'month' }];
  const club = await createClub(backend, { plans });
  const ana = await club.addMember();
  const [plan] = (await ana.call('listPlans')).items;
  await ana.pay((await ana.call('subscribe', { planId: plan.id })).checkout);

  await club.change({ plans: [] });

  expect((await ana.call('getWallet')).subscriptions).toMatchObject([
    { status: 'active', autoRenew: false },
  ]);
});

test('the currency can change only before the first ledger entry', async () => {
  const club = await createClub(backend);
  await club.change({ policy: { currency: 'EUR' } });
  await club.addMember({ credit: 100 });

  await expect(club.change({ policy: { currency: 'GBP' } })).rejects.toThrow(
    /^Line \d+: currency cannot change, since money has moved in EUR$/,
  );
});

test("another club's join code is refused", async () => {
  const { joinCode, slug } = await createClub(backend);

  await expect(createClub(backend, { joinCode: joinCode.toLowerCase() })).rejects.toThrow(
    `Line 2: joinCode ${joinCode} already belongs to the club ${slug}`,
  );
});
