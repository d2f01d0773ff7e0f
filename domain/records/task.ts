import { z } from 'zod';
import { anyone, leadOr } from '../access';
import { id, instant, optional, requiredText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { readDeadline } from '../sync/readAsTyped';
import { fieldNames, type RecordRules } from './RecordRules';

export const taskFields = {
  title: requiredText(LIMITS.line, 'Title required'),
  /** For a date alone, the last moment of that day. */
  dueAt: optional(instant),
  requestId: optional(id),
  assigneeId: id,
  done: z.boolean().default(false),
};

const schema = z.object({
  ...trackedFields,
  ...taskFields,
  creatorId: id,
  doneAt: optional(z.string()),
});
export type Task = z.infer<typeof schema>;

export const taskRules: RecordRules<Task> = {
  noun: 'task',
  schema,
  links: [
    { field: 'requestId', to: 'request' },
    { field: 'assigneeId', to: 'user' },
  ],
  audience: (task) => [task.teamId, task.assigneeId, task.creatorId],
  writes: {
    editable: fieldNames(taskFields),
    mayCreate: anyone,
    mayEdit: anyone,
    mayDelete: leadOr('creatorId'),
    defaults: (actor) => ({ assigneeId: actor.id }),
    imposed: (actor) => ({ creatorId: actor.id }),
    prepare: (change, deed) => readDeadline(change, deed, 'dueAt'),
    settle(task, { before, deed: { records, actorId, at } }) {
      if (task.done) return { ...task, doneAt: task.doneAt ?? at };
      // Done tasks stay with a member who leaves, so one passes to whoever opens it again.
      const isOrphan = before?.done && records.get('user', task.assigneeId)?.deletedAt;
      return { ...task, doneAt: null, assigneeId: isOrphan && actorId ? actorId : task.assigneeId };
    },
  },
};
