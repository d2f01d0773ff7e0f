import { CompiledQuery } from 'kysely';
import type { Database } from './connect';

/** For statements that every change runs: building one takes longer than PostgreSQL does to answer. */
export const runSql = async <Row>(db: Database, text: string, values: unknown[]) =>
  (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;

/** Collects a statement's values while its text is put together. */
export class Parameters {
  readonly values: unknown[] = [];

  add(value: unknown) {
    return `$${this.values.push(value)}`;
  }

  /** As `= any(values)`, which PostgreSQL would plan anew each time even for one value. */
  isAnyOf(values: readonly unknown[]) {
    return values.length > 1 ? `= any(${this.add(values)})` : `= ${this.add(values[0] ?? null)}`;
  }
}
