import type { Actor } from '@domain/access';
import { id as idSchema } from '@domain/fields';
import type { LooseRecord } from '@domain/records';
import { linksOf } from '@domain/records/links';
import { Refusal } from '@domain/Refusal';
import type { RecordSource } from '@domain/store/RecordSource';
import { applyBatch, readBatch, type Received } from '@domain/sync/applyBatch';
import type { Context } from '@server/Context';
import { parseCursor, unlessExpired, type Standing } from './cursor';
import { pageFromNews } from './news';
import { isKnownUpToDate } from './openFeeds';
import { pageJson, readPage, type PageRequest } from './readPage';
import { correctReceipts, fileReceipts } from './receipts';
import { currentMember, writeTeam, type TeamTransaction } from './writeTeam';

type Sender = Actor & Pick<Standing, 'syncEpoch'>;

/** Applies a device's changes in one transaction, and answers in JSON text. */
export async function pushChanges(
  context: Context,
  sender: Sender,
  { changes, ...next }: PageRequest & { changes: unknown[] },
) {
  const batch = readBatch(changes);
  const { results, standing, wasUpToDate, saved, news } = await writeTeam(
    context,
    sender.teamId,
    (transaction) => applyOnce(transaction, sender, batch, next),
    { tellsRecords: true },
  );

  const page =
    (wasUpToDate && saved < next.limit && pageFromNews(standing, news)) ||
    // The batch itself ends the cursor if it changes the sender's role.
    (next.cursor && (await readPage(context, sender, next).catch(unlessExpired)));
  return `{"results":${JSON.stringify(results)}${page ? `,"page":${pageJson(page, context.clock())}` : ''}}`;
}

/** Also gives the sender's standing before the batch, and the news since. */
async function applyOnce(
  transaction: TeamTransaction,
  sender: Sender,
  batch: Received[],
  { cursor }: PageRequest,
) {
  const earlier = await fileReceipts(transaction, batch);

  const { results, receipts, standing } = await transaction.edit(
    (workspace) => {
      const member = currentMember(workspace.records, sender);
      const standing = { ...sender, ...transaction.counter, role: member.role };
      // After a restore, a device has older changes to send first, so it must hear of it beforehand.
      parseCursor(cursor, standing);
      return { standing, ...applyBatch(workspace, member, batch, earlier) };
    },
    (records) => readNamed(records, sender, batch),
  );

  const filed = batch.flatMap(({ receiptId: id }) => (id && !earlier.has(id) ? id : []));
  await correctReceipts(transaction, filed, receipts);
  const wasUpToDate = cursor && isKnownUpToDate(transaction.context, standing, cursor);
  const saved = transaction.version - standing.version;
  return { results, standing, wasUpToDate, saved, news: transaction.news };
}

/** Asks for the records that the changes name, which the rules would find missing one by one. */
function readNamed(records: RecordSource, sender: Actor, batch: Received[]) {
  records.get('team', sender.teamId);
  records.get('user', sender.id);
  for (const { change } of batch) {
    if (change instanceof Refusal) continue;
    const { type, recordId, op, set } = change;
    records.get(type, recordId);
    if (op !== 'create' || !set) continue;
    for (const { field, to } of linksOf(type, set as LooseRecord)) {
      const linkedId = set[field] ? idSchema.safeParse(set[field]).data : undefined;
      if (linkedId) records.get(to, linkedId);
    }
  }
}
