import { successionOf } from '@domain/erasure/succession';
import { RECORD_TYPES } from '@domain/records';
import { leadIdsOf, membersOf } from '@domain/records/user';
import type { Context } from '@server/Context';
import { Parameters, runSql } from '@server/db/runSql';
import { replaceFeed } from '../calendar/feedAddress';
import { eraseAccount } from '../erasure/eraseAccount';
import { eraseTeam } from '../erasure/eraseTeam';
import { replaceIntakeKey } from '../intake/intakeKey';
import { insertRows } from '../sync/saveRecords';
import type { TeamTransaction } from '../sync/writeTeam';
import { replaceInviteCode } from '../teams/inviteCode';
import { detachAccount, removeMember } from '../teams/removeMember';
import { writeUnlessErased } from '../teams/writeUnlessErased';
import { loggedKeys, type LogEntry, type Revocation } from './revocationLog';

type Logged<Kind> = Extract<Revocation, { kind: Kind }>;

/** Applies the entries that the database has not seen. No clock decides which those are. */
export async function replayRevocations(context: Context, entries: readonly LogEntry[]) {
  const { db } = context;
  const seen = await db.selectFrom('appliedRevocations').select('id').execute();
  const seenIds = new Set(seen.map(({ id }) => id));
  for (const entry of entries.filter(({ id }) => !seenIds.has(id))) {
    await replay(context, entry);
    await db.insertInto('appliedRevocations').values({ id: entry.id }).execute();
  }
}

async function replay(context: Context, { at, revocation }: LogEntry) {
  const { db } = context;
  if (revocation.kind === 'account')
    return eraseAccount(context, { ...revocation, isReplay: true });
  if (revocation.kind === 'password') {
    // The old one may have been changed because it leaked. Its user signs in by a code.
    return db
      .updateTable('accounts')
      .set({ passwordHash: null })
      .where('id', '=', revocation.userId)
      .execute();
  }

  const key = ('sealedKey' in revocation && loggedKeys.open(context, revocation.sealedKey)) || null;
  await writeUnlessErased(context, revocation.teamId, async (transaction) => {
    if (revocation.kind === 'records') await purgeAgain(transaction, revocation, at);
    if (revocation.kind === 'member') await removeAgain(transaction, revocation);
    if (revocation.kind === 'leadRole') await demoteAgain(transaction, revocation);
    if (revocation.kind === 'inviteCode') await replaceInviteCode(transaction, null);
    if (revocation.kind === 'intakeKey')
      await replaceIntakeKey(transaction, null, key ?? undefined);
    if (revocation.kind === 'calendarFeed') await replaceFeed(transaction, revocation.userId, key);
    if (revocation.kind === 'team') await eraseTeam(transaction);
  });
}

async function purgeAgain(
  transaction: TeamTransaction,
  { teamId, ids }: Logged<'records'>,
  at: string,
) {
  await transaction.act(null, (deed) => {
    for (const type of RECORD_TYPES) for (const id of ids[type] ?? []) deed.purge(type, id);
  });
  const rows = [...new Set(Object.values(ids).flat())].map((id) => ({
    team_id: teamId,
    id,
    erased_at: at,
  }));
  const parameters = new Parameters();
  const text = `
    ${insertRows(parameters, 'erased_records', rows)}
    on conflict (team_id, id) do update set erased_at = excluded.erased_at`;
  await runSql(transaction.db, text, parameters.values);
}

/** The backup's only lead stays one, until their device sends the promotion that came first. */
const demoteAgain = (transaction: TeamTransaction, { teamId, userId }: Logged<'leadRole'>) =>
  transaction.act(null, (deed) => {
    const leadIds = leadIdsOf(deed.records, teamId);
    if (leadIds.includes(userId) && leadIds.length > 1)
      deed.update('user', userId, { role: 'agent' });
  });

/** In the backup, the successor may not have joined yet, nor the lead who removed them been one. */
async function removeAgain(transaction: TeamTransaction, removal: Logged<'member'>) {
  const { teamId, userId: memberId, successorId: named } = removal;
  const successorId = await transaction.act(null, (deed) => {
    const memberIds = membersOf(deed.records, teamId).map(({ id }) => id);
    if (!memberIds.includes(memberId)) return;
    const { heir, needsSuccessor } = successionOf(deed.records, { id: memberId, teamId }, named);
    if (!heir) return deed.delete('user', memberId);
    if (needsSuccessor) deed.update('user', heir.id, { role: 'lead' });
    return memberIds.find((id) => id === named) ?? heir.id;
  });
  if (successorId) await removeMember(transaction, { actorId: null, memberId, successorId });
  else await detachAccount(transaction, memberId);
}
