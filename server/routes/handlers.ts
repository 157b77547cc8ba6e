import { accountHandlers } from './account';
import { bookingHandlers } from './bookings';
import { checkoutHandlers } from './checkouts';
import { clubHandlers } from './clubs';
import type { Handlers } from './handler';
import { getHealth } from './health';
import { notificationHandlers } from './notifications';
import { programHandlers } from './programs';
import { shopHandlers } from './shop';
import { getOpenApi } from './openApi';
import { walletHandlers } from './wallet';

export const handlers: Handlers = {
  getHealth,
  getOpenApi,
  ...accountHandlers,
  ...clubHandlers,
  ...bookingHandlers,
  ...checkoutHandlers,
  ...walletHandlers,
  ...shopHandlers,
  ...programHandlers,
  ...notificationHandlers,
};
