import { bookingWindow } from '@splitstep/shared/rules/slots';
import type { LocalDate } from '@splitstep/shared/utils/clubTime';
import type { ClubSetup } from '../../../server/services/core/context';
import type { Environment } from '../environment/environment';
import type { Random } from '../random';
import { createApiClient, type Credentials } from './apiClient';
import { ExpectedState } from './expectedState';
import { LiveGrid } from './liveGrid';

interface PlayerOptions {
  member: Credentials & { id: string };
  club: ClubSetup;
  credit: number;
  /** The day whose grid the player watches and books. */
  date: LocalDate;
  friendIds: string[];
  random: Random;
}

export type Player = ReturnType<typeof createSimulatedPlayer>;

export function createSimulatedPlayer(
  environment: Environment,
  { member, club, credit, date, friendIds, random }: PlayerOptions,
) {
  const { backend, cluster, timeline } = environment;
  const callApi = createApiClient(environment, member);
  return {
    id: member.id,
    clubId: club.id,
    date,
    friendIds,
    random,
    timeline,
    callApi,
    chargeCard: backend.processor.purchase,
    bookingWindow: bookingWindow(club, backend.clock.now()),
    expected: new ExpectedState(credit),
    /** Failures that neither a fault nor a competing player explains. */
    errors: [] as string[],
    grid: new LiveGrid({
      clubId: club.id,
      token: member.token,
      pickUrl: cluster.pickUrl,
      fetchAvailability: () => callApi('getAvailability', { date }),
    }),
  };
}
