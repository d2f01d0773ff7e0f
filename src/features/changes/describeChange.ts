import { nameRecord } from '@/features/records/nameRecord';
import { formatDayAndTime } from '@/utils/dates';
import { rulesFor, type LooseRecord } from '@domain/records';
import { linksOf } from '@domain/records/links';
import type { Fields } from '@domain/records/RecordRules';
import type { RecordSource } from '@domain/store/RecordSource';
import type { Change } from '@domain/sync/change';
import { formatMoney } from '@domain/text/formatMoney';
import { formatPhone } from '@domain/text/phone';
import { choicesFor, holdsMoney, holdsTime, isTypedIn, labelOf } from './fieldShapes';

const VERBS = { create: 'New', update: 'Edited', delete: 'Deleted', restore: 'Restored' };

/** The record as the change would leave it, as far as this device knows it. */
export const subjectOf = (records: RecordSource, { type, recordId, set }: Change) =>
  ({ ...records.get(type, recordId), ...set }) as LooseRecord;

export const linkedType = (records: RecordSource, change: Change, field: string) =>
  linksOf(change.type, subjectOf(records, change)).find((link) => link.field === field)?.to;

/** One value, or one element of a list, in words and never as an id. Empty if it names what is gone. */
export function describeValue(
  records: RecordSource,
  change: Change,
  field: string,
  value: unknown,
) {
  const linked = linkedType(records, change, field);
  if (linked) {
    const record = records.get(linked, String(value));
    return record ? nameRecord(records, linked, record) : '';
  }
  const { currency } = subjectOf(records, change);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number')
    return holdsMoney(field) && currency
      ? formatMoney(value, String(currency))
      : value.toLocaleString();
  if (typeof value !== 'string') return describeParts(value as Fields);
  if (holdsTime(field)) return formatDayAndTime(value);
  return field === 'phones' || field === 'phone'
    ? formatPhone(value)
    : (choicesFor(change.type, field)?.[value] ?? value);
}

/** A question by its wording, or a set of switches by those that are on. */
const describeParts = (parts: Fields) =>
  String(
    parts.text ??
      Object.keys(parts)
        .filter((name) => parts[name])
        .join(', '),
  );

/** What a change does and all that was typed into it. */
export function describeChange(records: RecordSource, change: Change) {
  const { type, op, set, add, remove } = change;

  const factsOf = (fields: Fields = {}, suffix = '', ifEmpty = '') =>
    Object.entries(fields).flatMap(([field, value]): [label: string, words: string][] => {
      if (!isTypedIn(change, field)) return [];
      const elements = [value ?? []]
        .flat()
        .map((element) => describeValue(records, change, field, element));
      // A status clears the lost reason by itself.
      const words = elements.join(', ') || (field === 'lostReason' ? '' : ifEmpty);
      return words ? [[labelOf(type, field) + suffix, words]] : [];
    });

  return {
    action: `${VERBS[op]} ${rulesFor(type).noun}`,
    name: nameRecord(records, type, subjectOf(records, change)),
    facts: [
      ...factsOf(set, '', op === 'update' ? 'Cleared' : ''),
      ...factsOf(add, ' (added)'),
      ...factsOf(remove, ' (removed)'),
    ],
  };
}

export function changeAsText(records: RecordSource, change: Change) {
  const { action, facts } = describeChange(records, change);
  return [action, ...facts.map((fact) => fact.join(': '))].join('\n');
}
