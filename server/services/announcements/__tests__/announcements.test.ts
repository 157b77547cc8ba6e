import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { createClub } from '../../../../test/support/club';
import { registerDevice } from '../../../../test/support/devices';
import { announce } from '../announcements';

const backend = await backendForFile();

const NEWS = { kind: 'news', title: 'Winter ladder opens Monday', body: 'All levels' } as const;
const OFFER = { kind: 'offer', title: '20% off restrings', body: '' } as const;

test("members see their own club's announcements, newest first", async () => {
  const club = await createClub(backend);
  const member = await club.addMember();

  await announce(club.context(), NEWS);
  await announce(club.context(), OFFER);
  await announce((await createClub(backend)).context(), NEWS);

  expect(await member.call('listAnnouncements')).toMatchObject({ items: [OFFER, NEWS] });
});

test('news creates no notification', async () => {
  const club = await createClub(backend);
  const member = await club.addMember();

  await announce(club.context(), NEWS);

  expect(await member.notices()).toEqual([]);
});

test('an offer notifies active members only', async () => {
  const club = await createClub(backend);
  const [active, former] = await club.addMembers(2);
  await former.call('leaveClub');

  const { id } = await announce(club.context(), OFFER);

  expect(await active.notices()).toEqual([
    { kind: 'memberOffer', subjectId: id, title: OFFER.title },
  ]);
  expect(await former.notices()).toEqual([]);
});

test('a title that contains template syntax is pushed verbatim', async () => {
  const club = await createClub(backend);
  const token = await registerDevice(await club.addMember());
  const title = '<b>Tees & caps</b> {{who}} $t(notices.someone) $& $$5';

  await announce(club.context(), { ...OFFER, title });
  await backend.catchUp();

  expect(backend.push.sentTo(token)).toMatchObject([{ body: title }]);
});

test.each([
  ['an empty title', { title: ' ' }, 'title'],
  ['a title with a line break', { title: 'One\nTwo' }, 'title'],
  ['a body of 2,001 characters', { body: 'x'.repeat(2001) }, 'body'],
])('%s is rejected', async (_description, fields, field) => {
  const club = await createClub(backend);

  await expect(announce(club.context(), { ...NEWS, ...fields })).rejects.toMatchObject({
    code: 'invalid_input',
    details: { field },
  });
});

/** Posts an offer to a new club of `memberCount` members, each with one device. */
async function announceToMembers(memberCount) {
  const club = await createClub(backend);
  const { now } = club.context();
  await sql`
    with new_users as (
      insert into users (created_at) select ${now} from generate_series(1, ${memberCount}::int)
      returning id
    ), new_sessions as (
      insert into sessions (user_id, rotated_at, device_token, device_platform)
      select id, ${now}, id, 'ios' from new_users
    )
    insert into club_memberships (club_id, user_id, status, joined_at)
    select ${club.id}, id, 'active', ${now} from new_users`.execute(backend.db);

  let queryCount = 0;
  const db = backend.db.withPlugin({
    transformQuery({ node }) {
      queryCount += 1;
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const { told } = await announce({ ...club.context(), db }, OFFER);
  return { recipientCount: told, queryCount };
}

test('an offer to 20,000 members runs as many queries as an offer to one', async () => {
  const { queryCount } = await announceToMembers(1);

  expect(await announceToMembers(20_000)).toEqual({ recipientCount: 20_000, queryCount });
});
