import type { DemoClub } from '../demoClub';
import { addMember } from '../demoMember';
import { AMIR, JO, MAYA, OTHER_PLAYERS } from '../players';

export type HarborMembers = Awaited<ReturnType<typeof addHarborMembers>>;

export async function addHarborMembers(club: DemoClub) {
  return {
    maya: await addMember(club, MAYA),
    jo: await addMember(club, JO),
    amir: await addMember(club, AMIR),
    others: await Promise.all(OTHER_PLAYERS.map((player) => addMember(club, player))),
  };
}
