import type { ImportChoices, ImportColumn } from '@domain/transfer/imports';
import { slotsOf, type Slot, type TransferKind } from '@domain/transfer/slots';
import truncate from 'lodash/truncate.js';
import { VALUE_SEPARATOR, type Table } from '../files/Table';
import { readPropertyType, readTransactionType } from '../values/choices';
import { guessSlot } from './guessSlot';

const EXAMPLES = 3;

/** The columns that hold anything, each with the slot that the user chose or that it seems to be. */
export function chooseColumns(table: Table, kind: TransferKind, { columns = {} }: ImportChoices) {
  return table.headers.flatMap((header, index): ImportColumn[] => {
    const examples = examplesOf(table, index);
    if (examples.length === 0) return [];
    const chosen = slotsOf(kind).find((slot) => slot === columns[index]);
    return [{ index, header, examples, slot: chosen ?? recognise(kind, header, examples) }];
  });
}

function examplesOf({ rows }: Table, index: number) {
  const examples = new Set<string>();
  for (const { cells } of rows) {
    if (cells[index] && examples.add(cells[index]).size === EXAMPLES) break;
  }
  return [...examples].map((example) =>
    truncate(example.replaceAll(VALUE_SEPARATOR, ', '), { length: 80 }),
  );
}

/** "Type" and "Area" mean different things from file to file, so their values decide. */
function recognise(kind: TransferKind, header: string, examples: string[]): Slot {
  const slot = guessSlot(kind, header);
  if (kind === 'customer') return slot ?? 'extra';
  if (slot === 'areaM2' && !examples.some((example) => /^\P{L}*\d/u.test(example)))
    return 'district';
  if (!slot || slot === 'propertyType' || slot === 'transactionType') {
    const deals = examples.filter(readTransactionType).length;
    const properties = examples.filter(readPropertyType).length;
    if (deals !== properties && Math.max(deals, properties) > examples.length / 2) {
      return deals > properties ? 'transactionType' : 'propertyType';
    }
  }
  return slot ?? 'extra';
}
