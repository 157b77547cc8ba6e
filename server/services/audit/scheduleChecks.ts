import { sql } from 'kysely';
import type { Check } from './check';

/**
 * A court or coach is never sold twice. Claims cannot overlap, so for future time it is enough
 * that every booking and session has its claims. Past claims are deleted, so bookings are also
 * compared directly.
 */
export const scheduleChecks: Check[] = [
  {
    problem: 'A confirmed booking overlaps another on its court or with its coach',
    query: sql`select club_id, id from (
        select club_id, id, starts_at, max(ends_at) over (
          partition by resource_id order by starts_at, id
          rows between unbounded preceding and 1 preceding) as previous_end
        from bookings, unnest(array[court_id, coach_id]) as resource_id
        where status = 'confirmed' and resource_id is not null
      ) as schedule where starts_at < previous_end`,
  },
  {
    problem: "A confirmed booking's time is not reserved for it",
    query: sql`select bookings.club_id, bookings.id
      from clock, bookings join courts on courts.id = court_id,
        unnest(array[court_id, coach_id] || covers) as required_id
      where status = 'confirmed' and ends_at > now and required_id is not null
        and not exists (select from claims
          where holder_id = bookings.id and resource_id = required_id and expires_at is null
            and claims.starts_at = bookings.starts_at and claims.ends_at = bookings.ends_at)`,
  },
  {
    problem: "A program session's time is not reserved for it",
    query: sql`select programs.club_id, programs.id
      from clock, program_sessions as sessions join programs on programs.id = program_id,
        unnest(resource_ids) as required_id
      where not cancelled and not retired and sessions.ends_at > now
        and not exists (select from claims
          where holder_id = sessions.id and resource_id = required_id)`,
  },
];
