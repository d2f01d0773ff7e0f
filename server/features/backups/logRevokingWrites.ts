import type { AnyRecord, RecordType } from '@domain/records';
import type { Write } from '@domain/store/Draft';
import chunk from 'lodash/chunk.js';
import type { TeamTransaction } from '../sync/writeTeam';
import { loggedKeys, logRevocation, type Revocation } from './revocationLog';

// These go with the record or the account that they belong to, and no device can create one.
const FOLLOWERS: readonly RecordType[] = ['historyEvent', 'notification', 'leagueScore', 'user'];

// Short enough for one write, so that two processes cannot interleave their lines.
const IDS_PER_LINE = 5000;

export async function logRevokingWrites(transaction: TeamTransaction, writes: readonly Write[]) {
  const { context, db } = transaction;
  for (const revocation of revocationsIn(transaction, writes))
    await logRevocation(context, db, revocation);
}

function* revocationsIn(
  { context, teamId }: TeamTransaction,
  writes: readonly Write[],
): Generator<Revocation> {
  const purged = writes.filter(({ type, after }) => !after && !FOLLOWERS.includes(type));
  for (const some of chunk(purged, IDS_PER_LINE)) {
    const ids: Partial<Record<RecordType, string[]>> = {};
    for (const { type, id } of some) (ids[type] ??= []).push(id);
    yield { kind: 'records', teamId, ids };
  }

  for (const { type, id, before, after } of writes) {
    if (type === 'team' && before && before.inviteCode !== after?.inviteCode)
      yield { kind: 'inviteCode', teamId };
    if (type === 'team' && before && after && before.intakeKey !== after.intakeKey)
      yield {
        kind: 'intakeKey',
        teamId,
        sealedKey: loggedKeys.seal(context, after.intakeKey),
      };
    if (type === 'user' && before?.role === 'lead' && after?.role === 'agent')
      yield { kind: 'leadRole', teamId, userId: id };
    // One with no address was erased, which is logged with their account.
    if (type === 'user' && after?.deletedAt && !before?.deletedAt && after.email)
      yield { kind: 'member', teamId, userId: id, successorId: successorIn(writes, id) };
  }
}

function holderOf(record: AnyRecord | undefined) {
  if (record && 'assigneeId' in record) return record.assigneeId;
  if (record && 'ownerId' in record) return record.ownerId;
}

const successorIn = (writes: readonly Write[], leaverId: string) =>
  writes
    .filter(({ before }) => holderOf(before) === leaverId)
    .map(({ after }) => holderOf(after))
    .find((holderId) => holderId !== leaverId);
