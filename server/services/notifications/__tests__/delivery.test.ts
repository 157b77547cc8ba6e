import { afterEach, describe, expect, test, vi } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { registerDevice } from '../../../../test/support/devices';
import { signInDevice } from '../../../../test/support/player';
import { createClinic } from '../../../../test/support/programs';
import { runJobs } from '../../../jobs/queues';

const backend = await backendForFile();

afterEach(() => vi.restoreAllMocks());

/** Queues the push and the mail of a waitlist offer for a member with two devices. */
async function queueOffer(profile = {}) {
  const { club, clinic, members } = await createClinic(backend, { players: 1 });
  const member = await club.addMember(profile);
  const phoneToken = await registerDevice(member);
  const tabletToken = await registerDevice(await signInDevice(backend, member.id));
  await clinic.join(member);
  await clinic.withdraw(members[0]);
  return { club, clinic, member, phoneToken, tabletToken };
}

/** In the next batch, the gateway reports `result` for `token` and success for the others. */
const mockNextResult = (token, result) =>
  vi
    .spyOn(backend.push.sender, 'send')
    .mockImplementationOnce(async (pushes) =>
      pushes.map((push) => (push.token === token ? result : 'sent')),
    );

test('a push reaches each device once, with the club name and a link', async () => {
  const { club, clinic, phoneToken, tabletToken } = await queueOffer();

  await backend.catchUp();

  const expectedPush = {
    title: 'A spot opened for you · Harbor Racket Club',
    body: 'Your spot in Third-shot clinic is held until Mon, Mar 1, 9:00 PM.',
    data: { kind: 'waitlistOffer', clubId: club.id, subjectId: clinic.id },
  };
  expect(backend.push.sentTo(phoneToken)).toMatchObject([expectedPush]);
  expect(backend.push.sentTo(tabletToken)).toMatchObject([expectedPush]);
});

test("push and mail use the recipient's language", async () => {
  const { member, phoneToken } = await queueOffer({ language: 'es' });

  await backend.catchUp();

  const title = 'Hay una plaza para ti · Harbor Racket Club';
  const body = 'Te guardamos la plaza en Third-shot clinic hasta el lun, 1 mar, 21:00.';
  expect(backend.push.sentTo(phoneToken)).toMatchObject([{ title, body }]);
  expect(backend.smtp.mailsTo(member.email)).toMatchObject([
    { subject: title, text: expect.stringContaining(body) },
  ]);
});

test('a dead token is removed from its session', async () => {
  const { member, phoneToken, tabletToken } = await queueOffer();
  mockNextResult(phoneToken, 'dead');

  await backend.catchUp();

  const devices = await backend.db
    .selectFrom('sessions')
    .select('deviceToken')
    .where('userId', '=', member.id)
    .where('deviceToken', 'is not', null)
    .execute();
  expect(devices).toEqual([{ deviceToken: tabletToken }]);
});

describe('retries', () => {
  test('a booking succeeds while the gateway is down, and its invite is pushed later', async () => {
    const [host, guest] = await (await createClub(backend)).addMembers(2);
    const token = await registerDevice(guest);
    backend.push.setDown(true);

    const booking = await host.book({ guestIds: [guest.id] });
    await backend.catchUp();
    expect(booking.status).toBe('confirmed');
    expect(backend.push.sentTo(token)).toEqual([]);

    backend.push.setDown(false);
    await backend.catchUp();
    expect(backend.push.sentTo(token)).toMatchObject([{ data: { kind: 'invited' } }]);
  });

  test('a failed mail is sent later, without repeating the push', async () => {
    const { member, phoneToken } = await queueOffer();
    backend.smtp.setDown(true);
    await backend.catchUp();
    expect(backend.smtp.mailsTo(member.email)).toEqual([]);

    backend.smtp.setDown(false);
    await backend.catchUp();

    expect(backend.smtp.mailsTo(member.email)).toHaveLength(1);
    expect(backend.push.sentTo(phoneToken)).toHaveLength(1);
  });

  test('only the failed pushes of a batch are sent again', async () => {
    const { tabletToken } = await queueOffer();
    const send = mockNextResult(tabletToken, 'failed');

    await backend.catchUp();

    expect(send).toHaveBeenCalledTimes(2);
    expect(send).toHaveBeenLastCalledWith([expect.objectContaining({ token: tabletToken })]);
  });

  test('a push is abandoned after 24 hours', async () => {
    const [host, guest] = await (await createClub(backend)).addMembers(2);
    const token = await registerDevice(guest);
    await host.book({ at: '2027-03-05 10:00', guestIds: [guest.id] });

    await backend.travel({ hours: 24 });

    expect(backend.push.sentTo(token)).toEqual([]);
  });
});

describe('a queued offer is not delivered', () => {
  test('after it has expired', async () => {
    const { member, phoneToken } = await queueOffer();

    await backend.travel({ hours: 12 });

    expect(backend.push.sentTo(phoneToken)).toMatchObject([{ data: { kind: 'offerExpired' } }]);
    expect(backend.smtp.mailsTo(member.email)).toEqual([]);
  });

  test('after the player has declined it', async () => {
    const { clinic, member, phoneToken } = await queueOffer();

    await clinic.withdraw(member);
    await backend.catchUp();

    expect(backend.push.sentTo(phoneToken)).toEqual([]);
    expect(backend.smtp.mailsTo(member.email)).toEqual([]);
  });
});

test('without a push sender, the inbox and mail work and no push job remains', async () => {
  const { member, phoneToken } = await queueOffer();
  const context = { ...backend.context(), pushSender: undefined };

  await runJobs(context, 'push');
  await runJobs(context, 'noticeMail');

  expect(await member.notices()).toMatchObject([{ kind: 'waitlistOffer' }]);
  expect(backend.smtp.mailsTo(member.email)).toHaveLength(1);
  await backend.catchUp();
  expect(backend.push.sentTo(phoneToken)).toEqual([]);
});
