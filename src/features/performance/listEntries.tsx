import { Avatar } from '@/components/Avatar';
import { openListSheet } from '@/components/list/openListSheet';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { useCustomerName } from '@/features/customers/hooks/useCustomerName';
import { StatusPill } from '@/features/requests/components/StatusPill';
import { openTaskSheet } from '@/features/tasks/form/TaskSheet';
import { useMemberName, useRecord } from '@/sync/hooks';
import { formatDay } from '@/utils/dates';
import { formatWait } from '@/utils/figures';
import { describeRequest } from '@domain/requests/describeRequest';
import { formatMoney } from '@domain/text/formatMoney';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import orderBy from 'lodash/orderBy.js';
import type { Entry } from './activity';

const NOUNS: Partial<Record<Entry['kind'], string>> = {
  appointment: 'appointment',
  task: 'task',
  lateTask: 'task',
};

/** Lists the records behind a figure, the latest first. */
export const listEntries = (title: string, entries: readonly Entry[]) =>
  openListSheet({
    title,
    summary: entries[0]
      ? countOf(entries.length, NOUNS[entries[0].kind] ?? 'request')
      : 'There are none to list.',
    items: orderBy(entries, 'at', 'desc'),
    renderRow: (entry) =>
      NOUNS[entry.kind] === 'task' ? <TaskEntry entry={entry} /> : <RequestEntry entry={entry} />,
  });

const useWhoAndWhen = ({ userId, at }: Entry) => `${useMemberName(userId)} · ${formatDay(at)}`;

function TaskEntry({ entry }: { entry: Entry }) {
  const isLate = entry.kind === 'lateTask';
  const task = useRecord('task', entry.recordId);
  return (
    <Row
      icon="checkmark-circle"
      tone="teal"
      title={task?.title ?? 'Task'}
      detail={useWhoAndWhen(entry)}
      trailing={<Pill label={isLate ? 'Late' : 'On time'} tone={isLate ? 'red' : 'green'} />}
      onPress={task && (() => openTaskSheet({ opened: task }))}
    />
  );
}

function RequestEntry({ entry }: { entry: Entry }) {
  const appointment = useRecord('appointment', entry.recordId);
  const request = useRecord('request', appointment?.requestId ?? entry.recordId);
  const name = useCustomerName(request?.customerId ?? '');
  const counted = [useWhoAndWhen(entry), remarkOn(entry)].filter(Boolean).join('\n');
  if (!request) return null;
  return (
    <Row
      leading={<Avatar name={name} size={36} />}
      title={name}
      detail={`${describeRequest(request)}\n${counted}`}
      trailing={<StatusPill status={request.status} />}
      onPress={() =>
        router.push(`/requests/${request.id}${appointment ? '?tab=appointments' : ''}`)
      }
    />
  );
}

function remarkOn({ kind, wait, request }: Entry) {
  if (wait !== undefined) return `First contact after ${formatWait(wait)}`;
  if (kind === 'won' && request?.commission)
    return `${formatMoney(request.commission, request.currency)} commission`;
  return kind === 'lost' && request?.lostReason;
}
