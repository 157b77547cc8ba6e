import { z } from 'zod';
import { amount, id, instant, line, listOf, nothing, pageQuery, sport } from './common';

/** What happened, as facts. The inbox, push and mail word it from `shared/i18n`. */
const notice = z.object({
  kind: z.enum([
    // The subject is a booking.
    'reminder',
    'invited',
    'guestAccepted',
    'guestDeclined',
    'guestRemoved',
    'guestJoined',
    'bookingMoved',
    'bookingCancelled',
    'bookingCancelledByClub',
    'bookingCancelledWithPlan',
    'shareRequested',
    'sharePaid',
    'shareRefunded',
    // A court.
    'slotFreed',
    // A program.
    'waitlistOffer',
    'offerExpired',
    'programCancelled',
    // A subscription.
    'renewalFailed',
    'planEnded',
    // An order.
    'orderReady',
    'orderRefunded',
    // A payment.
    'paymentRefunded',
    // An announcement.
    'memberOffer',
  ]),
  subjectId: id,
  /** The court, program, plan, pickup code or headline. Never a player's name. */
  title: z.string(),
  /** When play starts, or when an offer ends. */
  at: instant.optional(),
  amount: amount.optional(),
  sport: sport.optional(),
});

const notification = z.object({
  id,
  club: z.object({ id, name: z.string(), timezone: z.string(), currency: z.string() }),
  notice,
  /** The player who caused it, if one did. */
  actorName: z.string().nullable(),
  createdAt: instant,
  read: z.boolean(),
});

const notificationPref = z.object({
  reminders: z.boolean(),
  waitlist: z.boolean(),
  offers: z.boolean(),
  /** The calling device's. */
  deviceToken: line(1000).min(1).nullable(),
  devicePlatform: z.enum(['ios', 'android']).nullable(),
});

const announcement = z.object({
  id,
  kind: z.enum(['news', 'offer']),
  title: z.string(),
  body: z.string(),
  createdAt: instant,
});

export const notificationEndpoints = {
  listAnnouncements: { input: nothing, output: listOf(announcement) },
  listNotifications: { input: pageQuery, output: listOf(notification).extend({ unread: z.int() }) },
  /** Marks the named notification and all older ones. */
  markNotificationsRead: { input: z.object({ upTo: id }), output: nothing },
  getNotificationPref: { input: nothing, output: notificationPref },
  updateNotificationPref: { input: notificationPref.partial(), output: notificationPref },
};

export type Notice = z.infer<typeof notice>;
export type Notification = z.infer<typeof notification>;
export type NotificationPref = z.infer<typeof notificationPref>;
export type Announcement = z.infer<typeof announcement>;
