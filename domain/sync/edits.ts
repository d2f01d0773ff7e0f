import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import { rulesFor, type RecordOf, type RecordType } from '../records';
import type { Fields } from '../records/RecordRules';
import type { Edit } from './change';

type Values<Type extends RecordType> = Partial<RecordOf<Type>>;
type Elements<Type extends RecordType> = { [Field in keyof RecordOf<Type>]?: string[] };
type Lists = Record<string, string[]>;

/** Typed builders for the edits that a device saves. */
export const edits = {
  create: <Type extends RecordType>(type: Type, recordId: string, set: Values<Type>): Edit => ({
    type,
    recordId,
    op: 'create',
    set,
  }),

  update: <Type extends RecordType>(type: Type, recordId: string, set: Values<Type>): Edit => ({
    type,
    recordId,
    op: 'update',
    set,
  }),

  add: <Type extends RecordType>(type: Type, recordId: string, add: Elements<Type>): Edit => ({
    type,
    recordId,
    op: 'update',
    add: add as Lists,
  }),

  remove: <Type extends RecordType>(
    type: Type,
    recordId: string,
    remove: Elements<Type>,
  ): Edit => ({ type, recordId, op: 'update', remove: remove as Lists }),

  delete: (type: RecordType, recordId: string): Edit => ({ type, recordId, op: 'delete' }),

  restore: (type: RecordType, recordId: string): Edit => ({ type, recordId, op: 'restore' }),

  /** Only what differs from the record as a form opened it, so colleagues' edits survive. */
  changedSince<Type extends RecordType>(
    type: Type,
    opened: RecordOf<Type>,
    values: Values<Type>,
  ): Edit[] {
    const was = opened as Fields;
    const changed = Object.entries(values).filter(([field, value]) => !isEqual(was[field], value));
    if (changed.length === 0) return [];

    const set: Fields = {};
    const add: Lists = {};
    const remove: Lists = {};
    for (const [field, value] of changed) {
      if (rulesFor(type).writes?.lists?.includes(field)) {
        add[field] = difference(value as string[], was[field] as string[]);
        remove[field] = difference(was[field] as string[], value as string[]);
      } else {
        set[field] = value;
      }
    }
    return [{ type, recordId: opened.id, op: 'update', set, add, remove }];
  },
};
