import type { KeyObject } from 'node:crypto';
import type pg from 'pg';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Club, Coach, Court } from '@splitstep/shared/api/types';
import type { Instant } from '@splitstep/shared/utils/instant';
import type { Database } from '../../database/connection';
import type { Clock } from '../../ports/clock';
import type { Mailer } from '../../ports/mailer';
import type { PaymentGateway } from '../../ports/paymentGateway';
import type { PushSender } from '../../ports/pushSender';

/** A club as it stands, with its retired courts and coaches too, which old bookings name. */
export interface ClubSetup extends Omit<Club, 'acceptsCard'> {
  revision: string;
  courts: (Court & { key: string; retired: boolean })[];
  coaches: (Coach & { key: string; retired: boolean })[];
}

/** What any service can count on, in the server and in the club command. */
export interface Context {
  db: Database;
  queue: PgBoss;
  clock: Clock;
  /** When this request, transaction or sweep began. */
  now: Instant;
  log: Logger;
  gateway?: PaymentGateway;
}

export interface ClubContext extends Context {
  club: ClubSetup;
}

/** Work done by or for one player at one club. */
export interface PlayerContext extends ClubContext {
  userId: string;
}

export interface ServerContext extends Context {
  pool: pg.Pool;
  mailer: Mailer;
  /** Without one, notifications go to the inbox and by mail alone. */
  pushSender?: PushSender;
  secret: KeyObject;
  supportEmail: string;
}

export interface RequestContext extends ServerContext {
  network: () => string;
}

/** An `Idempotency-Key`, with a digest of the request that it came with. */
export interface RetryKey {
  key: string;
  fingerprint: string;
}

export interface UserContext extends RequestContext {
  userId: string;
  sessionId: string;
  retry?: RetryKey;
}

export interface MemberContext extends UserContext {
  club: ClubSetup;
}

export const atPresent = <C extends Context>(ctx: C): C => ({ ...ctx, now: ctx.clock.now() });
