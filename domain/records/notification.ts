import { z } from 'zod';
import { anyone, nobody } from '../access';
import { id, instant, optional, trackedFields } from '../fields';
import type { RecordRules } from './RecordRules';

/** An inbox keeps its newest alerts, for this long and up to this many. */
export const INBOX_DAYS = 30;
export const INBOX_SIZE = 300;

const schema = z.object({
  ...trackedFields,
  recipientId: id,
  actorId: optional(id),
  kind: z.enum([
    'request_new',
    'request_assigned',
    'request_shared',
    'request_waiting',
    'note',
    'appointment',
    'reminder',
    'task',
    'match',
    'member_joined',
    'member_left',
  ]),
  title: z.string(),
  body: z.string().default(''),
  /** The address in the app that a tap opens. */
  path: z.string(),
  /** The request it speaks of. It is withdrawn from a recipient who loses that request. */
  requestId: optional(id),
  /** The record that its text quotes, such as a note. It is purged with that record. */
  subjectId: optional(id),
  /** How many alerts it stands for, if it sums up many sent at once. */
  count: z.int().default(1),
  readAt: optional(instant),
});
export type InboxAlert = z.infer<typeof schema>;

export const isUnread = ({ readAt, deletedAt }: InboxAlert) => !readAt && !deletedAt;

export const notificationRules: RecordRules<InboxAlert> = {
  noun: 'notification',
  schema,
  links: [{ field: 'requestId', to: 'request', parent: true }],
  audience: (alert) => [alert.recipientId],
  writes: {
    editable: ['readAt'],
    mayCreate: nobody,
    mayEdit: anyone,
    mayDelete: anyone,
    disposable: true,
  },
};
