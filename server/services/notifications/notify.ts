import { sql } from 'kysely';
import type { Notice } from '@splitstep/shared/api/types';
import { inBatches } from '@splitstep/shared/utils/batches';
import { MAX_PUSH_BATCH } from '../../ports/pushSender';
import type { ClubContext } from '../core/context';
import { enqueue } from '../core/jobs';
import { tellPlayers } from '../core/signals';
import type { Tx } from '../core/transaction';
import { isMailed, pushQueueOf, wantsPush } from './channels';

/** Tells each player once. `actorId` is the player who caused it, if one did. */
export async function notify(
  tx: Tx<ClubContext>,
  players: string[],
  notice: Notice,
  actorId: string | null = null,
): Promise<void> {
  const userIds = [...new Set(players)];
  if (userIds.length === 0) return;
  const { rows } = await sql<{ notificationId: string; sessionIds: string[] }>`
    insert into notifications (club_id, user_id, notice, actor_id, created_at)
    select ${tx.club.id}, unnest(${userIds}::uuid[]), ${JSON.stringify(notice)}, ${actorId}, ${tx.now}
    returning id as notification_id, array(
      select sessions.id::text from sessions join users on users.id = sessions.user_id
      where sessions.user_id = notifications.user_id and device_token is not null
        and ${wantsPush(notice.kind)}) as session_ids`.execute(tx.db);
  tellPlayers(tx, tx.club.id, userIds, 'notifications');

  const deliveries = rows.flatMap(({ notificationId, sessionIds }) =>
    sessionIds.map((sessionId) => ({ notificationId, sessionId })),
  );
  const pushes = inBatches(deliveries, MAX_PUSH_BATCH).map((batch) => ({ deliveries: batch }));
  await enqueue(tx, pushQueueOf(notice.kind), pushes);
  if (isMailed(notice.kind)) {
    await enqueue(
      tx,
      'noticeMail',
      rows.map(({ notificationId }) => ({ notificationId })),
    );
  }
}
