import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { nameRequest } from '@/features/requests/nameRequest';
import { useNow } from '@/hooks/useNow';
import { useMe, useMemberName, useSelect } from '@/sync/hooks';
import { WaitingMark } from '@/sync/WaitingMark';
import { RADIUS } from '@/theme/metrics';
import type { Task } from '@domain/records/task';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { formatDue, grouperAt, TASK_GROUPS } from '../dueDates';
import { openTaskSheet } from '../form/TaskSheet';
import { TaskTick } from './TaskTick';

export function TaskRow({ task, isOnItsRequest }: { task: Task; isOnItsRequest?: boolean }) {
  const { id, title, done, requestId } = task;
  const request = useSelect((records) =>
    requestId && !isOnItsRequest ? nameRequest(records, requestId) : undefined,
  );
  return (
    <Inline gap={4}>
      <TaskTick task={task} />
      <Touchable onPress={() => openTaskSheet({ opened: task })} style={styles.body}>
        <Inline gap={6}>
          <Text
            variant="item"
            ink={done ? 'faint' : 'text'}
            numberOfLines={3}
            style={done && styles.struck}
          >
            {title}
          </Text>
          <WaitingMark recordId={id} />
        </Inline>
        {request !== undefined && (
          <Text variant="secondary" ink="supporting" numberOfLines={1}>
            {request}
          </Text>
        )}
        <DueAndPerson task={task} />
      </Touchable>
      {request !== undefined && (
        <IconButton
          icon="file-tray-full"
          variant="plain"
          label={`Open request: ${request}`}
          onPress={() => router.push(`/requests/${requestId}?tab=tasks`)}
        />
      )}
    </Inline>
  );
}

function DueAndPerson({ task }: { task: Task }) {
  const { dueAt, assigneeId, creatorId } = task;
  const me = useMe();
  const group = grouperAt(useNow())(task);
  const isMine = assigneeId === me.id;
  const other = useMemberName(isMine ? creatorId : assigneeId);
  const person = isMine ? creatorId !== me.id && `From ${other}` : `For ${other}`;
  if (!dueAt && !person) return null;
  return (
    <Text variant="secondary" ink="supporting">
      {dueAt && (
        <Text
          variant="label"
          ink={group === 'overdue' || group === 'today' ? TASK_GROUPS[group].tone : 'supporting'}
        >
          {group === 'overdue' ? `Overdue · ${formatDue(dueAt)}` : formatDue(dueAt)}
        </Text>
      )}
      {dueAt && person ? ` · ${person}` : person}
    </Text>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  struck: { textDecorationLine: 'line-through' },
});
