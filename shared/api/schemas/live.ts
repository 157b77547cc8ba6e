import { z } from 'zod';
import { slotChange } from './availability';
import { id, instant } from './common';

/** A family of reads. The app's query keys start with the club's id and one of these. */
const topic = z.enum([
  'club',
  'availability',
  'bookings',
  'openGames',
  'slotAlerts',
  'wallet',
  'products',
  'orders',
  'programs',
  'standings',
  'announcements',
  'notifications',
]);

/** The only message that a client sends, first on every socket. */
export const liveHello = z.object({ token: z.string() });

export const liveEvent = z.discriminatedUnion('type', [
  /** Events flow from here on. Any before it may have been missed, so refetch. */
  z.object({ type: z.literal('ready'), now: instant }),
  z.object({ type: z.literal('beat'), now: instant }),
  /** To be applied in order. */
  z.object({ type: z.literal('slots'), clubId: id, changes: z.array(slotChange) }),
  /** Refetch these. `club` means all that the club publishes. */
  z.object({ type: z.literal('changed'), clubId: id, topics: z.array(topic) }),
]);

export type Topic = z.infer<typeof topic>;
export type LiveEvent = z.infer<typeof liveEvent>;
