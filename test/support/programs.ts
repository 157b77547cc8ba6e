import type { PaymentMethod } from '@splitstep/shared/api/types';
import { findProgramId } from '../../server/services/programs/reads';
import type { Backend } from './backend';
import { createClub } from './club';
import type { ClubScenario } from './clubFile';
import type { asMember } from './member';

type Member = ReturnType<typeof asMember>;

/** Three Wednesday evenings with one place, the first nine days after the backend's start. */
export const CLINIC = {
  key: 'clinic',
  kind: 'clinic',
  title: 'Third-shot clinic',
  sport: 'padel',
  capacity: 1,
  price: 40,
  start: '2027-03-10',
  end: '2027-03-24',
  sessions: [{ days: ['wed'], from: '18:00', to: '19:30', courts: ['padel-1'] }],
};

/** What members do about one of the club's programs. */
export async function programAt(club: Awaited<ReturnType<typeof createClub>>, key: string) {
  const id = await findProgramId(club.context(), key);
  const seenBy = (member: Member) => member.call('getProgram', { id });
  const enrollmentOf = async (member: Member) => (await seenBy(member)).enrollment;
  const own = async (member: Member) => ({ id: (await enrollmentOf(member))?.id });
  return {
    id,
    seenBy,
    enrollmentOf,
    /** Pays for a place, or joins the waitlist. */
    async join(member: Member, method?: PaymentMethod) {
      const { checkout } = await member.call('enroll', { id });
      if (checkout) await member.pay(checkout, method);
    },
    accept: async (member: Member) => member.call('acceptOffer', await own(member)),
    withdraw: async (member: Member) => member.call('withdraw', await own(member)),
    /** Each member's place in the queue, or else their status. */
    statuses: async (members: Member[]) =>
      (await Promise.all(members.map(enrollmentOf))).map((one) => one?.position ?? one?.status),
  };
}

/** A club with the clinic, which `players` members have joined in turn. */
export async function createClinic(
  backend: Backend,
  { players = 0, ...differences }: Record<string, unknown> & { players?: number } = {},
  scenario: ClubScenario = {},
) {
  const club = await createClub(backend, {
    programs: [{ ...CLINIC, ...differences }],
    ...scenario,
  });
  const clinic = await programAt(club, CLINIC.key);
  const members = await club.addMembers(players);
  for (const member of members) await clinic.join(member);
  return { club, clinic, members };
}
