import { sql } from 'kysely';
import type { Notice } from '@splitstep/shared/api/types';
import type { ClubContext } from '../core/context';
import { tellPlayers } from '../core/signals';
import type { Tx } from '../core/transaction';

/** Tells each player once. `actorId` is the player who caused it, if one did. */
export async function notify(
  tx: Tx<ClubContext>,
  players: string[],
  notice: Notice,
  actorId: string | null = null,
): Promise<void> {
  const userIds = [...new Set(players)];
  if (userIds.length === 0) return;
  await sql`
    insert into notifications (club_id, user_id, notice, actor_id, created_at)
    select ${tx.club.id}, unnest(${userIds}::uuid[]), ${JSON.stringify(notice)}, ${actorId}, ${tx.now}
  `.execute(tx.db);
  tellPlayers(tx, tx.club.id, userIds, 'notifications');
}
