import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { credentials } from '../../mobile/src/api/client';
import { signOut } from '../../mobile/src/hooks/account';
import { usePushPermissionStore } from '../../mobile/src/stores/pushPermission';
import { beginSession, useSession } from '../../mobile/src/stores/session';
import { elapse, preparePhone } from './support/phone';
import { accountOf, clubNamed, scriptServer } from './support/scriptedServer';

jest.useFakeTimers();

const clubs = ['harbor', 'lakeside'].map((id) => ({
  ...clubNamed(id),
  features: {},
  hours: [],
  sports: [],
}));
const offerLink = { kind: 'waitlistOffer', clubId: 'lakeside', subjectId: 'clinic' };

async function launchApp({ allowsPush = true, tappedLink = undefined } = {}) {
  const server = scriptServer({
    listMyClubs: () => ({ items: clubs }),
    updateNotificationPref: ({ request }) => request,
  });
  const phone = await preparePhone(accountOf('ana'));
  usePushPermissionStore.setState({ wasRequested: true });
  phone.push.allows = allowsPush;
  if (tappedLink) phone.push.emit({ data: tappedLink, opened: true });

  const app = renderRouter('./mobile/app', { wrapper: phone.wrapper });
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await elapse();
  await elapse();
  return { app, phone, getRegistrations: () => server.callsTo('updateNotificationPref') };
}

test("the tap that launches the app opens its screen in the push's club", async () => {
  const { app } = await launchApp({ tappedLink: offerLink });

  expect(app.getPathname()).toBe('/programs/clinic');
  expect(useSession.getState().activeClubId).toBe('lakeside');
});

test('a push from a club that the player has left opens the inbox', async () => {
  const { app } = await launchApp({ tappedLink: { ...offerLink, clubId: 'former' } });

  expect(app.getPathname()).toBe('/inbox');
  expect(useSession.getState().activeClubId).toBe('harbor');
});

test('granting the permission in the system settings registers the device on return', async () => {
  const { phone, getRegistrations } = await launchApp({ allowsPush: false });
  expect(screen.getByText('Notifications are off')).toBeTruthy();

  await phone.setAppState('background');
  phone.push.allows = true;
  await phone.setAppState('active');

  const request = { deviceToken: phone.push.token, devicePlatform: Platform.OS };
  await waitFor(() => expect(getRegistrations()).toMatchObject([{ request }]));
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('the next account on the phone registers the device token again', async () => {
  const { getRegistrations } = await launchApp();
  const nextAccount = accountOf('ben');

  await act(signOut);
  await credentials().adopt(nextAccount.tokens);
  await act(async () => beginSession(nextAccount.user));

  await waitFor(() =>
    expect(getRegistrations()).toMatchObject([{ token: 'ana-access' }, { token: 'ben-access' }]),
  );
});
