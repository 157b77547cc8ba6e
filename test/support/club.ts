import { stringify } from 'yaml';
import { instantAt } from '@splitstep/shared/utils/clubTime';
import { applyClubFile } from '../../server/services/clubFile/apply';
import { loadClub } from '../../server/services/clubs/setup';
import { transact } from '../../server/services/core/transaction';
import { changeCredit } from '../../server/services/payments/credit';
import type { Backend } from './backend';
import { clubFile, type ClubScenario } from './clubFile';
import { asMember } from './member';
import { createPlayer, type Player, type PlayerScenario } from './player';

function idByKey(things: { id: string; key: string }[], key: string): string {
  const thing = things.find((one) => one.key === key);
  if (!thing) throw new Error(`The scenario has no ${key}`);
  return thing.id;
}

/** Makes a club from a club file, as the club command does. */
export async function createClub(backend: Backend, scenario?: ClubScenario) {
  let file = clubFile(scenario);
  async function apply() {
    const { clubId } = await applyClubFile(
      backend.context(),
      stringify(file, { aliasDuplicateObjects: false }),
    );
    return loadClub(backend.context(), clubId);
  }
  let setup = await apply();

  const club = {
    id: setup.id,
    name: setup.name,
    slug: file.slug,
    joinCode: file.joinCode,
    /** For calling a service directly, as the club command does. */
    context: () => ({ ...backend.context(), club: setup }),
    courtId: (key: string) => idByKey(setup.courts, key),
    coachId: (key: string) => idByKey(setup.coaches, key),
    /** The instant of `YYYY-MM-DD HH:MM` in the club's zone. */
    at: (wallTime: string) =>
      instantAt(
        wallTime.slice(0, 10),
        Number(wallTime.slice(11, 13)) * 60 + Number(wallTime.slice(14)),
        setup.timezone,
      ),
  };

  /** `credit` is in minor units, as if sold at the desk. */
  async function admit(player: Player, { credit = 0 } = {}) {
    await player.call('joinClub', { clubId: club.id, joinCode: club.joinCode });
    if (credit > 0) {
      await transact({ ...club.context(), userId: player.id }, (tx) =>
        changeCredit(tx, { amount: credit, reason: 'topup', paymentId: null }),
      );
    }
    return asMember(backend, club, player);
  }

  const addMember = async ({ credit, ...player }: PlayerScenario & { credit?: number } = {}) =>
    admit(await createPlayer(backend, player), { credit });

  return {
    ...club,
    admit,
    addMember,
    addMembers: (count: number, { credit = 0 } = {}) =>
      Promise.all(
        Array.from({ length: count }, (_, at) => addMember({ name: `Player ${at + 1}`, credit })),
      ),
    /** Applies the file again with these parts changed. */
    async change({ policy, features, ...rest }: ClubScenario) {
      file = clubFile({
        ...file,
        ...rest,
        policy: { ...file.policy, ...policy },
        features: { ...file.features, ...features },
      });
      setup = await apply();
    },
  };
}
