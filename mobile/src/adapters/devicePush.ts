import { PUSH_CHANNEL } from '@splitstep/shared/api/values';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { PushService } from '../ports/push';

// Without a handler, expo-notifications hides a push that arrives in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

const getData = ({ request }: Notifications.Notification) => request.content.data ?? {};

/** Idempotent. Android 13 and later show the permission dialog only once a channel exists. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePush: PushService = {
  async requestPermission() {
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getDeviceToken() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    // Android 12 and earlier grant the permission without a call to `requestPermission`.
    await createAndroidChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onMessage(handler) {
    function handleTap({ notification }: Notifications.NotificationResponse) {
      // Otherwise the next subscriber would receive this response as `launchResponse`.
      Notifications.clearLastNotificationResponse();
      handler({ data: getData(notification), opened: true });
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler({ data: getData(notification), opened: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
