import { getNoticeRoute, parseNoticeLink } from '../noticeRoutes';

const link = {
  clubId: 'club-id',
  subjectId: 'subject-id',
  sport: 'padel',
  at: '2027-03-03T15:00:00.000Z',
};

test.each([
  ['reminder', '/bookings/[id]', { id: 'subject-id' }],
  ['guestRemoved', '/bookings', {}],
  ['waitlistOffer', '/programs/[id]', { id: 'subject-id' }],
  ['renewalFailed', '/wallet', {}],
  ['orderReady', '/orders/[id]', { id: 'subject-id' }],
  ['memberOffer', '/announcements/[id]', { id: 'subject-id' }],
  ['slotFreed', '/book', { sport: 'padel', courtId: 'subject-id', start: link.at }],
])('%s opens %s', (kind, pathname, params) => {
  expect(getNoticeRoute(parseNoticeLink({ ...link, kind }))).toEqual({ pathname, params });
});

test.each([
  ['no fields', {}],
  ['an unknown kind', { ...link, kind: 'tournamentDrawn' }],
  ['no subjectId', { kind: 'reminder', clubId: 'club-id' }],
])('push data with %s has no link', (_description, data) => {
  expect(parseNoticeLink(data)).toBeUndefined();
});
