import type { Actor } from '@domain/access';
import { planErasure } from '@domain/erasure/planErasure';
import type { AnyRecord, RecordOf, RecordType } from '@domain/records';
import type { RecordSource } from '@domain/store/RecordSource';
import { maySee } from '@domain/sync/permissions';
import type { Context } from '@server/Context';
import { asMember, type Caller } from '../accounts/caller';
import { readTeam } from '../sync/writeTeam';

export async function gatherMyData({ db, clock }: Context, caller: Caller) {
  const { user } = caller;
  const records =
    user.teamId && (await readTeam(db, user.teamId, (all) => recordsOf(all, asMember(caller))));
  return { gatheredAt: clock(), account: user, records: records ?? {} };
}

function recordsOf(records: RecordSource, member: Actor) {
  const naming = <Type extends RecordType>(type: Type, field: keyof RecordOf<Type> & string) =>
    records.where(type, field, member.id).map((record) => ({ type, record }));

  const byType: Partial<Record<RecordType, AnyRecord[]>> = {};
  for (const { type, record } of [
    ...naming('user', 'id'),
    ...planErasure(records, member.id),
    ...naming('historyEvent', 'actorId'),
    ...naming('notification', 'recipientId'),
    ...naming('leagueScore', 'userId'),
  ]) {
    if (maySee(records, member, type, record)) (byType[type] ??= []).push(record);
  }
  return byType;
}
