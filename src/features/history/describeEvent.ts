import type { IconName } from '@/components/Icon';
import { describeAnswerEvent } from '@/features/questions/describeAnswerEvent';
import { describeAppointmentEvent } from '@/features/appointments/describeAppointmentEvent';
import { describeField, type RequestField } from '@/features/requests/describeField';
import { STATUS_LOOK } from '@/features/requests/statusLook';
import { memberName } from '@/sync/hooks';
import type { RecordView } from '@/sync/SyncState';
import type { Tone } from '@/theme/palettes';
import { REQUEST_LABELS_BY_SIDE, STATUS_LABELS } from '@domain/labels';
import type { HistoryEvent, HistoryKind, HistoryPayloads } from '@domain/records/historyEvent';
import type { CustomerRequest } from '@domain/records/request';

export interface EventDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  lines?: (string | null | undefined | false)[];
}

export type Describer<Kind extends HistoryKind> = (
  payload: HistoryPayloads[Kind],
  records: RecordView,
  request: CustomerRequest,
) => EventDescription;

const names = (records: RecordView, ids: string[]) =>
  ids.map((id) => memberName(records, id)).join(', ');

/** Fields that are set by a control of their own, and not in the form. */
const EDITED_ALONE: Partial<Record<string, Pick<EventDescription, 'icon' | 'title'>>> = {
  followUpAt: { icon: 'alarm', title: 'Follow-up changed' },
  questionSetIds: { icon: 'help-circle', title: 'Questions chosen' },
};

const describeEdit: Describer<'edited'> = (
  { action, changes = {}, superseded },
  records,
  request,
) => {
  if (action)
    return {
      icon: action === 'deleted' ? 'trash' : 'arrow-undo',
      tone: 'grey',
      title: `Request ${action}`,
    };

  const line = (field: string, ...values: unknown[]) => {
    const words = values.map(
      (value) => describeField(records, request, field as RequestField, value) || 'none',
    );
    return `${REQUEST_LABELS_BY_SIDE[request.side][field as RequestField] ?? field}: ${words.join(' → ')}`;
  };
  if (superseded) {
    const lines = Object.entries(superseded).map(([field, value]) => line(field, value));
    return { icon: 'git-compare', tone: 'orange', title: 'Edit replaced by a later one', lines };
  }
  return {
    icon: 'create',
    tone: 'grey',
    title: 'Details edited',
    ...EDITED_ALONE[Object.keys(changes).join()],
    lines: Object.entries(changes).map(([field, { from, to }]) => line(field, from, to)),
  };
};

const DESCRIBERS: { [Kind in HistoryKind]: Describer<Kind> } = {
  created: ({ assigneeId }, records) => ({
    icon: 'add',
    tone: 'green',
    title: 'Request created',
    lines: [`Assigned to ${memberName(records, assigneeId)}`],
  }),
  status: ({ from, to, lostReason }) => ({
    ...STATUS_LOOK[to],
    title: `Status changed from ${STATUS_LABELS[from]} to ${STATUS_LABELS[to]}`,
    lines: [lostReason],
  }),
  assigned: ({ from, to }, records) => ({
    icon: 'person',
    tone: 'purple',
    title: `Assigned to ${memberName(records, to)}`,
    lines: [`Was with ${memberName(records, from)}`],
  }),
  shared: ({ added, removed }, records) => {
    const ended = removed.length > 0 && `No longer shared with ${names(records, removed)}`;
    const [title = '', ...lines] = [
      added.length > 0 && `Shared with ${names(records, added)}`,
      ended,
    ].filter((line) => line !== false);
    return { icon: 'people', tone: 'teal', title, lines };
  },
  note: ({ noteId, action }, records) => {
    const note = records.get('note', noteId);
    const isCall = action === 'added' && Boolean(note?.callOutcome);
    return {
      icon: isCall ? 'call' : 'document-text',
      tone: 'blue',
      title: isCall ? 'Call logged' : `Note ${action}`,
      lines: [!note?.deletedAt && note?.text],
    };
  },
  answer: describeAnswerEvent,
  appointment: describeAppointmentEvent,
  edited: describeEdit,
};

export function describeEvent(
  { kind, payload }: HistoryEvent,
  records: RecordView,
  request: CustomerRequest,
): EventDescription {
  // A newer server may know kinds that this version of the app does not.
  const describe = DESCRIBERS[kind] as Describer<HistoryKind> | undefined;
  return (
    describe?.(payload, records, request) ?? {
      icon: 'create',
      tone: 'grey',
      title: 'Request updated',
    }
  );
}
