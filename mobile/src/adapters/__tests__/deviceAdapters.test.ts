import { addEventListener, configure } from '@react-native-community/netinfo';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createCrashlyticsReporter } from '../crashlyticsReporter';
import { createNetInfoConnectivity } from '../netInfoConnectivity';
import { secureTokenStore } from '../secureTokenStore';
import { systemCalendar } from '../systemCalendar';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
  };
});

beforeEach(() => jest.clearAllMocks());

test('tokens come back from the keychain as they were saved', async () => {
  expect(await secureTokenStore.load()).toBeNull();
  const tokens = { current: { accessToken: 'a', refreshToken: 'r' }, retired: ['old'] };
  await secureTokenStore.save(tokens);
  expect(await secureTokenStore.load()).toEqual(tokens);
});

test("connectivity probes the app's own server, and takes unknown for connected", () => {
  const heard = [];
  createNetInfoConnectivity('https://api.splitstep.test').subscribe((state) => heard.push(state));
  expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.splitstep.test/health');

  const [report] = addEventListener.mock.lastCall;
  report({ isConnected: true, isInternetReachable: null });
  report({ isConnected: true, isInternetReachable: false });
  report({ isConnected: false, isInternetReachable: null });
  expect(heard).toEqual([true, false, false]);
});

describe('crash reports', () => {
  const personal = Object.assign(
    new TypeError(`No maya@players.test, +1 (555) 010-0199 or ${'t'.repeat(43)}`),
    {
      user: { name: 'Maya Chen' },
    },
  );
  const uncaught = jest.fn();
  beforeEach(() => {
    let handler = uncaught;
    globalThis.ErrorUtils = {
      getGlobalHandler: () => handler,
      setGlobalHandler: (next) => (handler = next),
    };
    globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
    globalThis.__DEV__ = false;
  });
  afterEach(() => {
    globalThis.__DEV__ = true;
  });

  test('crashes and non-fatal errors keep their frames and lose personal data', () => {
    createCrashlyticsReporter().recordError(personal);
    ErrorUtils.getGlobalHandler()(personal, true);

    for (const report of [recordError.mock.lastCall[1], uncaught.mock.lastCall[0]]) {
      expect(String(report)).toBe('TypeError: No [redacted], [redacted] or [redacted]');
      expect(report.stack).toContain('deviceAdapters.test.ts');
      expect(report.stack + JSON.stringify(report)).not.toMatch(/maya|0199/i);
    }
  });

  test('an unhandled rejection is recorded without personal data', () => {
    createCrashlyticsReporter();
    const [trackerOptions] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

    trackerOptions.onUnhandled(0, personal);

    expect(trackerOptions.allRejections).toBe(true);
    expect(recordError.mock.lastCall[1].message).toBe('No [redacted], [redacted] or [redacted]');
  });

  test('a non-fatal global error does not reach the handler that terminates the app', () => {
    createCrashlyticsReporter();

    ErrorUtils.getGlobalHandler()(personal, false);

    expect(uncaught).not.toHaveBeenCalled();
    expect(recordError).toHaveBeenCalledTimes(1);
  });

  test("a development build keeps React Native's rejection tracker", () => {
    globalThis.__DEV__ = true;

    createCrashlyticsReporter();

    expect(HermesInternal.enablePromiseRejectionTracker).not.toHaveBeenCalled();
  });

  test('a build with no Firebase project reports nothing', () => {
    getApps.mockReturnValueOnce([]);
    createCrashlyticsReporter().recordError(personal);
    expect(getCrashlytics).not.toHaveBeenCalled();
    expect(recordError).not.toHaveBeenCalled();
  });
});

describe('calendar', () => {
  const event = {
    title: 'Padel 1',
    start: '2027-03-03T15:00:00.000Z',
    end: '2027-03-03T16:00:00.000Z',
    timezone: 'Europe/Rome',
  };
  const runOn = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  test("the system's dialog opens without asking for access", async () => {
    runOn('17.0');
    expect(await systemCalendar.offerEvent(event)).toBe('offered');
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Padel 1',
      startDate: event.start,
      endDate: event.end,
      timeZone: 'Europe/Rome',
    });
  });

  test('only an older iOS asks for access, and takes no for an answer', async () => {
    runOn('16.4');
    expect(await systemCalendar.offerEvent(event)).toBe(
      Platform.OS === 'ios' ? 'denied' : 'offered',
    );
  });
});
