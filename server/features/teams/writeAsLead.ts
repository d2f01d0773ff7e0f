import { isLead } from '@domain/access';
import { Refusal } from '@domain/Refusal';
import type { Context } from '@server/Context';
import type { FastifyRequest } from 'fastify';
import { memberOf } from '../accounts/caller';
import { currentMember, writeTeam, type TeamTransaction } from '../sync/writeTeam';

/** The role is read under the team's lock, so two leads cannot remove each other. */
export function writeAsLead<Result>(
  context: Context,
  request: FastifyRequest,
  work: (transaction: TeamTransaction, leadId: string) => Promise<Result>,
) {
  const member = memberOf(request);
  return writeTeam(context, member.teamId, async (transaction) => {
    const caller = await transaction.edit(({ records }) => currentMember(records, member));
    if (!isLead(caller)) throw new Refusal('forbidden', 'Only a lead can do this');
    return work(transaction, caller.id);
  });
}
