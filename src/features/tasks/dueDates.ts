import type { Tone } from '@/theme/palettes';
import { formatDay, formatDayAndTime } from '@/utils/dates';
import type { Task } from '@domain/records/task';
import { toInstant } from '@domain/time';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import moment, { type MomentInput } from 'moment';

export const TASK_GROUPS = {
  overdue: { label: 'Overdue', tone: 'red' },
  today: { label: 'Today', tone: 'orange' },
  later: { label: 'Later', tone: 'blue' },
  done: { label: 'Done', tone: 'green' },
} satisfies Record<string, { label: string; tone: Tone }>;
export type TaskGroup = keyof typeof TASK_GROUPS;

/** What a date alone stands for. */
export const endOfDay = (day: MomentInput) => moment(day).endOf('day').toISOString();

// By the seconds, which no chosen time has, so that it holds for a colleague in another zone.
export const isDateAlone = (dueAt: string) => dueAt.endsWith('59.999Z');

export const formatDue = (dueAt: string) =>
  (isDateAlone(dueAt) ? formatDay : formatDayAndTime)(dueAt);

export function grouperAt(time: number) {
  const [now, tonight] = [toInstant(time), endOfDay(time)];
  return ({ done, dueAt }: Task): TaskGroup => {
    if (done) return 'done';
    if (!dueAt || dueAt > tonight) return 'later';
    return dueAt < now ? 'overdue' : 'today';
  };
}

/** Open tasks by due date, with the undated last, and then the done ones, latest first. */
export function byUrgency(tasks: readonly Task[]) {
  const [done, open] = partition(tasks, 'done');
  return [...sortBy(open, 'dueAt'), ...sortBy(done, 'doneAt').reverse()];
}
