import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addMinutes } from '@splitstep/shared/utils/instant';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { waitForBlockedQueries } from '../../../../test/support/locks';
import { transact } from '../../core/transaction';
import { claimTime, keepHeldTime, listClaims, lockResources, releaseTime } from '../claims';

const backend = await backendForFile();

function anHour(
  club,
  { courts = ['padel-1'], at = '10:00', holderId = randomUUID(), held = false } = {},
) {
  const start = club.at(`2027-03-03 ${at}`);
  const expiresAt = held ? addMinutes(backend.clock.now(), 5) : null;
  return {
    resourceIds: courts.map(club.courtId),
    start,
    end: addMinutes(start, 60),
    holderId,
    kind: 'booking',
    expiresAt,
  };
}

const take = (club, claim) => transact(club.context(), (tx) => claimTime(tx, claim));

test('of many claims at once on shared ground, in any order, one wins', async () => {
  const club = await createClub(backend);
  const orders = [
    ['padel-1', 'padel-2'],
    ['padel-2', 'padel-1'],
  ];

  const claims = Array.from({ length: 40 }, (_, at) =>
    take(club, anHour(club, { courts: orders[at % 2] })),
  );

  expect(await outcomes(claims)).toEqual(['ok', ...Array(39).fill('slot_taken')]);
});

test('a claim takes all of its resources or none', async () => {
  const club = await createClub(backend);
  await take(club, anHour(club, { courts: ['padel-2'], at: '10:30' }));

  await expect(take(club, anHour(club, { courts: ['padel-1', 'padel-2'] }))).rejects.toThrow(
    'slot_taken',
  );

  expect(await listClaims(backend.context(), anHour(club))).toEqual([]);
});

test('a lapsed hold is free before any sweep, and a slower clock cannot keep a part of it', async () => {
  const club = await createClub(backend);
  const hold = anHour(club, { courts: ['padel-1', 'padel-2'], held: true });
  await take(club, hold);
  backend.clock.advance({ minutes: 5 });

  expect(await listClaims(backend.context(), hold)).toEqual([]);
  await take(club, anHour(club));
  backend.clock.advance({ seconds: -1 });

  await expect(transact(club.context(), (tx) => keepHeldTime(tx, hold.holderId))).rejects.toThrow(
    'hold_expired',
  );
});

test('a holder may overlap itself, and grids hear what it keeps when it lets a part go', async () => {
  const club = await createClub(backend);
  const firm = anHour(club);
  const held = anHour(club, { at: '10:30', holderId: firm.holderId, held: true });
  await take(club, firm);
  await take(club, held);
  const { events } = await (await club.addMember()).watch();

  await transact(club.context(), (tx) => releaseTime(tx, firm.holderId, 'held'));

  await expect
    .poll(() => events.filter(({ type }) => type === 'slots'))
    .toMatchObject([
      {
        changes: [
          { start: held.start, kind: null },
          { start: firm.start, kind: 'booking' },
        ],
      },
    ]);
});

test('a hold that is paid just before it expires is announced to grids again', async () => {
  const club = await createClub(backend);
  const hold = anHour(club, { held: true });
  await take(club, hold);
  backend.clock.advance({ minutes: 4, seconds: 59 });

  const signals = await transact(club.context(), async (tx) => {
    await keepHeldTime(tx, hold.holderId);
    return tx.signals;
  });

  const { resourceIds, start, end } = hold;
  expect(signals).toMatchObject([
    { event: { type: 'slots', changes: [{ resourceIds, start, end, kind: 'booking' }] } },
  ]);
});

test('a claim judged by an outdated club setup is refused', async () => {
  const club = await createClub(backend);
  const outdated = club.context();
  await club.change({ hours: [] });

  await expect(transact(outdated, (tx) => claimTime(tx, anHour(club)))).rejects.toThrow(
    'club_changed',
  );
});

test('a claim is refused if the club setup changes while it waits for the lock', async () => {
  const club = await createClub(backend);
  let pendingOutcomes;

  await transact(club.context(), async (tx) => {
    await lockResources(tx, [club.courtId('padel-1')]);
    pendingOutcomes = outcomes([take(club, anHour(club))]);
    await waitForBlockedQueries(backend);
    await tx.db
      .updateTable('clubs')
      .set({ revision: randomUUID() })
      .where('id', '=', club.id)
      .execute();
  });

  expect(await pendingOutcomes).toEqual(['club_changed']);
});

test("the database refuses a claim on another club's court", async () => {
  const [club, other] = [await createClub(backend), await createClub(backend)];

  await expect(take(club, anHour(other))).rejects.toThrow('foreign key');
});
