import { useZodForm } from '@/components/form/useZodForm';
import { toast } from '@/components/toast';
import { useServices } from '@/services/AppServices';
import { haptics } from '@/services/haptics';
import { memberName, useMe, useReadRecords, useSave } from '@/sync/hooks';
import { managesRequest } from '@domain/records/request';
import { taskFields, type Task } from '@domain/records/task';
import type { RecordSource } from '@domain/store/RecordSource';
import { edits } from '@domain/sync/edits';
import { maySee } from '@domain/sync/permissions';
import { z } from 'zod';

const schema = z.object({ ...taskFields, sharesRequest: z.boolean() }).omit({ done: true });

export interface TaskStart {
  /** The task to edit, as it was when the sheet opened. */
  opened?: Task;
  requestId?: string;
}

export type TaskFormState = ReturnType<typeof useTaskForm>;

/** The linked request, if the task's assignee cannot see it. */
export function requestHiddenFrom(
  records: RecordSource,
  assigneeId: string,
  requestId: string | null | undefined,
) {
  const request = requestId ? records.get('request', requestId) : undefined;
  const assignee = records.get('user', assigneeId);
  return request && assignee && !maySee(records, assignee, 'request', request)
    ? request
    : undefined;
}

export function useTaskForm({ opened, requestId }: TaskStart, onSaved: () => void) {
  const { newId } = useServices();
  const me = useMe();
  const readRecords = useReadRecords();
  const save = useSave();
  const initial = {
    title: opened?.title ?? '',
    dueAt: opened?.dueAt ?? null,
    requestId: opened?.requestId ?? requestId ?? null,
    assigneeId: opened?.assigneeId ?? me.id,
    // An offer that was once declined is not taken up by a later edit.
    sharesRequest: !opened,
  };

  return useZodForm(schema, initial, async ({ sharesRequest, ...task }) => {
    const records = readRecords();
    const changes = opened
      ? edits.changedSince('task', opened, task)
      : [edits.create('task', newId(), task)];
    const hidden = requestHiddenFrom(records, task.assigneeId, task.requestId);
    if (sharesRequest && hidden && managesRequest(me, hidden)) {
      changes.unshift(edits.add('request', hidden.id, { sharedWith: [task.assigneeId] }));
    }
    await save(...changes);
    haptics.success();
    const isHandedOn = task.assigneeId !== initial.assigneeId;
    toast.success(
      isHandedOn ? `Task assigned to ${memberName(records, task.assigneeId)}` : 'Task saved',
    );
    onSaved();
  });
}
