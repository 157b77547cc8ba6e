import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Slot } from 'expo-router';
import { Text } from 'react-native';
import { elapse, preparePhone } from '../../../../../test/app/support/phone';
import { accountOf, scriptServer } from '../../../../../test/app/support/scriptedServer';
import * as rootLayout from '../../../../app/_layout';
import { Sheet } from '../../../components/Sheet';

async function openUnlistedRoute(account, UnlistedScreen = () => <Text>unlisted</Text>) {
  const phone = await preparePhone(account);
  const routes = {
    _layout: rootLayout,
    'sign-in': () => <Text>sign-in</Text>,
    welcome: () => <Text>welcome</Text>,
    clubs: () => <Text>clubs</Text>,
    '(tabs)/_layout': () => <Slot />,
    '(tabs)/index': () => <Text>home</Text>,
    'unlisted/index': UnlistedScreen,
  };
  renderRouter(routes, { initialUrl: '/unlisted', wrapper: phone.wrapper });
  await elapse();
  return phone;
}

describe('a route with no entry in routeAccess', () => {
  const member = accountOf('maya');
  const unnamedPlayer = accountOf('maya', { name: '' });

  it.each([
    ['a visitor', 'sign-in', undefined, {}],
    ['a player with no name', 'welcome', unnamedPlayer, { getMe: () => unnamedPlayer.user }],
    ['a player with no club', 'clubs', member, { listMyClubs: () => ({ items: [] }) }],
    ['a member', 'unlisted', member, {}],
  ])('routes %s to %s', async (_, expectedRoute, account, responses) => {
    scriptServer(responses);
    await openUnlistedRoute(account);
    expect(await screen.findByText(expectedRoute)).toBeOnTheScreen();
  });

  it('reports a render error and recovers on Retry', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    scriptServer();
    const crash = new Error('Out of bounds');
    let shouldThrow = true;
    const phone = await openUnlistedRoute(member, () => {
      if (shouldThrow) throw crash;
      return <Text>recovered</Text>;
    });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(phone.crashReporter.errors).toEqual([crash]);

    shouldThrow = false;
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('recovered')).toBeOnTheScreen();
  });

  it('catches a render error in one of its sheets', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    scriptServer();
    const error = new Error('Out of bounds');
    const FailingContent = () => {
      throw error;
    };

    const phone = await openUnlistedRoute(member, () => (
      <Sheet open title="Padel 4" onClose={jest.fn()}>
        <FailingContent />
      </Sheet>
    ));

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(phone.crashReporter.errors).toEqual([error]);
  });
});
