import { z } from 'zod';
import { anyone, leadOr } from '../access';
import { id, instant, optional, requiredText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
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
    settle: (task, { deed }) => ({ ...task, doneAt: task.done ? (task.doneAt ?? deed.at) : null }),
  },
};
