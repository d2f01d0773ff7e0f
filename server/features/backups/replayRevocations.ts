import { successionOf } from '@domain/erasure/succession';
import { RECORD_TYPES } from '@domain/records';
import { membersOf } from '@domain/records/user';
import type { Context } from '@server/Context';
import { sql } from 'kysely';
import { eraseAccount } from '../erasure/eraseAccount';
import { eraseTeam } from '../erasure/eraseTeam';
import { insertRows } from '../sync/saveRecords';
import { writeTeam, type TeamTransaction } from '../sync/writeTeam';
import { replaceInviteCode } from '../teams/inviteCode';
import { removeMember } from '../teams/removeMember';
import type { LogEntry, Revocation } from './revocationLog';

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

  const team = await db
    .selectFrom('teams')
    .select('id')
    .where('id', '=', revocation.teamId)
    .executeTakeFirst();
  if (!team) return;
  await writeTeam(context, team.id, async (transaction) => {
    if (revocation.kind === 'records') await purgeAgain(transaction, revocation, at);
    if (revocation.kind === 'member') await removeAgain(transaction, revocation);
    if (revocation.kind === 'inviteCode') await replaceInviteCode(transaction, null);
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
  await sql`
    ${insertRows('erased_records', rows)}
    on conflict (team_id, id) do update set erased_at = excluded.erased_at`.execute(transaction.db);
}

/** In the backup, the successor may not have joined yet, nor the lead who removed them been one. */
async function removeAgain(transaction: TeamTransaction, removal: Logged<'member'>) {
  const { db, context } = transaction;
  const { teamId, userId: memberId, successorId: named } = removal;
  const successorId = await transaction.act(null, (deed) => {
    const memberIds = membersOf(deed.records, teamId).map(({ id }) => id);
    if (!memberIds.includes(memberId)) return;
    const { heir, needsSuccessor } = successionOf(deed.records, { id: memberId, teamId }, named);
    if (!heir) return deed.delete('user', memberId);
    if (needsSuccessor) deed.update('user', heir.id, { role: 'lead' });
    return memberIds.find((id) => id === named) ?? heir.id;
  });
  if (successorId) return removeMember(transaction, { actorId: null, memberId, successorId });

  await db
    .updateTable('accounts')
    .set({ teamId: null, removedAt: context.clock() })
    .where('id', '=', memberId)
    .where('teamId', '=', teamId)
    .execute();
}
