import type { Actor } from '@domain/access';
import { Refusal } from '@domain/Refusal';
import type { RecordSource } from '@domain/store/RecordSource';
import { applyBatch, readBatch, type Received } from '@domain/sync/applyBatch';
import type { Context } from '@server/Context';
import { parseCursor, readStanding, unlessExpired } from './cursor';
import { pageJson, readPage, type PageRequest } from './readPage';
import { readReceipts, saveReceipts } from './receipts';
import { currentMember, writeTeam, type TeamTransaction } from './writeTeam';

/** Applies a device's changes in one transaction, and answers in JSON text. */
export async function pushChanges(
  context: Context,
  member: Actor,
  { changes, ...next }: PageRequest & { changes: unknown[] },
) {
  // After a restore, a device has older changes to send first, so it must hear of it beforehand.
  if (next.cursor) parseCursor(next.cursor, await readStanding(context.db, member));

  const batch = readBatch(changes);
  const results = await writeTeam(context, member.teamId, (transaction) =>
    applyOnce(transaction, member, batch),
  );

  // The batch itself ends the cursor if it changes the sender's role.
  const page = next.cursor ? await readPage(context, member, next).catch(unlessExpired) : undefined;
  return `{"results":${JSON.stringify(results)}${page ? `,"page":${pageJson(page, context.clock())}` : ''}}`;
}

async function applyOnce(transaction: TeamTransaction, member: Actor, batch: Received[]) {
  const earlier = await readReceipts(transaction, batch);

  function readTargets(records: RecordSource) {
    records.get('team', member.teamId);
    records.get('user', member.id);
    for (const { change } of batch)
      if (!(change instanceof Refusal)) records.get(change.type, change.recordId);
  }

  const { results, receipts } = await transaction.edit(
    (workspace) => applyBatch(workspace, currentMember(workspace.records, member), batch, earlier),
    readTargets,
  );
  await saveReceipts(transaction, receipts);
  return results;
}
