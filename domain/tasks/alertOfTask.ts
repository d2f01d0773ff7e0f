import { sendAlert } from '../alerts/sendAlert';
import type { Effect } from '../sync/Effect';

export const alertOfTask: Effect = ({ type, before, after }, deed) => {
  if (type !== 'task' || after.done || after.deletedAt) return;
  if (before?.assigneeId === after.assigneeId) return;
  // It names no request, which the assignee may not be able to see.
  sendAlert(deed, [after.assigneeId], {
    kind: 'task',
    title: 'Task assigned to you',
    body: after.title,
    path: '/tasks',
    subjectId: after.id,
    inBulk: { title: 'tasks assigned to you', path: '/tasks' },
  });
};
