import { sql } from 'kysely';
import { refuse } from '@splitstep/shared/api/errors';
import type { Reply } from '@splitstep/shared/api/types';
import type { Context } from '../services/core/context';

export async function getHealth({ db }: Context): Promise<Reply<'getHealth'>> {
  await sql`select 1`.execute(db).catch(() => refuse('unavailable'));
  return { status: 'ok' };
}
