import { randomUUID } from 'node:crypto';
import type { Actor } from '@domain/access';
import type { Fields } from '@domain/records/RecordRules';
import { Draft } from '@domain/store/Draft';
import { Deed } from '@domain/sync/Deed';
import type { ImportPreview, ImportRow } from '@domain/transfer/imports';
import type { Context } from '@server/Context';
import pick from 'lodash/pick.js';
import { readTeam } from '../../sync/writeTeam';
import { loadOffice } from '../rows/Office';
import { readEntries } from './readEntries';
import type { Upload } from './receiveUpload';
import { count, noCounts, storeEntry, type Verdict } from './storeEntry';

interface Options {
  /** Gives only so many rows of each sort: clean, with problems, known and refused. */
  sample?: number;
  isAbandoned(): boolean;
}

/** Does the import on drafts that are never saved. */
export async function previewImport(
  { db, clock }: Context,
  member: Actor,
  upload: Upload,
  { sample = Infinity, isAbandoned }: Options,
): Promise<ImportPreview> {
  const { kind, table, columns, openDate, dateOrder } = upload;
  const { teamId } = member;
  const now = clock().toISOString();
  const cause = { id: randomUUID(), actorId: member.id, at: now };
  const counts = noCounts();
  const rows: ImportRow[] = [];
  const taken: Record<string, number> = {};

  for await (const entries of readEntries(upload, await loadOffice(db, member, now, dateOrder))) {
    if (isAbandoned()) break;
    const verdicts = await readTeam(db, teamId, (stored) => {
      const deed = new Deed({ records: new Draft(stored), teamId, now, effects: [] }, cause);
      return entries.map((entry) => storeEntry(deed, kind, cause.id, entry));
    });
    for (const verdict of verdicts) {
      count(counts, verdict);
      const sort = `${verdict.outcome} ${verdict.problems.length > 0}`;
      taken[sort] = (taken[sort] ?? 0) + 1;
      if (taken[sort] <= sample) rows.push(asRow(verdict));
    }
  }
  return { rows, counts, columns, openDate, ...pick(table, 'charset', 'sheet', 'sheets') };
}

function asRow({ entry, outcome, problems, record }: Verdict): ImportRow {
  const { source, fields, note, customer } = entry;
  return {
    line: source.line,
    outcome,
    problems,
    fields: pick<Fields>(record ?? fields, Object.keys(fields)),
    note: note.join('\n') || null,
    customer: customer && pick(customer, 'name', 'phones', 'email'),
  };
}
