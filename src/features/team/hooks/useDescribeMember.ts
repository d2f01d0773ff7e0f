import { groupByStatus } from '@/features/requests/groupByStatus';
import { useList, useMe } from '@/sync/hooks';
import { joinLists } from '@/utils/joinLists';
import { perRecord } from '@/utils/perRecord';
import { isLead } from '@domain/access';
import { isOpen, type CustomerRequest } from '@domain/records/request';
import type { Member } from '@domain/records/user';
import { countOf } from '@domain/text/plural';
import countBy from 'lodash/countBy.js';

const openByAssignee = perRecord((requests: readonly CustomerRequest[]) => {
  const open = Object.values(groupByStatus(requests)).filter(([first]) => first && isOpen(first));
  return countBy(joinLists(open), ({ assigneeId }) => assigneeId);
});

/** The line under a member's name: their workload, which only a lead's device can count. */
export function useDescribeMember() {
  const requests = useList('request');
  const seesAll = isLead(useMe());
  return ({ id, email }: Member) =>
    seesAll ? countOf(openByAssignee(requests)[id] ?? 0, 'open request') : email;
}
