import { leaveNote } from '@domain/duplicates/leaveNote';
import type { Fields } from '@domain/records/RecordRules';
import { Refusal } from '@domain/Refusal';
import type { Deed } from '@domain/sync/Deed';
import type { ImportCounts, ImportRow } from '@domain/transfer/imports';
import { slotLabel, slotsOf, type TransferKind } from '@domain/transfer/slots';
import type { Entry } from './readEntries';

export interface Verdict extends Pick<ImportRow, 'outcome' | 'problems'> {
  entry: Entry;
  record?: Fields;
}

/** Adds a row's records, all or none, by the rules that typed ones obey. */
export function storeEntry(
  deed: Deed,
  kind: TransferKind,
  importId: string,
  entry: Entry,
): Verdict {
  const { records, actorId } = deed;
  const { id, fields, note, customer, problems } = entry;
  if (entry.isRefused) return { entry, outcome: 'refused', problems };
  if (entry.isKnown || records.get(kind, id)) return { entry, outcome: 'known', problems: [] };

  const verdict: Verdict = { entry, outcome: 'new', problems };
  const origin = { importId, creatorId: actorId };
  try {
    records.attempt(() => {
      if (customer && !records.get('customer', customer.id)) {
        const { createdAt } = fields;
        deed.create('customer', { createdAt, ownerId: ownerOf(fields), ...origin, ...customer });
      }
      verdict.record = deed.create(kind, { id, ...origin, ...fields });
      if (kind !== 'listing') leaveNote(deed, { parentType: kind, parentId: id }, note, importId);
    });
    return verdict;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { entry, outcome: 'refused', problems: [explain(kind, error), ...problems] };
  }
}

const ownerOf = (fields: { ownerId?: string; assigneeId?: string }) =>
  fields.ownerId ?? fields.assigneeId;

/** A form shows a refusal under its field. Here the message has to name it. */
function explain(kind: TransferKind, { field, message }: Refusal) {
  const slot = slotsOf(kind).find((candidate) => candidate === field && field !== 'customerId');
  const label = slot && slotLabel(kind, slot);
  return label && !message.startsWith(label) ? `${label}: ${message}` : message;
}

export const noCounts = (): ImportCounts => ({
  new: 0,
  known: 0,
  refused: 0,
  warned: 0,
  duplicates: 0,
});

export function count(counts: ImportCounts, { outcome, problems, entry }: Verdict) {
  counts[outcome]++;
  if (outcome === 'new' && problems.length > 0) counts.warned++;
  if (outcome === 'new' && entry.isDuplicate) counts.duplicates++;
}
