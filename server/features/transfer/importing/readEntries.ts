import { setImmediate } from 'node:timers/promises';
import { derivedId } from '@domain/derivedId';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import { PROBLEM_HEADER } from '../columns/headerWords';
import type { TableRow } from '../files/Table';
import { readId } from '../rows/commonFields';
import type { Office } from '../rows/Office';
import { readCustomer } from '../rows/readCustomer';
import type { Reading } from '../rows/Reading';
import { readListing } from '../rows/readListing';
import { readRequest } from '../rows/readRequest';
import { RowReader } from '../rows/RowReader';
import type { Upload } from './receiveUpload';

// Few enough that a slice's objects die young, and never swell the heap.
const ROWS_PER_SLICE = 200;

const READERS = { customer: readCustomer, listing: readListing, request: readRequest };

export interface Entry extends Reading {
  id: string;
  source: TableRow;
  problems: string[];
  isRefused: boolean;
}

/** Empties the table a slice at a time, and lets the server answer others in between. */
export async function* readEntries({ kind, table, columns, choices }: Upload, office: Office) {
  const layout = { kind, columns: groupBy(columns, 'slot'), values: choices.values ?? {} };
  const problemColumn = table.headers.indexOf(PROBLEM_HEADER);
  const timesSeen = new Map<string, number>();

  /** A row always gets the same id, so a file adds nothing twice. Equal rows are told apart. */
  function idOf(row: RowReader, { cells }: TableRow) {
    const content = compact(cells.filter((_, index) => index !== problemColumn)).join('\n');
    const id = row.read('id', readId) ?? derivedId(office.team.id, kind, content);
    const repeats = timesSeen.get(id) ?? 0;
    timesSeen.set(id, repeats + 1);
    return repeats === 0 ? id : derivedId(id, 'repeat', repeats);
  }

  function readEntry(source: TableRow): Entry {
    const row = new RowReader(layout, source.cells);
    if (source.fault) row.refuse(source.fault);
    const id = idOf(row, source);
    const reading = READERS[kind](row, office, id);
    const isSkipped = kind === 'customer' && choices.skipDuplicates && reading.isDuplicate;
    const { problems, isRefused } = row;
    return { id, source, problems, isRefused, ...reading, isKnown: reading.isKnown || isSkipped };
  }

  while (table.rows.length > 0) {
    await setImmediate();
    yield table.rows.splice(0, ROWS_PER_SLICE).map(readEntry);
  }
}
