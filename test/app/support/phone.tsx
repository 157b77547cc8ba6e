import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Tokens, User } from '@splitstep/shared/api/types';
import { act } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { queryClient } from '../../../mobile/src/api/queryClient';
import { AppProviders } from '../../../mobile/src/AppProviders';
import type { Services } from '../../../mobile/src/ports/services';
import { useServerClock } from '../../../mobile/src/stores/serverClock';
import { beginSession, endSession } from '../../../mobile/src/stores/session';
import { createLocalDevice } from '../../standIns/localDevice';
import { API_URL } from './network';

/** Lets fake time pass, and the app do whatever it has in hand. */
export const elapse = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A wiped phone, signed in if given an account. `wrapper` goes to `renderRouter` or `render`. */
export async function preparePhone(
  account?: { user: User; tokens: Tokens },
  overrides?: Partial<Services>,
) {
  endSession();
  queryClient.clear();
  useServerClock.setState(useServerClock.getInitialState());
  await AsyncStorage.clear();

  const services = { ...createLocalDevice(), apiUrl: API_URL, ...overrides };
  if (account) {
    await services.tokenStore.save({ current: account.tokens, retired: [] });
    beginSession(account.user);
  }

  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  return {
    ...services,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
    setAppState: (state: AppStateStatus) =>
      act(async () => appStateListeners.forEach((listener) => listener(state))),
  };
}
