import { CATALOG, COURT_PLAN } from './catalog';

/** A club scenario with one item of each kind that a member can book or buy. */
export const SAMPLE_CLUB = {
  ...CATALOG,
  coaches: [{ key: 'coach', name: 'Rosa Vidal', sports: ['padel', 'tennis'], ratePerHour: 70 }],
  plans: [{ ...COURT_PLAN, name: 'Ball machine pass', includes: ['ballMachine'] }],
  programs: [
    {
      key: 'league',
      kind: 'league',
      title: 'Spring league',
      sport: 'padel',
      capacity: 1,
      price: 40,
      start: '2027-03-10',
      end: '2027-03-10',
      sessions: [{ days: ['wed'], from: '18:00', to: '19:30' }],
    },
  ],
};

/** Returns the member's enrollment in the club's first program. */
export async function getEnrollment(member) {
  return (await member.call('listPrograms')).items[0].enrollment;
}

/** Pays by card for the club's first program, or joins its waitlist. Returns the enrollment. */
export async function joinProgram(member) {
  const [{ id }] = (await member.call('listPrograms')).items;
  const { checkout } = await member.call('enroll', { id });
  if (checkout) await member.pay(checkout);
  return getEnrollment(member);
}
