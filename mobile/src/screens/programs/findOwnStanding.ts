import type { Standing } from '@splitstep/shared/api/types';

const TEAM_SEPARATOR = /[/&+]/;

const normalizeName = (name: string) => name.normalize().trim().toLowerCase();

/**
 * Standings hold free text and no user ids. A row matches if a member of its team, as in
 * "Chen / Okafor", is `playerName` or its last words. Returns undefined unless exactly one matches.
 */
export function findOwnStanding(standings: Standing[], playerName: string): Standing | undefined {
  const fullName = normalizeName(playerName);
  const matches = standings.filter(({ participantName }) =>
    participantName
      .split(TEAM_SEPARATOR)
      .map(normalizeName)
      .some((member) => fullName === member || fullName.endsWith(` ${member}`)),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
