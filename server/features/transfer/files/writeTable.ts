import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

export type Value = string | number | null | undefined;

// Apostrophes in front are matched too, so that taking one off on import restores any text.
const FORMULA = /^'*[=+\-@\t\r]/;

// Between two slices the server answers others.
const ROWS_PER_SLICE = 500;

/** An apostrophe keeps a cell as text. */
const csvLines = (rows: Value[][]) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** The byte-order mark tells Excel that this is UTF-8. */
export const writeCsv = (headers: string[], rows: Value[][]) =>
  Papa.BYTE_ORDER_MARK + csvLines([headers, ...rows]);

async function writeLongCsv(headers: string[], rows: Value[][]) {
  const parts = [Buffer.from(writeCsv(headers, []))];
  for (const slice of chunk(rows, ROWS_PER_SLICE))
    parts.push(Buffer.from(await setImmediate(csvLines(slice))));
  return Buffer.concat(parts);
}

export async function writeTable(format: 'csv' | 'xlsx', headers: string[], rows: Value[][]) {
  if (format === 'csv') return writeLongCsv(headers, rows);
  const head = headers.map((value) => ({ value, fontWeight: 'bold' as const }));
  return writeXlsxFile([head, ...rows], {
    stickyRowsCount: 1,
    columns: headers.map(() => ({ width: 22 })),
  }).toBuffer();
}
