import type { PushChannel } from '@/services/push/PushChannel';
import { pushHandlers } from '@/services/push/pushHandlers';

/** Turns what the socket brings into alerts inside the app, and asks nothing of the system. */
export function localPushChannel(): PushChannel {
  const { onMessage, arrived } = pushHandlers();
  return {
    onMessage,
    permission: async () => 'granted',
    register: async () => 'granted',
    deliver: async (message) => arrived(message),
    showUnread: async () => {},
  };
}
