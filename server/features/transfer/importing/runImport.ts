import type { Actor } from '@domain/access';
import { Refusal } from '@domain/Refusal';
import type { ImportResult } from '@domain/transfer/imports';
import type { Context } from '@server/Context';
import { writeTeam } from '../../sync/writeTeam';
import { PROBLEM_HEADER } from '../columns/headerWords';
import { writeCsv } from '../files/writeTable';
import { loadOffice } from '../rows/Office';
import { findImport, recordImport } from './pastImports';
import { withProgress } from './progress';
import { readEntries } from './readEntries';
import type { Upload } from './receiveUpload';
import { count, noCounts, storeEntry } from './storeEntry';

/** Adds a file's records in one transaction, so a failure half-way leaves none of them. */
export async function runImport(
  context: Context,
  member: Actor,
  upload: Upload,
  id: string,
): Promise<ImportResult> {
  const { kind, fileName, table, openDate, dateOrder } = upload;
  if (openDate && !dateOrder) {
    throw new Refusal(
      'invalid',
      `Say whether ${openDate} is day first or month first`,
      'dateOrder',
    );
  }
  const total = table.rows.length;
  const counts = noCounts();
  const refused: string[][] = [];
  // Mended rows may come back with the reasons of an earlier try.
  const ownColumns = [...table.headers.keys()].filter((at) => table.headers[at] !== PROBLEM_HEADER);
  const own = (cells: string[]) => ownColumns.map((at) => cells[at] ?? '');

  await withProgress(context.db, { teamId: member.teamId, id }, (report) =>
    writeTeam(context, member.teamId, async (transaction) => {
      if (await findImport(transaction.db, member.teamId, id)) {
        throw new Refusal('conflict', 'This import is done already');
      }
      const now = context.clock().toISOString();
      const office = await loadOffice(transaction.db, member, now, dateOrder);
      for await (const entries of readEntries(upload, office)) {
        const verdicts = await transaction.act(member.id, (deed) =>
          entries.map((entry) => storeEntry(deed, kind, id, entry)),
        );
        for (const verdict of verdicts) {
          const { outcome, entry, problems } = verdict;
          count(counts, verdict);
          if (outcome === 'refused')
            refused.push([...own(entry.source.cells), problems.join('. ')]);
        }
        report((counts.new + counts.known + counts.refused) / total);
      }
      if (counts.new === 0) return;
      await recordImport(transaction, { id, userId: member.id, kind, fileName, added: counts.new });
    }),
  );
  const headers = [...own(table.headers), PROBLEM_HEADER];
  return { id, counts, problemRows: refused.length > 0 ? writeCsv(headers, refused) : null };
}
