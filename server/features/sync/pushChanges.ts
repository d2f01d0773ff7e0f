import type { Actor } from '@domain/access';
import { Refusal } from '@domain/Refusal';
import type { RecordSource } from '@domain/store/RecordSource';
import { applyBatch, readBatch, type Received } from '@domain/sync/applyBatch';
import type { Context } from '@server/Context';
import { cursorAtEnd, parseCursor, unlessExpired, type Standing } from './cursor';
import { pageFromNews } from './news';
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
  const { results, standing, news } = await writeTeam(
    context,
    sender.teamId,
    (transaction) => applyOnce(transaction, sender, batch, next),
    { tellsRecords: true },
  );

  const saved = (news.at(-1)?.to ?? standing.version) - standing.version;
  const isAllNews = next.cursor === cursorAtEnd(standing) && saved < next.limit;
  const page =
    (isAllNews && pageFromNews(standing, news)) ||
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

  function readTargets(records: RecordSource) {
    records.get('team', sender.teamId);
    records.get('user', sender.id);
    for (const { change } of batch)
      if (!(change instanceof Refusal)) records.get(change.type, change.recordId);
  }

  const { results, receipts, standing } = await transaction.edit((workspace) => {
    const member = currentMember(workspace.records, sender);
    const standing = { ...sender, ...transaction.counter, role: member.role };
    // After a restore, a device has older changes to send first, so it must hear of it beforehand.
    parseCursor(cursor, standing);
    return { standing, ...applyBatch(workspace, member, batch, earlier) };
  }, readTargets);

  const filed = batch.flatMap(({ receiptId: id }) => (id && !earlier.has(id) ? id : []));
  await correctReceipts(transaction, filed, receipts);
  return { results, standing, news: transaction.news };
}
