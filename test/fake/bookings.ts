import { refuse } from '@splitstep/shared/api/errors';
import { activeGuests, capacityOf, placesLeft, playerCount } from '@splitstep/shared/rules/friends';
import { isIncluded } from '@splitstep/shared/rules/inclusion';
import { changeRefusal, moveBill, moveDifference, moveRefusal } from '@splitstep/shared/rules/move';
import { bookingBill } from '@splitstep/shared/rules/price';
import {
  assertRefundAsShown,
  planRefund,
  quoteRefund,
  refundPercent,
  spreadRefund,
} from '@splitstep/shared/rules/refund';
import { listClaims, requireFreeSlot } from './availability';
import { listOpenCheckouts, openCheckout, releaseCheckouts } from './checkouts';
import { isMember } from './clubs';
import { issueRefunds, listPaymentsFor } from './ledgers';
import { notifyPlayer } from './notifications';
import { filterRecords, getPage, insertRecord, requireRecord } from './records';
import { emitEvent, emitPlayerChange } from './sockets';

const listPlayerIds = (booking) => [
  booking.ownerId,
  ...activeGuests(booking).map(({ userId }) => userId),
];

const listPlayerBookings = ({ club, userId }) =>
  club.bookings
    .filter((booking) => listPlayerIds(booking).includes(userId))
    .sort((a, b) => a.start.localeCompare(b.start));

export const listUpcomingBookings = (ctx, filter = {}) =>
  filterRecords(listPlayerBookings(ctx), { ...filter, status: 'confirmed' });

export function completeEndedBookings({ club, now }) {
  for (const booking of filterRecords(club.bookings, { status: 'confirmed' })) {
    if (booking.end <= now) booking.status = 'completed';
  }
}

/** Returns the caller's own booking, or throws the error that `getRefusal` returns for it. */
function requireEditableBooking(ctx, id: string, getRefusal = changeRefusal) {
  const booking = requireRecord(listPlayerBookings(ctx), { id });
  if (booking.ownerId !== ctx.userId) refuse('not_the_owner');
  const refusal = getRefusal(booking, ctx.now);
  if (refusal) throw refusal;
  return booking;
}

/** Applies `changes` and emits the resulting slot and booking events. */
function updateBooking(ctx, booking, changes) {
  const { clubId } = booking;
  const released = listClaims(booking).map((claim) => ({ ...claim, kind: null }));
  const claimed = listClaims(Object.assign(booking, changes));
  emitEvent(ctx, { clubId }, { type: 'slots', clubId, changes: [...released, ...claimed] });
  for (const userId of listPlayerIds(booking)) emitPlayerChange(ctx, userId, 'bookings');
}

const getSlotFields = (slot) => ({
  slot,
  heldSlot: null,
  start: slot.start,
  end: slot.end,
  sport: slot.court.sport,
  courtId: slot.court.id,
  courtName: slot.court.name,
  coachId: slot.coach?.id ?? null,
  coachName: slot.coach?.name ?? null,
});

const isIncludedInPlan = ({ club, userId }, play) =>
  isIncluded(filterRecords(club.subscriptions, { userId }), play, club.timezone);

function createBooking(ctx, { guestIds = [], ...request }) {
  const { store, club, user } = ctx;
  const slot = requireFreeSlot(ctx, request);
  const capacity = capacityOf(request.type, slot.court);
  if (guestIds.length >= capacity) refuse('booking_full');
  if (!guestIds.every((userId) => isMember(club, userId))) refuse('guest_not_a_member');

  const bill = bookingBill({ ...request, price: slot.price }, isIncludedInPlan(ctx, request));
  const booking = insertRecord(club.bookings, {
    clubId: club.id,
    ownerId: user.id,
    ownerName: user.name,
    type: request.type,
    status: 'pending',
    price: bill.amount,
    paymentId: null,
    packUseId: null,
    paidWith: null,
    version: 1,
    terms: club.policy,
    capacity,
    guests: guestIds.map((userId) => {
      const { name } = requireRecord(store.users, { id: userId });
      return { userId, name, status: 'invited', sharePaid: false };
    }),
    splitWays: null,
    openGame: null,
  });
  updateBooking(ctx, booking, getSlotFields(slot));

  const { id: subjectId, courtName: title, start: at, sport } = booking;
  const checkout = openCheckout(ctx, {
    ...bill,
    subjectId,
    label: title,
    onReleased: () => updateBooking(ctx, booking, { status: 'cancelled' }),
    onPaid({ id: paymentId, method: paidWith, packUseId }) {
      updateBooking(ctx, booking, { status: 'confirmed', paymentId, paidWith, packUseId });
      for (const userId of guestIds) {
        notifyPlayer(ctx, userId, { kind: 'invited', subjectId, title, at, sport }, user.name);
      }
    },
  });
  return { booking, checkout };
}

export function previewCancel(ctx, { id }) {
  const { terms, start } = requireEditableBooking(ctx, id);
  return quoteRefund(listPaymentsFor(ctx, id), refundPercent(terms, start, ctx.now));
}

export function cancelBooking(ctx, { id, ...expectedRefund }) {
  const booking = requireEditableBooking(ctx, id);
  const refund = previewCancel(ctx, { id });
  assertRefundAsShown(refund, expectedRefund);
  releaseCheckouts(ctx, { subjectId: id });
  issueRefunds(ctx, planRefund(listPaymentsFor(ctx, id), refund.percent), 'cancelled');
  updateBooking(ctx, booking, { status: 'cancelled', version: booking.version + 1 });
  return { booking, refund };
}

function rescheduleBooking(ctx, { id, version, ...request }) {
  const booking = requireEditableBooking(ctx, id, moveRefusal);
  if (version !== booking.version) refuse('stale_version');
  const play = { ...request, type: booking.type, coachId: booking.coachId };
  const slot = requireFreeSlot(ctx, play, booking);
  const difference = moveDifference(booking, slot.price, isIncludedInPlan(ctx, play));
  const changes = {
    ...getSlotFields(slot),
    price: booking.price + difference,
    version: version + 1,
  };

  releaseCheckouts(ctx, { subjectId: id });
  if (difference <= 0) {
    issueRefunds(ctx, spreadRefund(listPaymentsFor(ctx, id), -difference, 'credit'), 'moved');
    updateBooking(ctx, booking, changes);
    return { booking };
  }
  updateBooking(ctx, booking, { heldSlot: slot });
  const checkout = openCheckout(ctx, {
    ...moveBill(booking, slot.start, difference),
    subjectId: id,
    label: slot.court.name,
    onPaid: () => updateBooking(ctx, booking, changes),
    onReleased: () => updateBooking(ctx, booking, { heldSlot: null }),
  });
  return { booking, checkout };
}

export const bookingHandlers = {
  createBooking,
  previewCancel,
  cancelBooking,
  rescheduleBooking,

  listBookings(ctx, { when, cursor }) {
    if (when === 'upcoming') return getPage(listUpcomingBookings(ctx), cursor);
    const isPast = ({ status, paymentId }) => paymentId && status !== 'confirmed';
    return getPage(listPlayerBookings(ctx).filter(isPast).toReversed(), cursor);
  },

  getBooking: (ctx, { id }) => ({
    ...requireRecord(listPlayerBookings(ctx), { id }),
    payments: listPaymentsFor(ctx, id),
    checkout: listOpenCheckouts(ctx, { subjectId: id, userId: ctx.userId })[0] ?? null,
  }),

  openGame: (ctx, { id, level, note }) =>
    Object.assign(requireEditableBooking(ctx, id), { openGame: { level, note } }),

  listOpenGames: ({ club, userId }) => ({
    items: filterRecords(club.bookings, { status: 'confirmed' })
      .filter((game) => game.openGame && placesLeft(game) > 0)
      .filter((game) => !listPlayerIds(game).includes(userId))
      .map((game) => ({ ...game, ...game.openGame, players: playerCount(game), share: 0 })),
  }),
};
