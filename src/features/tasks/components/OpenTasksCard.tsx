import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, Rows } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { useIsHomeFilled, useList, useMe } from '@/sync/hooks';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { byUrgency } from '../dueDates';
import { openTaskSheet } from '../form/TaskSheet';
import { TaskRow } from './TaskRow';

const SHOWN = 4;

export function OpenTasksCard() {
  const { id: myId } = useMe();
  const tasks = useList('task');
  const isFilled = useIsHomeFilled();
  const open = useMemo(
    () => byUrgency(tasks.filter(({ assigneeId, done }) => assigneeId === myId && !done)),
    [tasks, myId],
  );
  if (!isFilled && open.length === 0) return <Skeleton cards={1} />;

  const action =
    open.length > SHOWN ? (
      <Button
        variant="quiet"
        label={`See all ${open.length.toLocaleString()}`}
        onPress={() => router.push('/tasks')}
      />
    ) : (
      <Button
        variant="quiet"
        icon="add"
        label="Add"
        aria-label="Add a task"
        onPress={() => openTaskSheet()}
      />
    );
  return (
    <Card title="Open tasks" action={action}>
      <Rows>
        {open.slice(0, SHOWN).map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {open.length === 0 && (
          <Row
            icon="checkbox"
            title="No open tasks"
            detail="Your own tasks and those given to you show here."
          />
        )}
      </Rows>
    </Card>
  );
}
