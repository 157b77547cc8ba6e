/** Who may call: anyone, a signed-in device, or a signed-in member of the club in the path. */
export type Access = 'public' | 'user' | 'member';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is a UUID. */
  path: string;
  access: Access;
  /** The status of a success, where it is not 200. */
  status?: 201;
  /** Moves money or takes a place, and so accepts an `Idempotency-Key`. */
  keyed?: true;
}

const callableBy =
  <A extends Access, Prefix extends string>(access: A, prefix: Prefix) =>
  <Path extends string>(
    method: Route['method'],
    path: Path,
    options?: Pick<Route, 'status' | 'keyed'>,
  ) => ({ method, path: `${prefix}${path}` as const, access, ...options });

const anyone = callableBy('public', '');
const user = callableBy('user', '');
const member = callableBy('member', '/clubs/:clubId');

const keyed = { keyed: true } as const;
const creates = { keyed: true, status: 201 } as const;

/** Holds no schema, so the app can import it without bundling zod. */
export const routes = {
  getHealth: anyone('GET', '/health'),
  getOpenApi: anyone('GET', '/openapi.json'),

  requestCode: anyone('POST', '/auth/otp/request'),
  verifyCode: anyone('POST', '/auth/otp/verify'),
  refreshTokens: anyone('POST', '/auth/refresh'),
  signOut: anyone('POST', '/auth/sign-out'),
  getMe: user('GET', '/me'),
  updateMe: user('PATCH', '/me'),
  previewDeletion: user('GET', '/me/deletion-preview'),
  requestDeletion: user('POST', '/me/deletion-request'),
  withdrawDeletion: user('DELETE', '/me/deletion-request'),

  listMyClubs: user('GET', '/me/clubs'),
  searchClubs: user('GET', '/clubs'),
  joinClub: user('POST', '/clubs/:clubId/join'),
  leaveClub: member('POST', '/leave'),
  listCourts: member('GET', '/courts'),
  listCoaches: member('GET', '/coaches'),

  getAvailability: member('GET', '/availability'),
  listSuggestions: member('GET', '/suggestions'),
  createBooking: member('POST', '/bookings', creates),
  listBookings: member('GET', '/bookings'),
  getBooking: member('GET', '/bookings/:id'),
  previewCancel: member('GET', '/bookings/:id/refund-preview'),
  cancelBooking: member('POST', '/bookings/:id/cancel', keyed),
  rescheduleBooking: member('POST', '/bookings/:id/reschedule', keyed),

  searchMembers: member('GET', '/members'),
  addGuests: member('POST', '/bookings/:id/guests', keyed),
  removeGuest: member('DELETE', '/bookings/:id/guests/:userId'),
  replyToInvite: member('POST', '/bookings/:id/reply'),
  splitCost: member('PUT', '/bookings/:id/split'),
  takeShare: member('POST', '/bookings/:id/shares', creates),
  openGame: member('PUT', '/bookings/:id/open-game'),
  closeGame: member('DELETE', '/bookings/:id/open-game'),
  listOpenGames: member('GET', '/open-games'),
  joinOpenGame: member('POST', '/open-games/:id/join', keyed),
  listSlotAlerts: member('GET', '/slot-alerts'),
  createSlotAlert: member('POST', '/slot-alerts', creates),
  removeSlotAlert: member('DELETE', '/slot-alerts/:id'),

  announceCheckout: member('POST', '/checkouts/:id/announce'),
  payCheckout: member('POST', '/checkouts/:id/pay', keyed),
  releaseCheckout: member('POST', '/checkouts/:id/release'),
  restoreReceipts: user('POST', '/me/receipts'),

  getWallet: member('GET', '/wallet'),
  listCreditEntries: member('GET', '/credit-entries'),
  listPayments: member('GET', '/payments'),
  createTopUp: member('POST', '/top-ups', creates),
  listPackProducts: member('GET', '/pack-products'),
  buyPack: member('POST', '/packs', creates),
  listPackUses: member('GET', '/packs/:id/uses'),
  listPlans: member('GET', '/plans'),
  subscribe: member('POST', '/subscriptions', creates),
  previewPlanEnd: member('GET', '/subscriptions/:id/end-preview'),
  updateSubscription: member('PATCH', '/subscriptions/:id'),
  renewSubscription: member('POST', '/subscriptions/:id/renew', creates),

  listProducts: member('GET', '/products'),
  createOrder: member('POST', '/orders', creates),
  listOrders: member('GET', '/orders'),
  getOrder: member('GET', '/orders/:id'),

  listPrograms: member('GET', '/programs'),
  getProgram: member('GET', '/programs/:id'),
  listStandings: member('GET', '/programs/:id/standings'),
  enroll: member('POST', '/programs/:id/enrollments', creates),
  acceptOffer: member('POST', '/enrollments/:id/accept', keyed),
  previewWithdrawal: member('GET', '/enrollments/:id/refund-preview'),
  withdraw: member('POST', '/enrollments/:id/withdraw', keyed),

  listAnnouncements: member('GET', '/announcements'),
  listNotifications: user('GET', '/me/notifications'),
  markNotificationsRead: user('POST', '/me/notifications/read'),
  getNotificationPref: user('GET', '/me/notification-prefs'),
  updateNotificationPref: user('PATCH', '/me/notification-prefs'),
} satisfies Record<string, Route>;

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export const routeNames = Object.keys(routes) as RouteName[];

export const livePath = (clubId: string) => `/clubs/${clubId}/live`;

export const IDEMPOTENCY_HEADER = 'idempotency-key';
/** On every reply, so that the app counts down by the server's clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
