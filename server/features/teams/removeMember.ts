import { endMembership } from '@domain/team/removal';
import { signal } from '@server/db/signals';
import type { TeamTransaction } from '../sync/writeTeam';
import { replaceInviteCode } from './inviteCode';

interface Removal {
  actorId: string | null;
  memberId: string;
  successorId: string;
}

/** Ends a member's access and hands their work over. Their account lives on without a team. */
export async function removeMember(
  transaction: TeamTransaction,
  { actorId, memberId, successorId }: Removal,
) {
  const { name } = await transaction.act(actorId, (deed) =>
    endMembership(deed, memberId, successorId),
  );
  await replaceInviteCode(transaction, actorId);
  await detachAccount(transaction, memberId, name);
}

/** `name` is the one that they last had in the team. */
export async function detachAccount(
  { db, context, teamId }: TeamTransaction,
  id: string,
  name?: string,
) {
  await db
    .updateTable('accounts')
    .set({ teamId: null, removedAt: context.clock(), name })
    .where((column) => column.and({ id, teamId }))
    .execute();
  await signal(id).execute(db);
}
