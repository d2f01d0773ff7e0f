import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

export type Value = string | number | null | undefined;

// Apostrophes in front are matched too, so that taking one off on import restores any text.
const FORMULA = /^'*[=+\-@\t\r]/;

/** The byte-order mark tells Excel that this is UTF-8, and an apostrophe keeps a cell as text. */
export const writeCsv = (headers: string[], rows: Value[][]) =>
  `${Papa.BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA })}\r\n`;

export async function writeTable(format: 'csv' | 'xlsx', headers: string[], rows: Value[][]) {
  if (format === 'csv') return Buffer.from(writeCsv(headers, rows));
  const head = headers.map((value) => ({ value, fontWeight: 'bold' as const }));
  return writeXlsxFile([head, ...rows], {
    stickyRowsCount: 1,
    columns: headers.map(() => ({ width: 22 })),
  }).toBuffer();
}
