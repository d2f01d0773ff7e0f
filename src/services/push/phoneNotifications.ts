import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushMessage, PushPermission } from './PushChannel';

const ANDROID_CHANNELS = { alerts: 'Alerts', reminders: 'Appointment reminders' };

async function openChannel(id: keyof typeof ANDROID_CHANNELS) {
  if (Platform.OS !== 'android') return undefined;
  await Notifications.setNotificationChannelAsync(id, {
    name: ANDROID_CHANNELS[id],
    importance: Notifications.AndroidImportance.HIGH,
  });
  return id;
}

function permissionFrom(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undecided' : 'denied';
}

export const readPermission = async () => permissionFrom(await Notifications.getPermissionsAsync());

export async function askPermission() {
  // Android 13 shows its question only once a channel exists.
  await openChannel('alerts');
  return permissionFrom(await Notifications.requestPermissionsAsync());
}

/** Shows a notification now or, given a time, then. */
export async function raise({ id, title, body, path }: PushMessage, date?: number) {
  const channelId = await openChannel(date ? 'reminders' : 'alerts');
  const atOnce = channelId ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { id, title, body, path } },
    trigger: date
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
      : atOnce,
  });
}

export const pendingIds = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

export const cancel = (id: string) => Notifications.cancelScheduledNotificationAsync(id);
