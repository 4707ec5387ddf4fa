import * as Notifications from 'expo-notifications';
import { PUSH_WORDS } from '@/strings/push';
import type { Notifier } from './localPush';

const CHANNEL = 'orders';

export const notifier: Notifier = {
  async prepare() {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    // Android shows its permission prompt only once a channel exists. iOS ignores channels.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: PUSH_WORDS.channel,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },
  show: ({ title, body, path }) =>
    Notifications.scheduleNotificationAsync({
      identifier: path,
      content: { title, body, sound: true, data: { path } },
      trigger: { channelId: CHANNEL },
    }),
  clear: () => Notifications.dismissAllNotificationsAsync(),
  onTap(handler) {
    const taps = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
      const { title, body, data } = notification.request.content;
      handler({ title: title ?? '', body: body ?? '', path: String(data.path) });
    });
    return () => taps.remove();
  },
};
