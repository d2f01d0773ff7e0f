import { LIMITS } from '@domain/limits';
import { IMPORT_LIMITS } from '@domain/transfer/imports';
import type { TransferKind } from '@domain/transfer/slots';
import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import { guessSlot } from '../columns/guessSlot';
import { tidy, tooMany, type Table, type TableRow } from './Table';

/** How far down a file the header may be. */
export const HEADER_WITHIN = 20;

const WORDS = /[\p{L}\p{N}]/u;
const EMAIL_OR_NUMBER = /\S@\S|^[^\p{L}\d]*\d\P{L}*$/u;
const TOTAL = /^((sub|grand ?)?totals?|sum|summe|gesamt|(genel )?toplam):?$/i;

/** No row at all for an empty line or a rule of dashes. */
export function toRow(cells: readonly string[], line: number): TableRow[] {
  if (!cells.some((cell) => WORDS.test(cell))) return [];
  if (cells.slice(IMPORT_LIMITS.columns).some(tidy)) throw tooMany('columns');
  return [{ line, cells: cells.slice(0, IMPORT_LIMITS.columns).map(tidy) }];
}

const holdsData = (cells: readonly string[]) => cells.some((cell) => EMAIL_OR_NUMBER.test(cell));

function knownHeaders(cells: readonly string[], kind: TransferKind) {
  const known = cells.slice(0, IMPORT_LIMITS.columns).filter((cell) => guessSlot(kind, cell));
  // A value such as "Mobile" can be a header's word too.
  return holdsData(cells) && known.length <= compact(cells).length / 2 ? 0 : known.length;
}

export const headerScore = (rows: readonly string[][], kind: TransferKind) =>
  Math.max(0, ...rows.map((cells) => knownHeaders(cells, kind)));

function findHeader(opening: readonly TableRow[], kind: TransferKind) {
  const filled = ({ cells }: TableRow) => compact(cells).length;
  const widest = Math.max(...opening.map(filled));
  const firstWide = opening.find((row) => filled(row) > widest / 2);
  const best = maxBy(opening, ({ cells }) => knownHeaders(cells, kind));
  // One known word may be a title, such as "Customers", or a value.
  if (best && knownHeaders(best.cells, kind) > 1) return best;
  return firstWide && !holdsData(firstWide.cells) ? firstWide : undefined;
}

function isTotals({ cells }: TableRow) {
  const [label = '', ...sums] = compact(cells);
  return TOTAL.test(label) && sums.every((cell) => /\d/.test(cell));
}

/** Parts the header from the records under it. A file with none gets numbered columns. */
export function underHeader(all: readonly TableRow[], kind: TransferKind): Table {
  const header = findHeader(all.slice(0, HEADER_WITHIN), kind);
  const rows = all.filter(
    ({ line, cells }) => !header || (line > header.line && !isEqual(cells, header.cells)),
  );
  let width = header?.cells.length ?? 0;
  for (const row of rows) {
    const length = row.cells.findLastIndex(Boolean) + 1;
    width = Math.max(width, length);
    if (header && length > header.cells.length) {
      row.fault = 'This row has more cells than the header, so its values may have shifted';
    } else if (kind !== 'customer' && isTotals(row)) {
      row.fault = 'This looks like a row of totals';
    }
  }
  const headers = Array.from(
    { length: width },
    (_, at) => header?.cells[at]?.slice(0, LIMITS.line) || `Column ${at + 1}`,
  );
  return { headers, rows };
}
