import type { z } from 'zod';
import type { RouteName } from './routes';
import { accountEndpoints } from './schemas/account';
import { availabilityEndpoints } from './schemas/availability';
import { bookingEndpoints } from './schemas/bookings';
import { checkoutEndpoints } from './schemas/checkouts';
import { clubEndpoints } from './schemas/clubs';
import { notificationEndpoints } from './schemas/notifications';
import { programEndpoints } from './schemas/programs';
import { shopEndpoints } from './schemas/shop';
import { systemEndpoints } from './schemas/system';
import { togetherEndpoints } from './schemas/together';
import { walletEndpoints } from './schemas/wallet';

/** `input` is the query of a GET, and the body of anything else. */
export const endpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...clubEndpoints,
  ...availabilityEndpoints,
  ...bookingEndpoints,
  ...togetherEndpoints,
  ...checkoutEndpoints,
  ...walletEndpoints,
  ...shopEndpoints,
  ...programEndpoints,
  ...notificationEndpoints,
} satisfies Record<RouteName, { input: z.ZodObject; output: z.ZodObject }>;
