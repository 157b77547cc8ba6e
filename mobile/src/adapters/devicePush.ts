import * as Notifications from 'expo-notifications';
import type { PushService } from '../ports/push';

const dataOf = ({ request }: Notifications.Notification) => request.content.data ?? {};

export const devicePush: PushService = {
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,

  async getDeviceToken() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onMessage(handler) {
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler({ data: dataOf(notification), opened: false }),
      ),
      Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        handler({ data: dataOf(notification), opened: true }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
