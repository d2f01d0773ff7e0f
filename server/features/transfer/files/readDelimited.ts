import { IMPORT_LIMITS } from '@domain/transfer/imports';
import type { TransferKind } from '@domain/transfer/slots';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { HEADER_WITHIN, headerScore, toRow, underHeader } from './findHeader';
import { badFile, tooMany, type TableRow } from './Table';

// The empty one leaves it to the parser, whose guess a title above the header can throw.
const DELIMITERS = ['', ',', ';', '\t', '|'];

/** Takes off what keeps a cell from running as a formula: `'+44…` or `="0532…"`. */
const unguarded = (cell: string) => cell.replace(/^'(?='*[=+\-@])|^="(.*)"$/, '$1');

/** The parser leaves the quotes on a cell that has a space before them. */
const unquoted = (cell: string) => cell.replace(/^ +"([^"]*)" *$/, '$1');

export function readDelimited(text: string, kind: TransferKind) {
  const delimiter = maxBy(DELIMITERS, (candidate) => {
    const options = { delimiter: candidate, preview: HEADER_WITHIN };
    return headerScore(Papa.parse<string[]>(text.slice(0, 100_000), options).data, kind);
  });

  const rows: TableRow[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      line++;
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw badFile(`Row ${line} has a stray quotation mark. Remove it and try again`);
      }
      rows.push(...toRow(data.map(unquoted).map(unguarded), line));
      if (rows.length > IMPORT_LIMITS.rows + HEADER_WITHIN) throw tooMany('rows');
    },
  });
  return underHeader(rows, kind);
}
