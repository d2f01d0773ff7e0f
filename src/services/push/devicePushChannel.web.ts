import type { PushChannel, PushPermission } from './PushChannel';
import { pushHandlers } from './pushHandlers';

// Safari on a phone has them only for an app added to the home screen.
const isSupported = () => 'Notification' in window && 'serviceWorker' in navigator;

async function permission(): Promise<PushPermission> {
  if (!isSupported()) return 'unsupported';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

/** Phones' browsers let only a service worker show notifications. */
async function notifier() {
  if ((await permission()) !== 'granted') return undefined;
  const registration = await navigator.serviceWorker.getRegistration();
  return registration?.active ? registration : undefined;
}

/** The browser's own notifications, raised for as long as any tab has the app open. */
export function devicePushChannel(): PushChannel {
  const { onMessage, arrived, tapped } = pushHandlers();
  if (isSupported())
    navigator.serviceWorker.addEventListener('message', ({ data }) => tapped(data));

  return {
    onMessage,
    permission,

    async register() {
      if (isSupported()) await Notification.requestPermission();
      return permission();
    },

    async deliver(message) {
      const worker = await notifier();
      if (!worker) return arrived(message);
      await worker.showNotification(message.title, {
        // Every open tab raises it, and the tag makes those one.
        tag: message.id,
        body: message.body,
        icon: '/icons/192.png',
        badge: '/icons/badge.png',
        data: message,
      });
    },

    async showUnread(messageIds) {
      const worker = await notifier();
      if (!worker) return;
      for (const shown of await worker.getNotifications())
        if (!messageIds.includes(shown.tag)) shown.close();
      if ('setAppBadge' in navigator) await navigator.setAppBadge(messageIds.length);
    },
  };
}
