import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, Rows } from '@/components/Row';
import { useLinked } from '@/sync/hooks';
import { byUrgency } from '../dueDates';
import { openTaskSheet } from '../form/TaskSheet';
import { TaskRow } from './TaskRow';

export function RequestTasksCard({ requestId }: { requestId: string }) {
  const tasks = byUrgency(useLinked('task', 'requestId', requestId));
  const add = (
    <Button
      variant="quiet"
      icon="add"
      label="Add"
      aria-label="Add task"
      onPress={() => openTaskSheet({ requestId })}
    />
  );
  return (
    <Card title="Tasks" action={add}>
      <Rows>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} isOnItsRequest />
        ))}
        {tasks.length === 0 && (
          <Row
            icon="checkbox"
            title="No tasks yet"
            detail="Note the next step, for yourself or a colleague."
          />
        )}
      </Rows>
    </Card>
  );
}
