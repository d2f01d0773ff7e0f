import { z } from 'zod';
import { isLead } from '../access';
import { requiredId } from '../fields';
import { membersOf } from '../records/user';
import { Refusal } from '../Refusal';
import { notFound, type Deed } from '../sync/Deed';
import { handOver } from './handOver';

export const removeMemberBody = z.object({ successorId: requiredId('Choose who takes over') });

/** Ends someone's place in the team and hands their work over. Gives the member as they were. */
export function endMembership(deed: Deed, memberId: string, successorId: string) {
  const members = membersOf(deed.records, deed.teamId);
  const leaver = members.find(({ id }) => id === memberId);
  const staying = members.filter((member) => member !== leaver);
  if (!leaver) throw notFound('user');
  if (!staying.some(isLead)) throw new Refusal('invalid', 'A team needs a lead');
  if (!staying.some(({ id }) => id === successorId)) {
    throw new Refusal('invalid', 'Choose someone who stays in the team', 'successorId');
  }

  // First, so that effects can tell a hand-over from an ordinary assignment.
  deed.delete('user', memberId);
  handOver(deed, memberId, successorId);
  // Were they to join again, their old inbox would speak of requests that are no longer theirs.
  for (const { id } of deed.records.where('notification', 'recipientId', memberId)) {
    deed.purge('notification', id);
  }
  return leaver;
}
