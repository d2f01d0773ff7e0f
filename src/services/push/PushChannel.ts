export interface PushMessage {
  /** A message replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The address in the app that a tap opens. */
  path: string;
}

export interface TimedMessage extends PushMessage {
  at: number;
}

export type PushPermission = 'granted' | 'undecided' | 'denied' | 'unsupported';

/** `arrived` is a message that the system did not show, which leaves that to the app. */
export type PushHandler = (message: PushMessage, event: 'arrived' | 'tapped') => void;

/** How an alert gets the user's attention. The inbox is synced, and works without it. */
export interface PushChannel {
  permission(): Promise<PushPermission>;
  /** Asks for permission. Browsers allow that only in answer to a tap. */
  register(): Promise<PushPermission>;
  onMessage(handler: PushHandler): () => void;
  /** Takes an alert that has just come from the server. */
  deliver(message: PushMessage): Promise<void>;
  /** Counts these on the app's icon, and takes back what is still on show of any other. */
  showUnread(messageIds: readonly string[]): Promise<void>;
  /** Replaces the messages to show later, app closed or not. Only a phone can. */
  schedule?(messages: readonly TimedMessage[]): Promise<void>;
}
