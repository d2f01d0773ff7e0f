import { nameRequest } from '@/features/requests/nameRequest';
import { useNow } from '@/hooks/useNow';
import { memberName, useList, useMe, useReadRecords } from '@/sync/hooks';
import type { Task } from '@domain/records/task';
import { matcherFor, searchText } from '@domain/text/search';
import mapValues from 'lodash/mapValues.js';
import { useMemo } from 'react';
import { byUrgency, grouperAt, type TaskGroup } from '../dueDates';

export type TaskTab = 'mine' | 'assigned' | 'team';

/** A task, or the heading of its group. */
export type TaskListItem = { id: string; group: TaskGroup } & ({ task: Task } | { count: number });

const countOpen = (tasks: readonly Task[]) => tasks.filter(({ done }) => !done).length;

export function useTaskList(tab: TaskTab, query: string) {
  const { id: myId } = useMe();
  const now = useNow();
  const tasks = useList('task');
  const readRecords = useReadRecords();

  const byTab = useMemo(
    () => ({
      mine: tasks.filter(({ assigneeId }) => assigneeId === myId),
      assigned: tasks.filter(
        ({ assigneeId, creatorId }) => creatorId === myId && assigneeId !== myId,
      ),
      team: tasks,
    }),
    [tasks, myId],
  );
  const sorted = useMemo(() => byUrgency(byTab[tab]), [byTab, tab]);

  const items = useMemo(() => {
    const records = readRecords();
    const matches = matcherFor(query);
    const isFound = ({ title, requestId, assigneeId }: Task) =>
      matches(
        searchText(
          title,
          requestId && nameRequest(records, requestId),
          memberName(records, assigneeId),
        ),
      );
    return withHeadings(query.trim() ? sorted.filter(isFound) : sorted, now);
  }, [sorted, query, now, readRecords]);

  return { items, open: useMemo(() => mapValues(byTab, countOpen), [byTab]) };
}

function withHeadings(sorted: Task[], now: number) {
  const groupOf = grouperAt(now);
  const items: TaskListItem[] = [];
  let heading: (TaskListItem & { count: number }) | undefined;
  for (const task of sorted) {
    const group = groupOf(task);
    if (heading?.group !== group) items.push((heading = { id: group, group, count: 0 }));
    heading.count++;
    items.push({ id: task.id, group, task });
  }
  return items;
}
