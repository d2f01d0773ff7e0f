import { Button } from '@/components/Button';
import { PickerField, SwitchField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { openSheet } from '@/components/overlays';
import { RequestField } from '@/features/requests/form/RequestField';
import { useMe, useMemberName, useMembers, usePermissions, useSelect } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import { namedOptions } from '@/utils/options';
import { managesRequest } from '@domain/records/request';
import type { Task } from '@domain/records/task';
import { useWatch } from 'react-hook-form';
import { DueField } from './DueField';
import { requestHiddenFrom, useTaskForm, type TaskFormState, type TaskStart } from './useTaskForm';

export const openTaskSheet = (start: TaskStart = {}) =>
  openSheet((close) => <TaskSheet start={start} onClose={close} />);

function TaskSheet({ start, onClose }: { start: TaskStart; onClose(): void }) {
  const { opened } = start;
  const members = useMembers();
  const form = useTaskForm(start, onClose);
  return (
    <FormSheet
      title={opened ? 'Edit task' : 'New task'}
      saveLabel="Save task"
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="title"
        label="Title"
        required
        placeholder="What needs doing?"
        autoFocus={!opened}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <DueField form={form} />
      {!start.requestId && (
        <RequestField form={form} name="requestId" label="Request" noneLabel="No request" />
      )}
      {members.length > 1 && (
        <PickerField
          form={form}
          name="assigneeId"
          label="Assignee"
          options={namedOptions(members)}
        />
      )}
      <ShareOffer form={form} />
      {opened && <DeleteButton task={opened} onDeleted={onClose} />}
    </FormSheet>
  );
}

function ShareOffer({ form }: { form: TaskFormState }) {
  const me = useMe();
  const [assigneeId, requestId] = useWatch({
    control: form.control,
    name: ['assigneeId', 'requestId'],
  });
  const name = useMemberName(assigneeId);
  const hidden = useSelect((records) => requestHiddenFrom(records, assigneeId, requestId));
  if (!hidden) return null;
  if (!managesRequest(me, hidden)) {
    return (
      <Notice
        title={`${name} will see the task, but not its request`}
        detail="Its agent or a lead can share it."
      />
    );
  }
  return (
    <SwitchField
      form={form}
      name="sharesRequest"
      label={`Share the request with ${name}`}
      hint="Otherwise they see the task alone."
    />
  );
}

function DeleteButton({ task, onDeleted }: { task: Task; onDeleted(): void }) {
  const remove = useDelete();
  if (!usePermissions('task', task).mayDelete) return null;
  return (
    <Button
      variant="outlined"
      icon="trash"
      label="Delete task"
      onPress={() => remove('task', task.id).then(onDeleted)}
    />
  );
}
