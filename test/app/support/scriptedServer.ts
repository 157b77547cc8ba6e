import { refuse } from '@splitstep/shared/api/errors';
import { NO_REPLY, serveCalls } from './network';

export const accountOf = (name: string, profile = {}) => ({
  user: {
    id: name,
    name,
    email: `${name}@players.test`,
    language: 'en',
    deletionRequestedAt: null,
    ...profile,
  },
  tokens: { accessToken: `${name}-access`, refreshToken: `${name}-refresh` },
});

export const clubNamed = (id: string) => ({
  id,
  name: id,
  timezone: 'America/New_York',
  policy: { currency: 'USD' },
  contact: { phone: '555 0100' },
  acceptsCard: true,
});

/** For tests of the app's plumbing, which need to say exactly what each route answers, and when. */
export function scriptServer(answers = {}) {
  const script = {
    isDown: false,
    now: '2027-03-01T14:00:00.000Z',
    answers: {
      getHealth: () => ({ status: 'ok' }),
      getMe: ({ token }) => accountOf(token.split('-')[0]).user,
      listMyClubs: () => ({ items: [clubNamed('harbor'), clubNamed('lakeside')] }),
      listBookings: () => ({ items: [] }),
      getWallet: () => ({ credit: 0, packs: [], subscriptions: [] }),
      signOut: () => ({}),
      ...answers,
    },
  };
  const network = serveCalls(
    (call) => {
      if (script.isDown) throw NO_REPLY;
      return (script.answers[call.name] ?? (() => refuse('not_found')))(call);
    },
    () => script.now,
  );
  return Object.assign(script, network);
}
