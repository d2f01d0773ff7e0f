import { Refusal } from '@domain/Refusal';
import type { Receipts, Received } from '@domain/sync/applyBatch';
import type { RefusalReason } from '@domain/sync/wire';
import { Parameters, runSql } from '@server/db/runSql';
import { insertRows } from './saveRecords';
import type { TeamTransaction } from './writeTeam';

declare module '@server/db/Tables' {
  interface Tables {
    erasedRecords: { teamId: string; id: string; erasedAt: Date };
  }
}

interface Row {
  id: string;
  refusal: RefusalReason | null;
  erasedAt: Date | null;
}

/**
 * Gives the answers that these changes had before, and files the others as applied, which nearly
 * all will be. A restore loses the receipts since its backup, so a change that went into a record
 * erased since then counts as applied before.
 */
export async function fileReceipts({ db, teamId }: TeamTransaction, batch: readonly Received[]) {
  const ids = [...new Set(batch.flatMap(({ receiptId }) => receiptId ?? []))];
  const reviving = batch.flatMap(({ change }) =>
    !(change instanceof Refusal) && (change.op === 'create' || change.resent) ? change : [],
  );
  const parameters = new Parameters();
  const team = `${parameters.add(teamId)}::uuid`;
  const text = `
    with earlier as (
      select id, refusal from change_receipts where team_id = ${team} and id ${parameters.isAnyOf(ids)}
    ), filed as (
      insert into change_receipts (team_id, id)
      select ${team}, id from unnest((select ${parameters.add(ids)}::uuid[])) id
      where id not in (select id from earlier)
    )
    select id, refusal, null as erased_at from earlier
    union all
    select id, null, erased_at from erased_records
    where team_id = ${team} and id ${parameters.isAnyOf(reviving.map(({ recordId }) => recordId))}`;

  const receipts: Receipts = new Map();
  const erased = new Map<string, string>();
  for (const { id, refusal, erasedAt } of await runSql<Row>(db, text, parameters.values)) {
    if (erasedAt) erased.set(id, erasedAt.toISOString());
    else receipts.set(id, refusal);
  }
  for (const { id, recordId, at } of reviving) {
    if (!receipts.has(id) && at <= (erased.get(recordId) ?? '')) receipts.set(id, null);
  }
  return receipts;
}

/** Puts right the receipts just filed for `ids`. A change with no final answer keeps none. */
export async function correctReceipts(
  { db, teamId }: TeamTransaction,
  ids: readonly string[],
  final: Receipts,
) {
  const wrong = ids.filter((id) => final.get(id) !== null);
  if (wrong.length === 0) return;
  await runSql(db, 'delete from change_receipts where team_id = $1 and id = any($2)', [
    teamId,
    wrong,
  ]);
  const rows = [...final].flatMap(([id, refusal]) =>
    refusal ? { team_id: teamId, id, refusal } : [],
  );
  const parameters = new Parameters();
  await runSql(db, insertRows(parameters, 'change_receipts', rows), parameters.values);
}
