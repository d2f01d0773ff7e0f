import sortBy from 'lodash/sortBy.js';
import { isLead } from '../access';
import { membersOf } from '../records/user';
import type { RecordSource } from '../store/RecordSource';

/** How a team stands without this user, and who would take over from them. */
export function successionOf(
  records: RecordSource,
  { id, teamId }: { id: string; teamId: string },
  successorId?: string | null,
) {
  const others = sortBy(membersOf(records, teamId), 'createdAt').filter((other) => other.id !== id);
  const leads = others.filter(isLead);
  // Only a last lead can make someone a lead by naming them.
  const candidates = leads.length > 0 ? leads : others;
  return {
    erasesTeam: others.length === 0,
    needsSuccessor: others.length > 0 && leads.length === 0,
    heir: candidates.find((candidate) => candidate.id === successorId) ?? candidates[0],
  };
}
