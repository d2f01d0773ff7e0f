import { Refusal } from '@domain/Refusal';
import type { TransferKind } from '@domain/transfer/slots';
import { unzipSync } from 'fflate';
import maxBy from 'lodash/maxBy.js';
import readXlsxFile from 'read-excel-file/node';
import { HEADER_WITHIN, headerScore, toRow, underHeader } from './findHeader';
import { badFile, wrongKindOfFile, type Table } from './Table';

const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;

/** Reads the sheet named, or else the one whose headers fit best. */
export async function readWorkbook(
  bytes: Buffer,
  kind: TransferKind,
  sheetName: string | undefined,
): Promise<Table> {
  const sheets = (await openWorkbook(bytes)).filter(({ data }) => data.length > 0);
  const chosen =
    sheets.find(({ sheet }) => sheet === sheetName) ??
    maxBy(sheets, ({ data }) => headerScore(data.slice(0, HEADER_WITHIN).map(asTexts), kind));
  const rows = chosen?.data.flatMap((cells, index) => toRow(asTexts(cells), index + 1)) ?? [];
  return {
    ...underHeader(rows, kind),
    sheet: chosen?.sheet,
    sheets: sheets.map(({ sheet }) => sheet),
  };
}

async function openWorkbook(bytes: Buffer) {
  try {
    refuseIfHuge(bytes);
    return await readXlsxFile(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : wrongKindOfFile();
  }
}

/** Reads only the archive's index, so a million rows are turned away before they are unpacked. */
function refuseIfHuge(bytes: Buffer) {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > MAX_UNPACKED_BYTES) {
    throw badFile('This workbook is too large to open. Save the sheet as CSV, or split it');
  }
}

const asTexts = (cells: readonly unknown[]) => cells.map(asText);

function asText(cell: unknown) {
  // Excel's dates have no zone, and the reader hands them over as UTC.
  if (cell instanceof Date) {
    return (cell.toJSON() ?? '').replace(/(T00:00:00)?\.\d+Z$/, '').replace('T', ' ');
  }
  // Exactly three decimals would read as thousands.
  if (typeof cell === 'number') return String(cell).replace(/\.\d{3}$/, '$&0');
  return String(cell ?? '');
}
