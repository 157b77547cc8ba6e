import { resourcesOf } from '@splitstep/shared/rules/slots';
import { addDays, instantAt, weekdayOf } from '@splitstep/shared/utils/clubTime';
import type { TimeRange } from '@splitstep/shared/utils/instant';
import type { ClubFile } from '../clubFile/schema';
import type { ClubSetup } from '../core/context';

export type ProgramEntry = ClubFile['programs'][number];

export interface DatedSession extends TimeRange {
  courtIds: string[];
  coachId: string | null;
  resourceIds: string[];
}

function placeOf(club: ClubSetup, weekly: ProgramEntry['sessions'][number]) {
  const courts = club.courts.filter(({ key }) => weekly.courts.includes(key));
  const coachId = club.coaches.find(({ key }) => key === weekly.coach)?.id ?? null;
  const ground = courts.flatMap((court) => resourcesOf(court));
  return {
    courtIds: courts.map(({ id }) => id).sort(),
    coachId,
    resourceIds: [...new Set(coachId ? [...ground, coachId] : ground)].sort(),
  };
}

/** The weekly sessions on each of their dates, in order of time. */
export function datedSessions(club: ClubSetup, entry: ProgramEntry): DatedSession[] {
  const sessions: DatedSession[] = [];
  for (let date = entry.start; date <= entry.end; date = addDays(date, 1)) {
    for (const weekly of entry.sessions.filter(({ days }) => days.includes(weekdayOf(date)))) {
      const start = instantAt(date, weekly.from, club.timezone);
      const end = instantAt(date, weekly.to, club.timezone);
      // The hour that the clocks skip holds no session.
      if (start < end) sessions.push({ start, end, ...placeOf(club, weekly) });
    }
  }
  return sessions.sort((a, b) => a.start.localeCompare(b.start));
}

export function spanOf(sessions: DatedSession[]) {
  const [first, last] = [sessions[0], sessions.at(-1)];
  if (!first || !last) return undefined;
  const endsAt = sessions.reduce((latest, { end }) => (end > latest ? end : latest), last.end);
  return { startsAt: first.start, closesAt: last.start, endsAt };
}
