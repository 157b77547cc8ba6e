import { sql, type SqlBool } from 'kysely';
import type { Language, Notification } from '@splitstep/shared/api/types';
import { linkOf } from '@splitstep/shared/api/noticeLink';
import { wordNotice } from '@splitstep/shared/i18n/wordNotice';
import { addHours } from '@splitstep/shared/utils/instant';
import { isAnyOf } from '../../database/expressions';
import { translatorFor } from '../../i18n/translator';
import type { Push } from '../../ports/pushSender';
import type { Context, ServerContext } from '../core/context';
import { enqueue, type Jobs } from '../core/jobs';
import { transact } from '../core/transaction';
import { selectNotifications } from './inbox';

// After an outage, older news is left to the inbox.
const PUSH_HOURS = 24;

/** Excludes reminders, offers and slot alerts that became obsolete while their job was queued. */
const selectDeliverable = (ctx: Context, ids: string[]) =>
  selectNotifications(ctx)
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['users.language', 'users.email'])
    .where(isAnyOf('notifications.id', ids))
    .where(
      sql<SqlBool>`case
        when notice ->> 'kind' = 'reminder' then exists (select from bookings
          where bookings.id = (notice ->> 'subjectId')::uuid and status = 'confirmed'
            and starts_at = (notice ->> 'at')::timestamptz and starts_at > ${ctx.now})
        when notice ->> 'kind' = 'waitlistOffer' then exists (select from enrollments
          where program_id = (notice ->> 'subjectId')::uuid and status = 'offered'
            and enrollments.user_id = notifications.user_id
            and least(offer_expires_at, (notice ->> 'at')::timestamptz) > ${ctx.now})
        when notice ->> 'kind' = 'slotFreed' then (notice ->> 'at')::timestamptz > ${ctx.now}
        else true end`,
    );

const inOwnLanguage = (notification: Notification & { language: Language }) =>
  wordNotice(notification, translatorFor(notification.language), notification.language);

export async function sendNoticeMail(
  ctx: ServerContext,
  { notificationId }: Jobs['noticeMail'],
): Promise<void> {
  const notification = await selectDeliverable(ctx, [notificationId]).executeTakeFirst();
  if (!notification?.email) return;
  const { headline, body } = inOwnLanguage(notification);
  const t = translatorFor(notification.language);
  const text = `${body}\n\n${t('notices.mailFooter', { club: notification.club.name })}`;
  await ctx.mailer.send({ to: notification.email, subject: headline, text });
}

/** Tokens are read now and not when the job was made: the phone may have changed hands since. */
async function address(ctx: Context, { deliveries }: Jobs['push']) {
  const notifications = await selectDeliverable(
    ctx,
    deliveries.map((one) => one.notificationId),
  )
    .where('notifications.createdAt', '>', addHours(ctx.now, -PUSH_HOURS))
    .execute();
  const devices = await ctx.db
    .selectFrom('sessions')
    .select(['id', 'deviceToken as token', 'devicePlatform as platform'])
    .where(
      isAnyOf(
        'id',
        deliveries.map((one) => one.sessionId),
      ),
    )
    .execute();
  return deliveries.flatMap((delivery) => {
    const notification = notifications.find(({ id }) => id === delivery.notificationId);
    const { token, platform } = devices.find(({ id }) => id === delivery.sessionId) ?? {};
    if (!notification || !token || !platform) return [];
    const { headline, body } = inOwnLanguage(notification);
    const push: Push = { token, platform, title: headline, body, data: linkOf(notification) };
    return [{ delivery, push }];
  });
}

export const pushWorker =
  (queue: 'push' | 'bulkPush') =>
  async (ctx: ServerContext, job: Jobs['push']): Promise<void> => {
    if (!ctx.pushSender) return;
    const addressed = await address(ctx, job);
    if (addressed.length === 0) return;
    const results = await ctx.pushSender.send(addressed.map(({ push }) => push));

    const dead = addressed.filter((_, at) => results[at] === 'dead').map(({ push }) => push.token);
    if (dead.length > 0) {
      await ctx.db
        .updateTable('sessions')
        .set({ deviceToken: null, devicePlatform: null })
        .where(isAnyOf('deviceToken', dead))
        .execute();
    }

    const failed = addressed.filter((_, at) => results[at] === 'failed');
    if (failed.length === addressed.length) throw new Error('The gateway delivered no push');
    if (failed.length === 0) return;
    // In a job of their own, so that the devices that were reached do not buzz twice.
    const deliveries = failed.map(({ delivery }) => delivery);
    await transact(ctx, (tx) => enqueue(tx, queue, [{ deliveries }]));
  };
