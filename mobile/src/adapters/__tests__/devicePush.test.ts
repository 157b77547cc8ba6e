import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from '../devicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const data = { kind: 'reminder' };
const notification = { request: { content: { data } } };

beforeEach(() => jest.clearAllMocks());

test('getDeviceToken returns the native token', async () => {
  expect(await devicePush.getDeviceToken()).toBe('native-token');
});

test('getDeviceToken returns null without the permission, and does not request it', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await devicePush.getDeviceToken()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission creates the notification channel on Android only', async () => {
  await devicePush.requestPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['club'] : []);
});

test('onMessage distinguishes a received push from a tapped one', () => {
  const handler = jest.fn();
  devicePush.onMessage(handler);
  const [emitReceived] = Notifications.addNotificationReceivedListener.mock.lastCall;
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitReceived(notification);
  emitResponse({ notification });

  expect(handler.mock.calls).toEqual([[{ data, opened: false }], [{ data, opened: true }]]);
});

test('onMessage delivers and clears the tap that launched the app', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  devicePush.onMessage(handler);

  expect(handler.mock.calls).toEqual([[{ data, opened: true }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
