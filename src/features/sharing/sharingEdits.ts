import type { CustomerRequest } from '@domain/records/request';
import type { RecordSource } from '@domain/store/RecordSource';
import { edits } from '@domain/sync/edits';
import countBy from 'lodash/countBy.js';

type Requests = readonly CustomerRequest[];

/** The requests as they now stand, since a colleague may have changed them under an open sheet. */
export const latestOf = (requests: Requests, records: RecordSource) =>
  requests.flatMap(({ id }) => records.get('request', id) ?? []);

export const commonAssignee = ([first, ...rest]: Requests) =>
  rest.every(({ assigneeId }) => assigneeId === first?.assigneeId) ? first?.assigneeId : undefined;

/** For any member: how many of the requests are shared with them, and how many could be. */
export function tallyPeople(requests: Requests) {
  const assigned = countBy(requests, ({ assigneeId }) => assigneeId);
  const shared = countBy(
    requests.flatMap((request) => besides(request.assigneeId, request.sharedWith)),
  );
  return (memberId: string) => ({
    shared: shared[memberId] ?? 0,
    shareable: requests.length - (assigned[memberId] ?? 0),
  });
}

/** `decided` says of each member that it names whether they are to share. */
export const shareEdits = (requests: Requests, decided: Record<string, boolean>) =>
  requests.flatMap((request) => {
    const candidates = besides(request.assigneeId, [
      ...request.sharedWith,
      ...Object.keys(decided),
    ]);
    return edits.changedSince('request', request, {
      sharedWith: candidates.filter((id) => decided[id] ?? true),
    });
  });

export const assignEdits = (requests: Requests, assigneeId: string, keptBy: readonly string[]) =>
  requests.flatMap((request) =>
    edits.changedSince('request', request, {
      assigneeId,
      sharedWith: besides(assigneeId, [...request.sharedWith, ...keptBy]),
    }),
  );

const besides = (assigneeId: string, memberIds: readonly string[]) =>
  [...new Set(memberIds)].filter((id) => id !== assigneeId);
