import { routes, type RouteName } from '@splitstep/shared/api/routes';

/** Maps the path segment before `:id` to its key in the `ids` that `populateClub` returns. */
const RESOURCE_BY_COLLECTION = {
  bookings: 'booking',
  checkouts: 'checkout',
  enrollments: 'enrollment',
  'open-games': 'openGame',
  orders: 'order',
  packs: 'pack',
  programs: 'program',
  'slot-alerts': 'slotAlert',
  subscriptions: 'subscription',
};

/** Returns the kind of record that the route's `:id` parameter names, if it has one. */
export function getRouteResource(name: RouteName): string | undefined {
  const collection = /([\w-]+)\/:id/.exec(routes[name].path)?.[1];
  if (collection && !(collection in RESOURCE_BY_COLLECTION)) {
    throw new Error(`Add "${collection}" to RESOURCE_BY_COLLECTION`);
  }
  return collection && RESOURCE_BY_COLLECTION[collection];
}

/** Builds a request that passes the route's validation, from the result of `populateClub`. */
export function buildValidRequest(name: RouteName, { club, owner, guest, otherMember, ids }) {
  const start = club.at('2027-03-09 10:00');
  const slot = { courtId: club.courtId('padel-1'), start, minutes: 60 };
  const fieldsByRoute = {
    requestCode: { email: owner.email },
    verifyCode: { email: owner.email, code: '123456' },
    refreshTokens: { refreshToken: 'unknown' },
    signOut: { refreshToken: 'unknown' },
    searchClubs: { q: club.joinCode },
    joinClub: { joinCode: club.joinCode },
    getAvailability: { date: '2027-03-03' },
    createBooking: { ...slot, type: 'court', guestIds: [guest.id] },
    rescheduleBooking: { ...slot, version: 1 },
    addGuests: { guestIds: [otherMember.id] },
    removeGuest: { userId: guest.id },
    replyToInvite: { status: 'accepted' },
    splitCost: { ways: 2 },
    openGame: { level: 'any', note: 'Doubles' },
    createSlotAlert: { sport: 'padel', start, end: club.at('2027-03-09 12:00') },
    payCheckout: { method: 'credit' },
    restoreReceipts: { receipts: ['unknown'] },
    createTopUp: { amount: 10_00 },
    buyPack: { packProductId: ids.packProduct },
    subscribe: { planId: ids.plan },
    updateSubscription: { autoRenew: false },
    createOrder: { lines: [{ sku: 'TEE-M', qty: 1 }] },
    markNotificationsRead: { upTo: ids.booking },
  };
  const resource = getRouteResource(name);
  return {
    ...(routes[name].path.includes(':clubId') && { clubId: club.id }),
    ...(resource && { id: ids[resource] }),
    ...fieldsByRoute[name],
  };
}
