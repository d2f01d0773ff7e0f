import { z } from 'zod';
import type { PushHandler, PushMessage } from './PushChannel';

const tappedMessage = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.string(),
});

/** The listening side of a `PushChannel`. */
export function pushHandlers() {
  const handlers = new Set<PushHandler>();
  // A tap that starts the app comes before there is a screen to open.
  let unheardTap: PushMessage | undefined;

  /** Takes the data that the system kept with a notification. */
  function tapped(data: unknown) {
    const message = tappedMessage.safeParse(data).data;
    unheardTap = handlers.size === 0 ? message : undefined;
    if (message) handlers.forEach((handler) => handler(message, 'tapped'));
  }

  return {
    tapped,
    arrived: (message: PushMessage) => handlers.forEach((handler) => handler(message, 'arrived')),
    onMessage(handler: PushHandler) {
      handlers.add(handler);
      if (unheardTap) tapped(unheardTap);
      return () => void handlers.delete(handler);
    },
  };
}
