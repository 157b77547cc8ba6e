import type { Notice } from '@splitstep/shared/api/types';
import { summarizeClub } from './clubs';
import { filterRecords, getPage, insertRecord } from './records';
import { emitPlayerChange } from './sockets';

export function notifyPlayer(ctx, userId: string, notice: Notice, actorName: string | null = null) {
  const club = summarizeClub(ctx.club);
  insertRecord(ctx.store.notifications, {
    userId,
    club,
    notice,
    actorName,
    createdAt: ctx.now,
    read: false,
  });
  emitPlayerChange(ctx, userId, 'notifications');
}

const getInbox = ({ store, userId }) => filterRecords(store.notifications, { userId });
const getNotificationPref = ({ user, session }) => ({ ...user.preferences, ...session });

export const notificationHandlers = {
  getNotificationPref,

  updateNotificationPref(ctx, { deviceToken, devicePlatform = null, ...preferences }) {
    Object.assign(ctx.user.preferences, preferences);
    if (deviceToken !== undefined) Object.assign(ctx.session, { deviceToken, devicePlatform });
    return getNotificationPref(ctx);
  },

  listNotifications: (ctx, { cursor }) => ({
    ...getPage(getInbox(ctx).toReversed(), cursor),
    unread: filterRecords(getInbox(ctx), { read: false }).length,
  }),

  markNotificationsRead(ctx, { upTo }) {
    const inbox = getInbox(ctx);
    const readCount = inbox.findIndex(({ id }) => id === upTo) + 1;
    for (const notification of inbox.slice(0, readCount)) notification.read = true;
    return {};
  },
};
