import { LIMITS } from '@domain/limits';
import type { ImportColumn } from '@domain/transfer/imports';
import { slotLabel, type Slot, type TransferKind } from '@domain/transfer/slots';
import truncate from 'lodash/truncate.js';

interface Cell {
  header: string;
  value: string;
}

interface Layout {
  kind: TransferKind;
  columns: Partial<Record<Slot, ImportColumn[]>>;
  values: Partial<Record<Slot, string>>;
}

// What people, spreadsheets and Outlook write for "nothing".
const NOTHING = /^([-–—?]+|#?n\/a|na|nan|null|none|unspecified|0\/0\/00|0\.0\.00)$/i;

/** Reads one row by slot, and gathers what could not be used so that none of it is lost. */
export class RowReader {
  readonly problems: string[] = [];
  isRefused = false;
  private readonly kept = new Set<string>();

  constructor(
    private readonly layout: Layout,
    private readonly row: readonly string[],
  ) {}

  filled(slot: Slot): Cell[] {
    return (this.layout.columns[slot] ?? [])
      .map(({ header, index }) => ({ header, value: this.row[index] ?? '' }))
      .filter(({ value }) => value);
  }

  /** The slot's filled cells or, with none, the one value that the user gave for it. */
  cells(slot: Slot): Cell[] {
    const filled = this.filled(slot);
    const value = filled.length === 0 && this.layout.values[slot];
    return value ? [{ header: slotLabel(this.layout.kind, slot), value }] : filled;
  }

  /** As `cells`, less those that only say that they are empty. */
  values(slot: Slot) {
    return this.cells(slot).filter(({ value }) => !NOTHING.test(value));
  }

  /** What Google's `Phone 1 - Label` or `Phone 1 - Type` says of `Phone 1 - Value`. */
  labelOf(header: string) {
    const stem = header.replace(/value$/i, '');
    if (stem === header) return undefined;
    return this.filled('skip').find((cell) => cell.header.startsWith(stem))?.value;
  }

  text(slot: Slot, separator = ', ') {
    return [...new Set(this.cells(slot).map(({ value }) => value))].join(separator);
  }

  /** The first value that `parse` can read. The slot's other values are kept. */
  read<Value>(
    slot: Slot,
    parse: (value: string, header: string) => Value | null | undefined,
    complaint = 'was not understood',
  ) {
    let first: Value | undefined;
    for (const cell of this.values(slot)) {
      // No value is that long, and the patterns that read them would take seconds over it.
      const parsed = cell.value.length > LIMITS.line ? null : parse(cell.value, cell.header);
      const value = parsed ?? undefined;
      first ??= value;
      if (value === undefined) this.setAside(cell, complaint);
      else if (value !== first) this.keep(cell);
    }
    return first;
  }

  keep({ header, value }: Cell) {
    this.kept.add(`${header}: ${value}`);
  }

  setAside(cell: Cell, complaint: string) {
    this.keep(cell);
    this.problems.push(`${cell.header}: “${truncate(cell.value, { length: 60 })}” ${complaint}`);
  }

  refuse(reason: string) {
    this.isRefused = true;
    this.problems.unshift(reason);
  }

  /** Everything that went into no field. Call it last. */
  leftOver() {
    for (const cell of this.values('extra')) this.keep(cell);
    return [...this.cells('notes').map(({ value }) => value), ...this.kept];
  }
}
