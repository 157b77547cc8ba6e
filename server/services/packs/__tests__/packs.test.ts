import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { buyPack, COURT_PACK } from '../../../../test/support/catalog';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';

const backend = await backendForFile();

async function createPackOwner(packOverrides = {}, scenario = {}) {
  const packs = [{ ...COURT_PACK, ...packOverrides }];
  const club = await createClub(backend, { packs, ...scenario });
  const member = await club.addMember();
  const packId = await buyPack(member);
  const listPacks = async () => (await member.call('getWallet')).packs;
  return { club, member, packId, listPacks };
}

describe('a pack', () => {
  test('starts with all its sessions and expires after its valid days', async () => {
    const { listPacks } = await createPackOwner();

    expect(await listPacks()).toMatchObject([{ remaining: 10, expiresAt: '2027-04-30' }]);
  });

  test('keeps its terms when the club changes the product', async () => {
    const { club, listPacks } = await createPackOwner();

    await club.change({ packs: [{ ...COURT_PACK, sessions: 5, price: 200 }] });

    expect(await listPacks()).toMatchObject([{ sessions: 10, remaining: 10, price: 28_000 }]);
  });

  test('has 8 left and four dated uses after three bookings and one early cancellation', async () => {
    const { member, packId, listPacks } = await createPackOwner();
    const first = await member.book({ at: '2027-03-03 10:00' }, 'pack');
    const second = await member.book({ at: '2027-03-04 10:00' }, 'pack');
    const third = await member.book({ at: '2027-03-05 10:00' }, 'pack');

    await member.call('cancelBooking', { id: second.id });

    const buildUse = (change, { id, start }) => ({
      change,
      createdAt: backend.clock.now(),
      purchase: { subjectId: id, label: 'Padel 1', playAt: start },
    });
    expect(await listPacks()).toMatchObject([{ remaining: 8 }]);
    expect((await member.call('listPackUses', { id: packId })).items).toMatchObject([
      buildUse(1, second),
      buildUse(-1, third),
      buildUse(-1, second),
      buildUse(-1, first),
    ]);
  });

  test('with one session pays for only one of two concurrent bookings', async () => {
    const { member, listPacks } = await createPackOwner({ sessions: 1 });

    const results = await outcomes([
      member.book({ at: '2027-03-03 10:00' }, 'pack'),
      member.book({ at: '2027-03-03 12:00' }, 'pack'),
    ]);

    expect(results).toEqual(['ok', 'pack_not_valid']);
    expect(await listPacks()).toMatchObject([{ remaining: 0 }]);
  });

  test('that expires first is used first', async () => {
    const { member, packId, listPacks } = await createPackOwner();
    backend.clock.advance({ days: 1 });
    const laterPackId = await buyPack(member);

    await member.book({}, 'pack');

    expect(await listPacks()).toMatchObject([
      { id: packId, remaining: 9 },
      { id: laterPackId, remaining: 10 },
    ]);
  });

  test('does not pay for another booking type', async () => {
    const { member } = await createPackOwner();

    await expect(
      member.book({ type: 'ballMachine', court: 'tennis-1' }, 'pack'),
    ).rejects.toMatchObject({ code: 'pack_not_valid' });
  });

  test('does not pay for another member', async () => {
    const { club, packId } = await createPackOwner();
    const otherMember = await club.addMember();
    const { checkout } = await otherMember.hold();

    await expect(
      otherMember.call('payCheckout', { id: checkout.id, method: 'pack', packId }),
    ).rejects.toMatchObject({ code: 'pack_not_valid' });
  });

  test('for a feature that is switched off cannot be bought', async () => {
    const { club, member, listPacks } = await createPackOwner({ appliesTo: 'ballMachine' });
    await club.change({ features: { ballMachine: false } });
    const [{ packProductId }] = await listPacks();

    expect((await member.call('listPackProducts')).items).toEqual([]);
    await expect(member.call('buyPack', { packProductId })).rejects.toMatchObject({
      code: 'feature_off',
    });
  });
});

describe('at 20:00 on 30 June, a Los Angeles pack that expires that day', () => {
  async function createOwnerOnExpiryDate() {
    const { club, member, listPacks } = await createPackOwner(
      { validDays: 121 },
      { timezone: 'America/Los_Angeles' },
    );
    expect(await listPacks()).toMatchObject([{ expiresAt: '2027-06-30' }]);
    backend.clock.set(club.at('2027-06-30 20:00'));
    return member;
  }

  test('pays for play at 21:00', async () => {
    const member = await createOwnerOnExpiryDate();

    expect(await member.book({ at: '2027-06-30 21:00' }, 'pack')).toMatchObject({
      status: 'confirmed',
    });
  });

  test('does not pay for play on 1 July', async () => {
    const member = await createOwnerOnExpiryDate();

    await expect(member.book({ at: '2027-07-01 07:00' }, 'pack')).rejects.toMatchObject({
      code: 'pack_not_valid',
    });
  });
});
