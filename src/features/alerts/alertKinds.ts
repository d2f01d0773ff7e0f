import type { Look } from '@/components/Look';
import type { InboxAlert } from '@domain/records/notification';
import type { Member } from '@domain/records/user';

export const INBOX_PATH = '/notifications';

/** One of the switches in Settings. */
type Topic = keyof Member['pushOptIn'];

export const ALERT_KINDS: Record<InboxAlert['kind'], Look & { topic: Topic }> = {
  request_new: { topic: 'requests', icon: 'file-tray-full', tone: 'blue' },
  request_assigned: { topic: 'requests', icon: 'person', tone: 'blue' },
  request_shared: { topic: 'requests', icon: 'share-social', tone: 'teal' },
  request_waiting: { topic: 'requests', icon: 'hourglass', tone: 'red' },
  match: { topic: 'requests', icon: 'home', tone: 'green' },
  member_joined: { topic: 'requests', icon: 'person-add', tone: 'green' },
  member_left: { topic: 'requests', icon: 'person-remove', tone: 'grey' },
  note: { topic: 'notes', icon: 'document-text', tone: 'purple' },
  appointment: { topic: 'appointments', icon: 'calendar', tone: 'yellow' },
  reminder: { topic: 'appointments', icon: 'alarm', tone: 'orange' },
  task: { topic: 'appointments', icon: 'checkbox', tone: 'teal' },
};
