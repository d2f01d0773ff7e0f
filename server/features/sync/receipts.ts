import { Refusal } from '@domain/Refusal';
import type { Receipts, Received } from '@domain/sync/applyBatch';
import type { RefusalReason } from '@domain/sync/wire';
import { isAnyOf } from '@server/db/preparing';
import { sql } from 'kysely';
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
 * The answers that these changes were given before. A restore loses the receipts since its backup,
 * so a change that went into a record erased since then counts as applied too.
 */
export async function readReceipts({ db, teamId }: TeamTransaction, batch: readonly Received[]) {
  const reviving = batch.flatMap(({ change }) =>
    !(change instanceof Refusal) && (change.op === 'create' || change.resent) ? change : [],
  );
  const { rows } = await sql<Row>`
    select id, refusal, null as erased_at from change_receipts
    where team_id = ${teamId} and id ${isAnyOf(batch.flatMap(({ receiptId }) => receiptId ?? []))}
    union all
    select id, null, erased_at from erased_records
    where team_id = ${teamId} and id ${isAnyOf(reviving.map(({ recordId }) => recordId))}
  `.execute(db);

  const receipts: Receipts = new Map();
  const erased = new Map<string, string>();
  for (const { id, refusal, erasedAt } of rows) {
    if (erasedAt) erased.set(id, erasedAt.toISOString());
    else receipts.set(id, refusal);
  }
  for (const { id, recordId, at } of reviving) {
    if (!receipts.has(id) && at <= (erased.get(recordId) ?? '')) receipts.set(id, null);
  }
  return receipts;
}

export async function saveReceipts({ db, teamId }: TeamTransaction, receipts: Receipts) {
  const rows = [...receipts].map(([id, refusal]) => ({ team_id: teamId, id, refusal }));
  if (rows.length > 0) await insertRows('change_receipts', rows).execute(db);
}
