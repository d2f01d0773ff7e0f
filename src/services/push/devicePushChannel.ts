import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import type { AppServices } from '../AppServices';
import { PhoneAlarms } from './PhoneAlarms';
import { askPermission, raise, readPermission } from './phoneNotifications';
import type { PushChannel } from './PushChannel';
import { pushHandlers } from './pushHandlers';

/** The phone's own notifications, raised by the app. It never asks for a push token. */
export function devicePushChannel({
  storage,
  clock,
}: Pick<AppServices, 'storage' | 'clock'>): PushChannel {
  const { onMessage, arrived, tapped } = pushHandlers();
  const alarms = new PhoneAlarms(storage, clock);

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function hearTap(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    tapped(response.notification.request.content.data);
  }
  Notifications.addNotificationResponseReceivedListener(hearTap);
  hearTap(Notifications.getLastNotificationResponse());

  // The user may be back from allowing notifications, or exact alarms, in the system's settings.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') alarms.renew().catch(console.error);
  });

  return {
    onMessage,
    permission: readPermission,
    schedule: (messages) => alarms.set(messages),

    async register() {
      const permission = await askPermission();
      await alarms.renew();
      return permission;
    },

    async deliver(message) {
      if ((await readPermission()) !== 'granted') arrived(message);
      else if (!(await alarms.covers(message.id))) await raise(message);
    },

    async showUnread(messageIds) {
      await Notifications.setBadgeCountAsync(messageIds.length);
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        const id = request.identifier;
        if (!messageIds.includes(id) && !alarms.isWanted(id))
          await Notifications.dismissNotificationAsync(id);
      }
    },
  };
}
