import { rulesFor } from '@domain/records';
import type { Fields } from '@domain/records/RecordRules';
import { parseOrRefuse } from '@domain/Refusal';
import type { RecordSource } from '@domain/store/RecordSource';
import type { Change, Edit } from '@domain/sync/change';
import { typedNumber } from '@domain/text/typedFields';
import { linkedType, subjectOf } from './describeChange';
import { choicesFor, holdsMoney, holdsTime, isForPeople, isTypedIn } from './fieldShapes';
import type { RefusedChange } from './refusedChanges';

export interface MendableField {
  field: string;
  input: 'elements' | 'link' | 'choice' | 'time' | 'switch' | 'number' | 'text';
  /** As its input holds it. */
  initial: unknown;
}

/** The fields of a refused change, led by the one at fault even if the change left it alone. */
export function mendableFields(
  records: RecordSource,
  { change, refusal }: RefusedChange,
): MendableField[] {
  const { type, op, recordId, set, add } = change;
  if (op !== 'create' && !(op === 'update' && records.get(type, recordId))) return [];

  const atFault = refusal.field
    ? { [refusal.field]: subjectOf(records, change)[refusal.field] }
    : {};
  return Object.entries({ ...atFault, ...set, ...add }).flatMap(([field, value]) => {
    const isBlank = [value ?? []].flat().join('') === '';
    const isOffered =
      field === refusal.field ? isForPeople(type, field) : isTypedIn(change, field) && !isBlank;
    if (!isOffered) return [];
    const input = inputFor(records, change, field, value);
    const isTyped = input === 'number' || input === 'text';
    return input ? { field, input, initial: isTyped ? String(value ?? '') : value } : [];
  });
}

function inputFor(records: RecordSource, change: Change, field: string, value: unknown) {
  if (Array.isArray(value)) return typeof value[0] === 'string' ? 'elements' : undefined;
  if (linkedType(records, change, field)) return 'link';
  if (choicesFor(change.type, field)) return 'choice';
  if (holdsTime(field)) return 'time';
  if (typeof value === 'boolean') return 'switch';
  if (typeof value === 'number' || holdsMoney(field)) return 'number';
  return typeof (value ?? '') === 'string' ? 'text' : undefined;
}

export function mendedEdit(
  records: RecordSource,
  change: Change,
  fields: readonly MendableField[],
  values: Fields,
): Edit {
  const set = { ...change.set };
  const add = { ...change.add };
  const stored: Fields = records.get(change.type, change.recordId) ?? {};
  const guarded = rulesFor(change.type).writes?.guarded ?? {};

  for (const { field, input, initial } of fields) {
    const value =
      input === 'number' ? parseOrRefuse(typedNumber, values[field], field) : values[field];
    if (field in add) add[field] = value as string[];
    // Put back as it stands, a field that the user may not touch must not even be named.
    else if (field in guarded && value === stored[field]) delete set[field];
    else if (field in set || values[field] !== initial) set[field] = value;
  }
  return { ...change, set, add };
}
