import { z } from 'zod';
import { text } from '../fields';
import { LIMITS } from '../limits';
import type { Customer } from '../records/customer';
import type { Fields } from '../records/RecordRules';
import type { Slot, TransferKind } from './slots';

export const IMPORT_LIMITS = { rows: 100_000, columns: 500, megabytes: 50 } as const;
export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;
export const FILE_TOO_LARGE = `This file is larger than ${IMPORT_LIMITS.megabytes} MB. Split it and import the parts`;

/** What the user has settled. The server works out whatever is left out. */
export const importChoices = z.object({
  charset: z.string().max(40).optional(),
  sheet: z.string().optional(),
  /** Slots by column index. */
  columns: z.record(z.string(), z.string()).optional(),
  /** By slot: what to read wherever the file gives nothing. */
  values: z.record(z.string(), text(LIMITS.line)).optional(),
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  /** Leaves out customers whose phone or e-mail the team already has. */
  skipDuplicates: z.boolean().optional(),
});
export type ImportChoices = z.infer<typeof importChoices>;
export type DateOrder = NonNullable<ImportChoices['dateOrder']>;

type Outcome = 'new' | 'known' | 'refused';

export interface ImportRow {
  /** The row's number in a spreadsheet, or the card's place in its file. */
  line: number;
  outcome: Outcome;
  fields: Fields;
  problems: string[];
  /** What has no field of its own. */
  note: string | null;
  /** A request's customer, or a listing's property owner. */
  customer?: Pick<Customer, 'name' | 'phones' | 'email'>;
}

export interface ImportCounts extends Record<Outcome, number> {
  /** New rows that have a problem all the same. */
  warned: number;
  /** New rows whose phone or e-mail another customer has. */
  duplicates: number;
}

export interface ImportColumn {
  index: number;
  header: string;
  slot: Slot;
  examples: string[];
}

export interface ImportPreview {
  rows: ImportRow[];
  counts: ImportCounts;
  /** Those that hold anything. */
  columns: ImportColumn[];
  charset?: string;
  sheet?: string;
  sheets?: string[];
  /** A date that reads both day first and month first, where nothing in the file says which. */
  openDate?: string;
}

export interface ImportResult {
  id: string;
  counts: ImportCounts;
  /** The refused rows as CSV, each with its reasons. */
  problemRows: string | null;
}

export interface PastImport {
  id: string;
  userId: string;
  kind: TransferKind;
  fileName: string;
  added: number;
  createdAt: string;
  /** Once it is undone: how many stayed, having been worked on. */
  kept: number | null;
}

export interface UndoResult {
  removed: number;
  kept: number;
}
