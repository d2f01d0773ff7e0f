import { randomUUID } from 'node:crypto';
import type { createTeamBody, joinTeamBody, TeamEntered } from '@domain/accounts';
import { LEAD_ONLY_TEAM_FIELDS } from '@domain/records/team';
import { membersOf, type Role } from '@domain/records/user';
import { Refusal } from '@domain/Refusal';
import type { Deed } from '@domain/sync/Deed';
import type { Context } from '@server/Context';
import type { z } from 'zod';
import { findCaller, type Caller } from '../accounts/caller';
import { writeTeam, type TeamTransaction } from '../sync/writeTeam';
import { newInviteCode } from './inviteCode';

export async function createTeam(
  context: Context,
  caller: Caller,
  { userName, ...basics }: z.infer<typeof createTeamBody>,
): Promise<TeamEntered> {
  const inviteCode = newInviteCode();
  const found = async (transaction: TeamTransaction) => {
    await attachAccount(transaction, caller);
    return transaction.act(caller.accountId, (deed) => {
      addMember(deed, caller, 'lead', userName);
      return deed.create('team', { id: deed.teamId, ...basics, inviteCode });
    });
  };
  const team = await writeTeam(context, randomUUID(), found, { isNew: true });
  return { team, user: (await findCaller(context, caller)).user };
}

export async function joinTeam(
  context: Context,
  caller: Caller,
  { inviteCode, userName }: z.infer<typeof joinTeamBody>,
): Promise<TeamEntered> {
  const unknownCode = new Refusal('not_found', 'No team has this invite code', 'inviteCode');
  const invited = await context.db
    .selectFrom('teams')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  if (!invited) throw unknownCode;

  const team = await writeTeam(context, invited.id, async (transaction) => {
    await attachAccount(transaction, caller);
    return transaction.act(caller.accountId, (deed) => {
      const joined = deed.require('team', deed.teamId);
      // The code may have been replaced while this call waited for the team's lock.
      if (joined.inviteCode !== inviteCode) throw unknownCode;
      // A restore from backup can leave a team with nobody in it, and a team needs a lead.
      const isEmpty = membersOf(deed.records, deed.teamId).length === 0;
      addMember(deed, caller, isEmpty ? 'lead' : 'agent', userName);
      return joined;
    });
  });
  const withheld = Object.fromEntries(LEAD_ONLY_TEAM_FIELDS.map((field) => [field, null]));
  return { team: { ...team, ...withheld }, user: (await findCaller(context, caller)).user };
}

async function attachAccount({ db, teamId }: TeamTransaction, { accountId }: Caller) {
  const attached = await db
    .updateTable('accounts')
    .set({ teamId, syncEpoch: randomUUID() })
    .where('id', '=', accountId)
    .where('teamId', 'is', null)
    .executeTakeFirst();
  if (attached.numUpdatedRows === 0n) throw new Refusal('conflict', 'You are already in a team');
}

function addMember(deed: Deed, { user }: Caller, role: Role, name = user.name) {
  const member = { id: user.id, name, email: user.email, role, googleLinked: false };
  if (deed.records.get('user', user.id)) {
    deed.update('user', user.id, member);
    deed.restore('user', user.id);
  } else {
    deed.create('user', member);
  }
}
