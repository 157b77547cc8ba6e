import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { outcomes } from '../../../../test/support/client';
import { createClinic } from '../../../../test/support/programs';
import { sweepDeadlines } from '../../../jobs/sweeps';

const backend = await backendForFile();

const kindsOf = async (member) => (await member.notices()).map(({ kind }) => kind);

/** The first player has withdrawn, so the second holds the offer. */
async function withOffer(players = 3) {
  const scene = await createClinic(backend, { players });
  await scene.clinic.withdraw(scene.members[0]);
  return { ...scene, offered: scene.members[1], next: scene.members[2] };
}

test('50 players racing for 8 places give 8 holds and a queue of 42 with no gaps', async () => {
  const { club, clinic } = await createClinic(backend, { capacity: 8 });
  const members = await club.addMembers(50);

  const replies = await Promise.all(members.map((one) => one.call('enroll', { id: clinic.id })));
  await Promise.all(replies.map(({ checkout }, at) => checkout && members[at].pay(checkout)));

  const statuses = await clinic.statuses(members);
  expect(statuses.filter((status) => status === 'enrolled')).toHaveLength(8);
  expect(statuses.filter(Number.isInteger).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 42 }, (_, at) => at + 1),
  );
  expect(await clinic.seenBy(members[0])).toMatchObject({ spotsLeft: 0, waiting: 42 });
  expect(backend.processor.books(club.id).charged).toEqual(Array(8).fill(4000));
});

describe('an offer', () => {
  test('goes to the first in line for 12 hours, by inbox and mail, and paying enrolls', async () => {
    const { club, clinic, members, offered } = await withOffer();
    const until = club.at('2027-03-01 21:00');
    await backend.travel({ hours: 11, minutes: 59 });

    expect(await clinic.statuses(members)).toEqual(['withdrawn', 'offered', 1]);
    expect(await offered.notices()).toEqual([
      { kind: 'waitlistOffer', subjectId: clinic.id, title: 'Third-shot clinic', at: until },
    ]);
    expect(backend.smtp.mailsTo(offered.email)).toMatchObject([
      {
        subject: 'A spot opened for you · Harbor Racket Club',
        text: expect.stringContaining('Third-shot clinic is held until Mon, Mar 1, 9:00 PM.'),
      },
    ]);

    const { checkout } = await clinic.accept(offered);
    expect(checkout).toMatchObject({ amount: 4000, expiresAt: until });
    await offered.pay(checkout);
    await backend.travel({ hours: 1 });
    expect(await clinic.statuses(members)).toEqual(['withdrawn', 'enrolled', 1]);
  });

  test('reserves the place, so that a newcomer joins the back of the queue', async () => {
    const { club, clinic } = await withOffer(2);
    const newcomer = await club.addMember();

    expect(await clinic.seenBy(newcomer)).toMatchObject({ spotsLeft: 0, waiting: 0 });
    expect(await newcomer.call('enroll', { id: clinic.id })).toEqual({
      enrollment: expect.objectContaining({ status: 'waitlisted', position: 1 }),
    });
  });

  test('expires after 12 hours, and two processes make the next offer once', async () => {
    const { clinic, offered, next } = await withOffer();
    const other = await backend.addServer();
    backend.clock.advance({ hours: 12 });

    expect(await clinic.statuses([offered, next])).toEqual(['expired', 1]);
    await expect(clinic.accept(offered)).rejects.toMatchObject({ code: 'offer_not_open' });
    await Promise.all([sweepDeadlines(backend.context()), sweepDeadlines(other.context())]);

    expect(await clinic.statuses([offered, next])).toEqual(['expired', 'offered']);
    expect(await kindsOf(offered)).toEqual(['waitlistOffer', 'offerExpired']);
    expect(await kindsOf(next)).toEqual(['waitlistOffer']);
  });

  test('that was paid and given up 8 minutes later is dead, and the second is offered at once', async () => {
    const { club, clinic, offered, next } = await withOffer();
    await offered.pay((await clinic.accept(offered)).checkout);
    backend.clock.advance({ minutes: 8 });

    await clinic.withdraw(offered);

    expect(await clinic.enrollmentOf(next)).toMatchObject({
      status: 'offered',
      offerExpiresAt: club.at('2027-03-01 21:08'),
    });
    await expect(clinic.accept(offered)).rejects.toMatchObject({ code: 'offer_not_open' });
    await backend.travel(club.at('2027-03-01 21:01'));
    expect(await clinic.statuses([offered, next])).toEqual(['withdrawn', 'offered']);
    expect(await kindsOf(offered)).toEqual(['waitlistOffer']);
  });

  test('stands through a declined card and an abandoned checkout, and is paid 3 hours later', async () => {
    const { club, clinic, offered, next } = await withOffer();
    const { checkout } = await clinic.accept(offered);
    backend.processor.declineNext();
    await expect(offered.pay(checkout)).rejects.toMatchObject({ code: 'declined' });
    expect((await clinic.accept(offered)).checkout).toEqual(checkout);
    await offered.call('releaseCheckout', { id: checkout.id });
    await clinic.accept(offered);

    await backend.travel({ hours: 3 });
    expect(await clinic.statuses([offered, next])).toEqual(['offered', 1]);
    await offered.pay((await clinic.accept(offered)).checkout);

    expect(await clinic.statuses([offered, next])).toEqual(['enrolled', 1]);
    expect(backend.processor.books(club.id)).toEqual({ charged: [4000, 4000], refunded: [4000] });
  });

  test('whose receipt arrives after it has passed on is refunded', async () => {
    const { club, clinic, offered, next } = await withOffer();
    backend.clock.advance({ hours: 11, minutes: 59 });
    const { checkout } = await clinic.accept(offered);
    const receipt = await offered.chargeCard(checkout);
    await backend.travel({ minutes: 2 });

    await expect(
      offered.call('payCheckout', { id: checkout.id, method: 'card', receipt }),
    ).rejects.toMatchObject({ code: 'payment_refunded' });

    await backend.catchUp();
    expect(await clinic.statuses([offered, next])).toEqual(['expired', 'offered']);
    expect(backend.processor.books(club.id).refunded).toEqual([4000, 4000]);
  });

  test("cannot be taken from the queue, or with another player's enrollment", async () => {
    const { clinic, offered, next } = await withOffer();
    const { id } = await clinic.enrollmentOf(offered);

    await expect(clinic.accept(next)).rejects.toMatchObject({ code: 'offer_not_open' });
    expect(
      await outcomes(
        ['acceptOffer', 'previewWithdrawal', 'withdraw'].map((name) => next.call(name, { id })),
      ),
    ).toEqual(Array(3).fill('not_found'));
  });
});

test('declining an offer or leaving the queue moves those behind up, live', async () => {
  const { clinic, members } = await withOffer(5);
  const { events } = await members[4].watch();

  await clinic.withdraw(members[3]);
  expect(await clinic.statuses(members.slice(1))).toEqual(['offered', 1, 'withdrawn', 2]);
  await expect.poll(() => events).toMatchObject([{ topics: ['programs'] }]);

  expect((await clinic.withdraw(members[1])).refund.amount).toBe(0);
  await clinic.join(members[1]);
  expect(await clinic.statuses(members.slice(1))).toEqual([2, 'offered', 'withdrawn', 1]);
});

describe('a place that an unpaid hold kept goes to the queue first', () => {
  async function withHold() {
    const { club, clinic } = await createClinic(backend);
    const members = await club.addMembers(3);
    const { checkout } = await members[0].call('enroll', { id: clinic.id });
    await clinic.join(members[1]);
    return { clinic, members, checkout };
  }

  test('when the player gives up', async () => {
    const { clinic, members, checkout } = await withHold();
    await members[0].call('releaseCheckout', { id: checkout.id });
    expect(await clinic.statuses(members)).toEqual(['withdrawn', 'offered', undefined]);
  });

  test('when it has lapsed and a newcomer asks before the sweep', async () => {
    const { clinic, members } = await withHold();
    backend.clock.advance({ minutes: 5 });

    expect(await clinic.seenBy(members[2])).toMatchObject({ spotsLeft: 0 });
    await clinic.join(members[2]);

    expect(await clinic.statuses(members)).toEqual(['withdrawn', 'offered', 1]);
    expect(await members[0].notices()).toEqual([]);
  });
});

describe('for a one-session clinic at 18:00', () => {
  async function freeAt(time) {
    const { club, clinic, members } = await createClinic(backend, {
      players: 3,
      end: '2027-03-10',
    });
    backend.clock.set(club.at(`2027-03-10 ${time}`));
    await clinic.withdraw(members[0]);
    return { clinic, queue: members.slice(1), start: club.at('2027-03-10 18:00') };
  }

  test('a place freed at 15:00 is offered until 18:00, and to nobody after', async () => {
    const { clinic, queue, start } = await freeAt('15:00');
    expect(await clinic.enrollmentOf(queue[0])).toMatchObject({ offerExpiresAt: start });

    await backend.travel(start);
    expect(await clinic.statuses(queue)).toEqual(['expired', 'expired']);
    expect(await queue[1].notices()).toEqual([]);
  });

  test('a place freed at 18:05 is not offered', async () => {
    const { clinic, queue } = await freeAt('18:05');
    expect(await clinic.statuses(queue)).toEqual(['expired', 'expired']);
    expect(await queue[0].notices()).toEqual([]);
  });
});
