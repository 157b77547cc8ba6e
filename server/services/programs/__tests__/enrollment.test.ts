import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClub } from '../../../../test/support/club';
import { createClinic } from '../../../../test/support/programs';

const backend = await backendForFile();

async function enrolled() {
  const { club, clinic, members } = await createClinic(backend, { players: 1 });
  const [ana] = members;
  return { club, clinic, ana, id: (await clinic.enrollmentOf(ana)).id };
}

describe('enrolling', () => {
  test('twice at once leads to one hold, and paying twice at once to one charge', async () => {
    const { club, clinic } = await createClinic(backend, { capacity: 4 });
    const ana = await club.addMember({ credit: 10_000 });
    const enroll = () => ana.call('enroll', { id: clinic.id });

    const [first, second] = await Promise.all([enroll(), enroll()]);
    expect(first).toMatchObject({
      enrollment: { status: 'pending' },
      checkout: { subjectId: clinic.id, amount: 4000, expiresAt: club.at('2027-03-01 09:05') },
    });
    expect(second).toEqual(first);
    await Promise.all([ana.pay(first.checkout, 'credit'), ana.pay(first.checkout, 'credit')]);

    expect(await ana.credit()).toBe(6000);
    expect(await clinic.seenBy(ana)).toMatchObject({
      spotsLeft: 3,
      enrollment: { status: 'enrolled' },
    });
    await expect(enroll()).rejects.toMatchObject({ code: 'already_enrolled' });
  });

  test('again after a lapsed hold is not undone when the old hold is swept', async () => {
    const { club, clinic } = await createClinic(backend);
    const ana = await club.addMember();
    await ana.call('enroll', { id: clinic.id });
    backend.clock.advance({ minutes: 5 });
    expect(await clinic.seenBy(ana)).toMatchObject({ spotsLeft: 1 });

    const { checkout } = await ana.call('enroll', { id: clinic.id });
    await backend.catchUp();
    await ana.pay(checkout);

    expect(await clinic.statuses([ana])).toEqual(['enrolled']);
  });

  test('stays open with the sessions left, and closes when the last one starts', async () => {
    const { club, clinic } = await createClinic(backend, { capacity: 4 });
    const [ana, ben] = await club.addMembers(2);

    backend.clock.set(club.at('2027-03-24 17:59'));
    expect(await clinic.seenBy(ana)).toMatchObject({
      status: 'open',
      sessionCount: 3,
      sessionsLeft: 1,
      nextSessionAt: club.at('2027-03-24 18:00'),
    });
    await clinic.join(ana);

    backend.clock.set(club.at('2027-03-24 18:00'));
    expect(await clinic.seenBy(ben)).toMatchObject({ status: 'closed', nextSessionAt: null });
    await expect(clinic.join(ben)).rejects.toMatchObject({ code: 'enrollment_closed' });
  });

  test("in another club's program finds nothing", async () => {
    const { clinic } = await createClinic(backend);
    const stranger = await (await createClub(backend)).addMember();

    expect(await stranger.call('listPrograms')).toEqual({ items: [] });
    expect(
      await outcomes(
        ['enroll', 'getProgram', 'listStandings'].map((name) =>
          stranger.call(name, { id: clinic.id }),
        ),
      ),
    ).toEqual(Array(3).fill('not_found'));
  });
});

describe('withdrawing', () => {
  test.each([
    ['exactly 24 h before the first session refunds all', '2027-03-09 18:00', 4000],
    ['later refunds the late percentage', '2027-03-09 18:01', 2000],
    ['after the first session frees the place with no refund', '2027-03-11 09:00', 0],
  ])('%s', async (_name, time, amount) => {
    const { club, clinic, ana, id } = await enrolled();
    backend.clock.set(club.at(time));

    const preview = await ana.call('previewWithdrawal', { id });
    const reply = await ana.call('withdraw', { id, expectedRefund: preview.amount });
    await backend.catchUp();

    expect(preview).toMatchObject({ amount, toCard: amount });
    expect(reply).toMatchObject({ enrollment: { status: 'withdrawn' }, refund: preview });
    expect(backend.processor.books(club.id).refunded).toEqual(amount ? [amount] : []);
    expect(await clinic.seenBy(ana)).toMatchObject({ spotsLeft: 1 });
  });

  test('changes nothing if the refund has fallen since the preview', async () => {
    const { club, clinic, ana, id } = await enrolled();
    backend.clock.set(club.at('2027-03-09 18:01'));

    await expect(ana.call('withdraw', { id, expectedRefund: 4000 })).rejects.toMatchObject({
      code: 'refund_changed',
      details: { amount: 2000 },
    });

    await backend.catchUp();
    expect(await clinic.statuses([ana])).toEqual(['enrolled']);
    expect(backend.processor.books(club.id).refunded).toEqual([]);
  });

  test('twice at once refunds once', async () => {
    const { club, ana, id } = await enrolled();
    const withdraw = () => ana.call('withdraw', { id });

    expect(await outcomes([withdraw(), withdraw()])).toEqual(['enrollment_not_active', 'ok']);
    await backend.catchUp();
    expect(backend.processor.books(club.id).refunded).toEqual([4000]);
  });

  test('follows the terms that the place was bought under', async () => {
    const { club, clinic, ana } = await enrolled();
    await club.change({ policy: { cancelHours: 500, refundPercentLate: 0 } });
    expect((await clinic.withdraw(ana)).refund).toMatchObject({ amount: 4000, percent: 100 });
  });

  test('late, enrolling again and withdrawing again refunds the new payment only', async () => {
    const { club, clinic, ana } = await enrolled();
    backend.clock.set(club.at('2027-03-10 09:00'));
    await clinic.withdraw(ana);
    await clinic.join(ana);

    await clinic.withdraw(ana);

    await backend.catchUp();
    expect(backend.processor.books(club.id)).toEqual({
      charged: [4000, 4000],
      refunded: [2000, 2000],
    });
  });
});

test('with programs switched off, a place stays visible and can be given up, and none is sold', async () => {
  const { club, clinic, members } = await createClinic(backend, { players: 2 });
  const [ana, waiting] = members;
  const ben = await club.addMember();
  await club.change({ features: { programs: false } });

  expect((await ana.call('listPrograms')).items).toMatchObject([{ status: 'closed' }]);
  expect(await ben.call('listPrograms')).toEqual({ items: [] });
  await expect(clinic.join(ben)).rejects.toMatchObject({ code: 'feature_off' });
  expect((await clinic.withdraw(ana)).refund.amount).toBe(4000);
  expect(await clinic.statuses([waiting])).toEqual([1]);

  await club.change({ features: { programs: true } });
  expect(await clinic.statuses([waiting])).toEqual(['offered']);
});
