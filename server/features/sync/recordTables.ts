import { rulesFor, type RecordType } from '@domain/records';
import memoize from 'lodash/memoize.js';

// Table and column names come from the schemas, never from a caller.
export const columnOf = memoize((field: string) =>
  field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
);
export const tableOf = (type: RecordType) => `${columnOf(type)}s`;
export const fieldsOf = memoize((type: RecordType) => Object.keys(rulesFor(type).schema.shape));

const isInstant = (field: string) => field === 'at' || field.endsWith('At');

function valueOf(field: string) {
  const column = `t."${columnOf(field)}"`;
  return isInstant(field)
    ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/** A subquery that gives the row `t` the fields of its record. */
export const asRecord = memoize(
  (type: RecordType, withheld: readonly string[]) => {
    const columns = fieldsOf(type).map(
      (field) => `${withheld.includes(field) ? 'null' : valueOf(field)} as "${field}"`,
    );
    return `(select ${columns.join(', ')}) record`;
  },
  (...given) => given.join(),
);

/** SQL for the row `t` as a record in JSON. */
export const recordJson = (type: RecordType, withheld: readonly string[] = []) =>
  `(select row_to_json(record) from ${asRecord(type, withheld)})`;
