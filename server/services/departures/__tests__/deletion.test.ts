import { beforeEach, describe, expect, test } from 'vitest';
import { liveCloseCodes } from '@splitstep/shared/api/values';
import { backendForFile } from '../../../../test/support/backendForFile';
import { buyPack, buyPlan } from '../../../../test/support/catalog';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { snapshotTables } from '../../../../test/support/databaseSnapshot';
import { whileMemberIsLocked } from '../../../../test/support/locks';
import { signInDevice } from '../../../../test/support/player';
import { getEnrollment, joinProgram, SAMPLE_CLUB } from '../../../../test/support/sampleClub';
import { tidyUp } from '../../../jobs/sweeps';
import { auditBooks } from '../../audit/audit';
import { publishStandings } from '../../standings/standings';
import { listDeletionRequests } from '../deletionRequests';
import { eraseAccount } from '../erasure';

const backend = await backendForFile();

let club, ana, ben;
beforeEach(async () => {
  club = await createClub(backend, SAMPLE_CLUB);
  [ana, ben] = await club.addMembers(2, { credit: 100_00 });
});

async function listSupportMails(player) {
  await backend.catchUp();
  const mails = backend.smtp.mailsTo(backend.context().supportEmail);
  return mails.filter(({ text }) => text.includes(player.email));
}

const findDeletionRequest = async (player) =>
  (await listDeletionRequests(backend.context())).find(({ userId }) => userId === player.id);

/** Books a 40.00 court, splits it with `guest`, and pays the guest's 20.00 from credit. */
async function bookWithPaidShare(owner, guest) {
  const { id } = await owner.book({ guestIds: [guest.id] });
  const booking = await owner.call('splitCost', { id, ways: 2 });
  await guest.pay((await guest.call('takeShare', { id })).checkout, 'credit');
  return booking;
}

describe('the deletion preview', () => {
  test('lists each cancellation with its refund, and the remaining balances', async () => {
    await ana.book({ at: '2027-03-01 11:00' });
    await ana.book({ court: 'padel-2' }, 'credit');
    await joinProgram(ana);
    await buyPack(ana);
    await buyPlan(ana);

    expect((await ana.call('previewDeletion')).items).toMatchObject([
      {
        club: { id: club.id, currency: 'USD' },
        bookings: [
          { title: 'Padel 1', refund: { toCard: 20_00, percent: 50 } },
          { title: 'Padel 2', refund: { toCredit: 50_00, percent: 100 } },
        ],
        programs: [{ title: 'Spring league', refund: { toCard: 40_00 } }],
        plans: [{ name: 'Ball machine pass' }],
        packs: [{ name: 'Court 10-pack', remaining: 10 }],
        credit: 50_00,
      },
    ]);
  });

  test("lists the share paid for a friend's booking", async () => {
    const { id, start } = await bookWithPaidShare(ben, ana);

    const [{ shares }] = (await ana.call('previewDeletion')).items;
    expect(shares).toEqual([{ id, title: 'Padel 1', start, amount: 20_00 }]);
  });

  test('omits the share of a cancelled booking', async () => {
    const { id } = await bookWithPaidShare(ben, ana);
    await ben.call('cancelBooking', { id });

    expect((await ana.call('previewDeletion')).items).toMatchObject([{ shares: [] }]);
  });

  test('includes a club that the player has left only if a balance remains', async () => {
    await (await (await createClub(backend)).admit(ana)).call('leaveClub');
    await ana.call('leaveClub');

    expect((await ana.call('previewDeletion')).items).toMatchObject([{ credit: 100_00 }]);
  });
});

describe('a deletion request', () => {
  test('cancels upcoming bookings under the policy', async () => {
    await ana.book({ at: '2027-03-01 11:00' });
    await ana.book();
    await ana.call('requestDeletion');
    await backend.catchUp();

    expect(backend.processor.books(club.id).refunded.sort()).toEqual([20_00, 40_00]);
    expect((await ben.book()).status).toBe('confirmed');
  });

  test('refunds the share that a friend paid', async () => {
    await bookWithPaidShare(ana, ben);
    expect(await ben.credit()).toBe(80_00);

    await ana.call('requestDeletion');
    expect(await ben.credit()).toBe(100_00);
  });

  test('does not cancel a booking that has started', async () => {
    const { id } = await ana.book({ guestIds: [ben.id] });
    await backend.travel(club.at('2027-03-03 10:30'));
    await ana.call('requestDeletion');

    expect((await ben.call('getBooking', { id })).status).toBe('confirmed');
  });

  test("declines invitations to other players' bookings", async () => {
    const { id } = await ben.book({ guestIds: [ana.id] });
    await ana.call('requestDeletion');

    expect((await ben.call('getBooking', { id })).guests).toMatchObject([{ status: 'declined' }]);
  });

  test('offers the enrollment to the next player on the waitlist', async () => {
    await joinProgram(ana);
    await joinProgram(ben);
    await ana.call('requestDeletion');

    expect((await getEnrollment(ben)).status).toBe('offered');
  });

  test('signs out every device, including open sockets', async () => {
    const secondDevice = await signInDevice(backend, ana.id);
    const { closed } = await ana.watch();
    await secondDevice.call('requestDeletion');

    expect(await closed).toBe(liveCloseCodes.unauthenticated);
    const calls = [
      ana.call('getMe'),
      secondDevice.call('getMe'),
      ana.call('refreshTokens', ana.tokens),
    ];
    expect(await outcomes(calls)).toEqual(Array(3).fill('unauthenticated'));
  });

  test('mails support the balances that remain after the refunds', async () => {
    await buyPack(ana);
    await ana.book({}, 'credit');
    await ana.book({ court: 'padel-2' }, 'pack');
    await ana.call('requestDeletion');

    const [mail] = await listSupportMails(ana);
    expect(mail.text).toContain('Harbor Racket Club: $100.00 credit');
    expect(mail.text).toContain('Harbor Racket Club: Court 10-pack, sessions left: 10');
  });

  test('mails support a paid share that may still be refunded', async () => {
    await bookWithPaidShare(ben, ana);
    await ana.call('requestDeletion');

    const [mail] = await listSupportMails(ana);
    expect(mail.text).toContain('Harbor Racket Club: $20.00 share of Padel 1');
  });

  test('is idempotent', async () => {
    await ana.call('requestDeletion');
    await backend.travel({ days: 5 });
    await (await signInDevice(backend, ana.id)).call('requestDeletion');

    expect((await findDeletionRequest(ana)).erasesAt).toBe('2027-03-31T14:00:00.000Z');
    expect(await listSupportMails(ana)).toHaveLength(1);
  });

  test('rejects a booking that was authorized just before it committed', async () => {
    await ana.book({}, 'credit');
    let results;
    await whileMemberIsLocked(backend, ana, async (untilWaiting) => {
      const deletion = ana.call('requestDeletion');
      await untilWaiting(1);
      results = outcomes([deletion, ana.hold({ court: 'padel-2' })]);
      await untilWaiting(2);
    });

    expect(await results).toEqual(['deletion_requested', 'ok']);
  });

  test('blocks club access after a new sign-in', async () => {
    await ana.call('requestDeletion');
    const device = await signInDevice(backend, ana.id);

    const calls = [device.call('getWallet', { clubId: club.id }), club.admit(device)];
    expect(await outcomes(calls)).toEqual(['deletion_requested', 'deletion_requested']);
  });

  test('can be withdrawn, which restores access and leaves auto-renew off', async () => {
    await buyPlan(ana);
    await ana.call('requestDeletion');
    const device = await signInDevice(backend, ana.id);

    expect((await device.call('withdrawDeletion')).deletionRequestedAt).toBeNull();
    expect(await device.call('getWallet', { clubId: club.id })).toMatchObject({
      credit: 100_00,
      subscriptions: [{ autoRenew: false }],
    });
  });
});

describe('erasure', () => {
  async function sweepAfter(duration) {
    backend.clock.advance(duration);
    await tidyUp(backend.context());
  }

  const readEmail = async ({ id }) =>
    (await backend.db.selectFrom('users').select('email').where('id', '=', id).execute())[0].email;

  test('runs exactly 30 days after the request', async () => {
    await ana.call('requestDeletion');

    await sweepAfter({ days: 30, seconds: -1 });
    expect(await readEmail(ana)).toBe(ana.email);
    await sweepAfter({ seconds: 1 });
    expect(await readEmail(ana)).toBeNull();
    expect(await findDeletionRequest(ana)).toBeUndefined();
  });

  test('skips a withdrawn request', async () => {
    await ana.call('requestDeletion');
    await (await signInDevice(backend, ana.id)).call('withdrawDeletion');
    await sweepAfter({ days: 31 });

    expect(await readEmail(ana)).toBe(ana.email);
  });

  test('leaves no personal data in any table', async () => {
    const profile = { name: 'Zenobia Quill', phone: '+1 555 010 7788' };
    const [note, deviceToken] = ['Ask for Zen at the desk', 'zen-device-token'];
    await ana.call('updateMe', profile);
    await ana.call('updateNotificationPref', { deviceToken, devicePlatform: 'ios' });
    await buyPlan(ana);
    const [{ providerRef }] = (await ana.call('listPayments')).items;
    const playedBooking = await ana.book({ at: '2027-03-01 10:00', guestIds: [ben.id] }, 'credit');
    await ana.call('openGame', { id: playedBooking.id, level: 'any', note });
    await backend.travel(playedBooking.end);
    await ana.hold({ court: 'padel-2' }, { key: 'own-reply' });
    await ben.hold({ guestIds: [ana.id] }, { key: 'reply-naming-a-guest' });
    await publishStandings(
      club.context(),
      'league',
      `name,played,won,lost,points\n${profile.name},1,1,0,3`,
    );
    await ana.call('requestCode', { email: ana.email });

    const personalData = [
      ana.email,
      profile.name,
      profile.phone,
      note,
      deviceToken,
      `card_${providerRef}`,
    ];
    async function findStoredPersonalData() {
      const tables = [await snapshotTables(backend.db), await snapshotTables(backend.db, 'pgboss')];
      return personalData.filter((value) => JSON.stringify(tables).includes(value));
    }
    expect(await findStoredPersonalData()).toEqual(personalData);

    await ana.call('requestDeletion');
    await backend.catchUp();
    await eraseAccount(backend.context(), ana.id);
    expect(await findStoredPersonalData()).toEqual([]);
  });

  test('leaves no address in a support mail that is still queued', async () => {
    await ana.call('requestDeletion');

    await eraseAccount(backend.context(), ana.id);

    expect(JSON.stringify(await snapshotTables(backend.db, 'pgboss'))).not.toContain(ana.email);
  });

  test('stops friends from paying a share to the erased owner', async () => {
    const { id, end } = await ana.book({ guestIds: [ben.id] });
    await ana.call('splitCost', { id, ways: 2 });
    await backend.travel(end);
    await eraseAccount(backend.context(), ana.id);

    await expect(ben.call('takeShare', { id })).rejects.toMatchObject({ code: 'no_share_due' });
  });

  test('keeps the financial rows, and the audit stays clean', async () => {
    await buyPack(ana);
    await ana.book({}, 'credit');
    await joinProgram(ana);
    await ana.call('requestDeletion');
    const { payments, refunds, credit_entries, packs } = await snapshotTables(backend.db);
    await eraseAccount(backend.context(), ana.id);

    expect(await snapshotTables(backend.db)).toMatchObject({
      payments,
      refunds,
      credit_entries,
      packs,
    });
    const findings = await auditBooks(backend.context());
    expect(findings.filter((finding) => finding.club === club.slug)).toEqual([]);
  });

  test('redacts only the full name in standings', async () => {
    await ana.call('updateMe', { name: 'Ana Ruiz' });
    const csv = 'name,played,won,lost,points\nANA RUÍZ / Ben Cole,1,1,0,3\nMariana Ruiz,1,0,1,0';
    await publishStandings(club.context(), 'league', csv);
    await eraseAccount(backend.context(), ana.id);

    const [{ id }] = (await ben.call('listPrograms')).items;
    const { items } = await ben.call('listStandings', { id });
    expect(items.map((row) => row.participantName)).toEqual(['— / Ben Cole', 'Mariana Ruiz']);
  });

  test("keeps another player's retry idempotent", async () => {
    const holdSlot = () => ben.hold({ guestIds: [ana.id] }, { key: 'retry' });
    const { booking } = await holdSlot();
    await eraseAccount(backend.context(), ana.id);

    expect((await holdSlot()).booking).toMatchObject({ id: booking.id, guests: [{ name: '' }] });
  });

  test('cancels upcoming bookings when no request preceded it', async () => {
    await ana.book();
    await eraseAccount(backend.context(), ana.id);
    await backend.catchUp();

    expect(backend.processor.books(club.id).refunded).toEqual([40_00]);
  });

  test('frees the address for a new, empty account', async () => {
    const { email } = ana;
    await eraseAccount(backend.context(), ana.id);
    await ana.call('requestCode', { email });
    const { user } = await ana.call('verifyCode', { email, code: backend.smtp.latestCode(email) });

    expect(user).toMatchObject({ name: '', deletionRequestedAt: null });
    expect(user.id).not.toBe(ana.id);
  });
});
