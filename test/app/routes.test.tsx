import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { useCarts } from '../../mobile/src/stores/carts';
import { createFakeBackend } from '../fake/backend';
import { createFakeClub, createFakePlayer } from '../fake/scenario';
import { populateClub } from '../support/populatedClub';
import { SAMPLE_CLUB } from '../support/sampleClub';
import { serveFakeBackend } from './support/fakeServer';
import { elapse, preparePhone } from './support/phone';

jest.useFakeTimers();

const ROUTES_DIRECTORY = './mobile/app';

/**
 * One case for each route file. `text` must appear on the screen. `parameter` is the key, in the
 * scenario's `parameters`, of the route's dynamic segment. `player` defaults to `member`.
 */
const ROUTE_CASES = {
  '(tabs)/book': { text: 'Padel 2' },
  '(tabs)/index': { text: '$160.00' },
  '(tabs)/me': { text: 'Maya Chen' },
  '(tabs)/programs': { text: 'Spring league' },
  '(tabs)/shop': { text: 'Club tee' },
  '+not-found': { text: "This link doesn't lead anywhere" },
  'announcements/[id]': { text: 'The courts are lit until 22:00.', parameter: 'announcement' },
  'bookings/[id]/confirmed': { text: 'Padel 1', parameter: 'booking' },
  'bookings/[id]/index': { text: 'Ben Cole', parameter: 'booking' },
  'bookings/[id]/reschedule': { text: 'Padel 2', parameter: 'booking' },
  'bookings/index': { text: 'Tennis 1' },
  cart: { text: '$50.00' },
  'club-info': { text: '1 Quay Street' },
  clubs: { text: 'Harbor Racket Club' },
  'coaches/[id]': { text: 'Rosa Vidal', parameter: 'coach' },
  'delete-account': { text: 'Spring league' },
  inbox: { text: 'Ben Cole' },
  'legal/[document]': { text: 'Crashlytics', parameter: 'document' },
  'notification-settings': { text: '24 hours and 2 hours before you play' },
  'open-games': { text: '3 spots left' },
  'orders/[id]': { text: 'Club tee', parameter: 'order' },
  'orders/index': { text: 'Club tee' },
  'products/[id]': { text: '$25.00', parameter: 'product' },
  profile: { text: '@players.test' },
  'programs/[id]': { text: 'Chen / Cole', parameter: 'program' },
  'sign-in': { text: 'Send code', player: 'signedOut' },
  'slot-alerts': { text: 'Tennis' },
  'wallet/activity': { text: 'Padel 1' },
  'wallet/index': { text: 'Ball machine pass' },
  'wallet/packs/[id]': { text: 'Padel 1', parameter: 'pack' },
  'wallet/packs/index': { text: 'Court 10-pack' },
  'wallet/payments': { text: '$280.00' },
  'wallet/plans': { text: 'A locker and towel service' },
  welcome: { text: "What's your name?", player: 'newUser' },
};

async function createScenario() {
  const backend = createFakeBackend();
  const club = createFakeClub(backend, { ...SAMPLE_CLUB, contact: { address: '1 Quay Street' } });
  club.postNews({ title: 'New lights', body: 'The courts are lit until 22:00.' });
  club.publishStandings('league', [
    { rank: 1, participantName: 'Chen / Cole', played: 2, won: 2, lost: 0, points: 6 },
  ]);
  const { owner, ids } = await populateClub(club);
  const [announcement] = (await owner.call('listAnnouncements')).items;
  return {
    club,
    server: serveFakeBackend(backend),
    players: { member: owner, newUser: createFakePlayer(backend, { name: '' }), signedOut: null },
    parameters: {
      ...ids,
      announcement: announcement.id,
      coach: club.coachId('coach'),
      document: 'privacy',
    },
  };
}

async function renderApp(initialUrl: string, player) {
  const account = player && { user: await player.call('getMe'), tokens: player.createTokens() };
  const { wrapper } = await preparePhone(account);
  if (player) {
    const items = [{ sku: 'TEE-M', qty: 2, name: 'Club tee' }];
    useCarts.setState({ [`${player.id} ${player.clubId}`]: { items } });
  }
  renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper });
}

const findText = (text: string) => screen.findAllByText(text, { exact: false });

test('every route file has a case', () => {
  const routeFiles = readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll(sep, '/').replace('.tsx', ''));

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routeFiles.sort());
});

test.each(Object.entries(ROUTE_CASES))(
  '%s renders its content',
  async (route, { text, parameter, player = 'member' }) => {
    const { server, players, parameters } = await createScenario();
    const segments = route.split('/').filter((segment) => !['(tabs)', 'index'].includes(segment));
    const url = `/${segments.join('/')}`.replace(/\[\w+\]/, parameters[parameter]);

    await renderApp(url, players[player]);

    expect(await findText(text)).not.toHaveLength(0);
    await elapse();
    expect(screen).toHavePathname(url);
    expect(server.errors).toEqual([]);
  },
);

test('the cases cannot match the Home screen, which stays mounted under other routes', async () => {
  const { players } = await createScenario();
  await renderApp('/club-info', players.member);

  await screen.findByText('New lights', { includeHiddenElements: true });
  expect(screen.queryByText('New lights')).toBeNull();
});

test('an invitation that arrives over the socket appears on the open bookings screen', async () => {
  const { club, players } = await createScenario();
  const host = await club.addMember();
  await renderApp('/bookings', players.member);
  await findText('Padel 1');
  await elapse();
  expect(screen.queryByText(/Padel 2/)).toBeNull();

  await act(() => host.book({ court: 'padel-2', guestIds: [players.member.id] }));

  expect(await findText('Padel 2')).not.toHaveLength(0);
});
