import { beforeEach, describe, expect, test } from 'vitest';
import { liveCloseCodes } from '@splitstep/shared/api/values';
import { backendForFile } from '../../../../test/support/backendForFile';
import { buyPack, buyPlan } from '../../../../test/support/catalog';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { whileMemberIsLocked } from '../../../../test/support/locks';
import { createPlayer } from '../../../../test/support/player';
import { getEnrollment, joinProgram, SAMPLE_CLUB } from '../../../../test/support/sampleClub';
import { barMember, unbarMember } from '../leaving';

const backend = await backendForFile();

let club, ana, ben;
beforeEach(async () => {
  club = await createClub(backend, SAMPLE_CLUB);
  [ana, ben] = await club.addMembers(2, { credit: 100_00 });
});

describe('leaving a club', () => {
  test('revokes access immediately, including open sockets', async () => {
    const { closed } = await ana.watch();
    await ana.call('leaveClub');

    expect(await closed).toBe(liveCloseCodes.notAMember);
    expect((await ana.call('listMyClubs')).items).toEqual([]);
    await expect(ana.call('getWallet')).rejects.toMatchObject({ code: 'not_a_member' });
  });

  test.each([
    ['a booking', () => ana.book()],
    ['an invitation', () => ben.book({ guestIds: [ana.id] })],
    ['a paid enrollment', () => joinProgram(ana)],
  ])('is rejected while %s is upcoming', async (_description, createUpcomingPlay) => {
    await createUpcomingPlay();

    await expect(ana.call('leaveClub')).rejects.toMatchObject({ code: 'still_upcoming' });
    expect((await ana.call('listMyClubs')).items).toHaveLength(1);
  });

  test('is allowed once the last booking has ended', async () => {
    const booking = await ana.book();
    await backend.travel(booking.end);

    await expect(ana.call('leaveClub')).resolves.toEqual({});
  });

  test('keeps credit and packs for a return, with auto-renew off', async () => {
    await buyPack(ana);
    await buyPlan(ana);
    await ana.call('leaveClub');
    await club.admit(ana);

    expect(await ana.call('getWallet')).toMatchObject({
      credit: 100_00,
      packs: [{ remaining: 10 }],
      subscriptions: [{ status: 'active', autoRenew: false }],
    });
  });

  test('releases an unpaid hold', async () => {
    await ana.hold();
    await ana.call('leaveClub');

    expect((await ben.book()).status).toBe('confirmed');
  });

  test('deletes slot alerts', async () => {
    const [start, end] = [club.at('2027-03-03 10:00'), club.at('2027-03-03 12:00')];
    await ana.call('createSlotAlert', { sport: 'padel', start, end });
    await ana.call('leaveClub');
    await club.admit(ana);

    expect((await ana.call('listSlotAlerts')).items).toEqual([]);
  });

  test('removes the player from waitlists', async () => {
    await joinProgram(await club.addMember());
    await joinProgram(ana);
    await joinProgram(ben);
    await ana.call('leaveClub');

    expect((await getEnrollment(ben)).position).toBe(1);
  });

  test('never succeeds together with a concurrent payment for a hold', async () => {
    const { checkout } = await ana.hold();
    let results;
    await whileMemberIsLocked(backend, ana, async (untilWaiting) => {
      const payment = ana.pay(checkout, 'credit');
      await untilWaiting(1);
      results = outcomes([payment, ana.call('leaveClub')]);
      await untilWaiting(2);
    });

    expect([
      ['ok', 'still_upcoming'],
      ['hold_expired', 'ok'],
    ]).toContainEqual(await results);
  });
});

describe('barring a member', () => {
  const getContext = (player) => ({ ...club.context(), userId: player.id });

  test('revokes access immediately and prevents rejoining', async () => {
    const { closed } = await ana.watch();
    await barMember(getContext(ana));

    expect(await closed).toBe(liveCloseCodes.notAMember);
    await expect(ana.call('getWallet')).rejects.toMatchObject({ code: 'not_a_member' });
    await expect(club.admit(ana)).rejects.toMatchObject({ code: 'member_barred' });
  });

  test('refunds upcoming play in full, even inside the late-cancel window', async () => {
    await ana.book({ court: 'padel-2', at: '2027-03-01 11:00' });
    await joinProgram(ana);
    await barMember(getContext(ana));
    await backend.catchUp();

    expect(backend.processor.books(club.id).refunded.sort()).toEqual([40_00, 50_00]);
  });

  test('does not affect their other clubs', async () => {
    const otherMembership = await (await createClub(backend)).admit(ana);
    await otherMembership.book();
    await barMember(getContext(ana));

    expect((await otherMembership.call('listBookings')).items).toHaveLength(1);
  });

  test('can be reversed, with credit intact', async () => {
    await barMember(getContext(ana));
    await unbarMember(getContext(ana));
    await club.admit(ana);

    expect(await ana.credit()).toBe(100_00);
  });

  test('is rejected for a player who never joined', async () => {
    const stranger = await createPlayer(backend);

    await expect(barMember(getContext(stranger))).rejects.toMatchObject({ code: 'not_a_member' });
  });
});
