import { z } from 'zod';
import { audienceOfItsRequest } from '../access';
import type { AppointmentHistory } from '../appointments/AppointmentHistory';
import { id, optional, teamRecordFields } from '../fields';
import type { Fields, RecordRules } from './RecordRules';
import type { RequestStatus } from './request';

export interface HistoryPayloads {
  created: { assigneeId: string; status: RequestStatus };
  status: { from: RequestStatus; to: RequestStatus; lostReason: string | null; assigneeId: string };
  assigned: { from: string; to: string };
  shared: { added: string[]; removed: string[] };
  /** The text stays in the note alone, so that deleting the note hides it everywhere. */
  note: { noteId: string; action: 'added' | 'corrected' | 'deleted' | 'restored' };
  /** `value` is null once its author has been erased. */
  answer: { answerId: string; value: string | null; superseded?: true };
  appointment: AppointmentHistory;
  edited: {
    changes?: Record<string, { from: unknown; to: unknown }>;
    /** Values that lost to a later edit. */
    superseded?: Fields;
    action?: 'deleted' | 'restored';
  };
}
export type HistoryKind = keyof HistoryPayloads;

const schema = z.object({
  ...teamRecordFields,
  requestId: id,
  actorId: optional(id),
  kind: z.string(),
  payload: z.unknown(),
  at: z.string(),
});

export type HistoryEvent = Omit<z.infer<typeof schema>, 'kind' | 'payload'> &
  { [Kind in HistoryKind]: { kind: Kind; payload: HistoryPayloads[Kind] } }[HistoryKind];

export const historyEventRules: RecordRules<HistoryEvent> = {
  noun: 'history entry',
  schema,
  links: [{ field: 'requestId', to: 'request', parent: true }],
  audience: audienceOfItsRequest,
};
