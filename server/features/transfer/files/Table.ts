import { Refusal } from '@domain/Refusal';
import { IMPORT_LIMITS, type ImportPreview } from '@domain/transfer/imports';

export interface TableRow {
  line: number;
  cells: string[];
  /** Why the row cannot be trusted. */
  fault?: string;
}

/** Any file as headers over rows of tidy text. */
export interface Table extends Pick<ImportPreview, 'charset' | 'sheet' | 'sheets'> {
  headers: string[];
  rows: TableRow[];
}

/** Between several values in one cell, as Google writes them. */
export const VALUE_SEPARATOR = ' ::: ';

export const badFile = (message: string) => new Refusal('invalid', message, 'file');

export const wrongKindOfFile = () => badFile('This is not a CSV, Excel (.xlsx) or vCard file');

export const tooMany = (what: 'rows' | 'columns') =>
  badFile(
    `This file has more than ${IMPORT_LIMITS[what].toLocaleString('en')} ${what}. Split it and import the parts`,
  );

const UNPRINTABLE = /[^\P{Cc}\t\n]|[\p{Cs}\u200b\ufeff]/gu;

export const tidy = (cell: string) => cell && cell.replace(UNPRINTABLE, '').normalize().trim();
