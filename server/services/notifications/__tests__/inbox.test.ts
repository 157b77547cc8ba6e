import { expect, test } from 'vitest';
import { PAGE_SIZE } from '@splitstep/shared/api/values';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { announce } from '../../announcements/announcements';
import { forgetOldNotifications } from '../inbox';

const backend = await backendForFile();

const postOffer = (club, title) => announce(club.context(), { kind: 'offer', title, body: '' });
const getTitles = ({ items }) => items.map(({ notice }) => notice.title);

test("the inbox lists all of a player's clubs, newest first, and names each club", async () => {
  const harbor = await createClub(backend);
  const lakeside = await createClub(backend, { name: 'Lakeside Padel' });
  const member = await harbor.addMember();
  await lakeside.admit(member);

  await postOffer(harbor, 'First');
  await postOffer(lakeside, 'Second');

  expect(await member.call('listNotifications')).toMatchObject({
    unread: 2,
    items: [
      { club: { name: 'Lakeside Padel' }, notice: { title: 'Second' }, read: false },
      { club: { name: 'Harbor Racket Club' }, notice: { title: 'First' }, read: false },
    ],
  });
});

test('a new notification does not shift the next page', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();
  for (let index = 0; index <= PAGE_SIZE; index++) await postOffer(club, `Offer ${index}`);
  const firstPage = await member.call('listNotifications');

  await postOffer(club, 'Newest');
  const secondPage = await member.call('listNotifications', { cursor: firstPage.nextCursor });

  expect(firstPage.items).toHaveLength(PAGE_SIZE);
  expect(getTitles(secondPage)).toEqual(['Offer 0']);
});

test('marking as read leaves notifications newer than upTo unread', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();
  await postOffer(club, 'First');
  await postOffer(club, 'Second');
  const { items } = await member.call('listNotifications');
  await postOffer(club, 'Third');

  await member.call('markNotificationsRead', { upTo: items[0].id });

  expect(await member.call('listNotifications')).toMatchObject({
    unread: 1,
    items: [{ read: false }, { read: true }, { read: true }],
  });
});

test("a player cannot mark another player's notification as read", async () => {
  const club = await createClub(backend);
  const [recipient, other] = await club.addMembers(2);
  await postOffer(club, 'Offer');
  const { items } = await recipient.call('listNotifications');

  await expect(other.call('markNotificationsRead', { upTo: items[0].id })).rejects.toMatchObject({
    code: 'not_found',
  });

  expect(await recipient.call('listNotifications')).toMatchObject({ unread: 1 });
});

test("a notification is signalled on the socket of the player's other club", async () => {
  const member = await (await createClub(backend)).addMember();
  const lakeside = await createClub(backend);
  await lakeside.admit(member);
  const { events } = await member.watch();

  await postOffer(lakeside, 'Offer');

  await expect
    .poll(() => events)
    .toContainEqual({ type: 'changed', clubId: lakeside.id, topics: ['notifications'] });
});

test('notifications older than 90 days are deleted', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();
  await postOffer(club, 'Old');
  backend.clock.advance({ days: 2 });
  await postOffer(club, 'Recent');
  backend.clock.advance({ days: 89 });

  await forgetOldNotifications(backend.context());

  expect(await member.notices()).toMatchObject([{ title: 'Recent' }]);
});
