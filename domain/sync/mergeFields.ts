import isEqual from 'lodash/isEqual.js';
import type { z } from 'zod';
import { rulesFor, type LooseRecord } from '../records';
import type { Fields, WriteRules } from '../records/RecordRules';
import { parseOrRefuse, Refusal } from '../Refusal';
import type { Stamps } from '../store/RecordSource';
import type { Change } from './change';

export const namesField = (change: Change, field: string) =>
  change.set?.[field] !== undefined ||
  Boolean(change.add?.[field]?.length) ||
  Boolean(change.remove?.[field]?.length);

/** A tie goes to the later arrival. */
export const isLatest = (at: string, stamps: Stamps, key: string) => at >= (stamps[key] ?? '');

/** Sorts a change's fields into those that win and those that a later edit has overtaken. */
export function mergeFields(
  rules: WriteRules<LooseRecord>,
  record: LooseRecord,
  known: Stamps,
  change: Change,
) {
  const won: Fields = {};
  const lost: Fields = {};
  const stamps: Record<string, string> = {};

  const parse = (field: string, value: unknown) =>
    parseOrRefuse(rulesFor(change.type).schema.shape[field] as z.ZodType, value, field);

  const claim = (key: string) => {
    if (!isLatest(change.at, known, key)) return false;
    stamps[key] = change.at;
    return true;
  };

  function mergeList(field: string) {
    const held = record[field] as string[];
    const elements = (value: unknown) => parse(field, value) as string[];
    const whole = change.set?.[field] === undefined ? undefined : elements(change.set[field]);
    const wins = (element: string) => claim(`${field}:${element}`);
    const removed = [
      ...elements(change.remove?.[field]),
      ...(whole ? held.filter((element) => !whole.includes(element)) : []),
    ].filter(wins);
    const kept = held.filter((element) => !removed.includes(element));
    const added = [...(whole ?? []), ...elements(change.add?.[field])]
      .filter(wins)
      .filter((element) => !kept.includes(element));
    // A corrected element takes the old one's place, so a first phone stays first.
    const gap = held.findIndex((element) => removed.includes(element));
    kept.splice(gap < 0 ? kept.length : gap, 0, ...added);
    return elements(kept);
  }

  for (const field of rules.fixed ?? []) {
    const value = change.set?.[field];
    if (value !== undefined && !isEqual(parse(field, value), record[field])) {
      throw new Refusal('invalid', 'This cannot be changed once it is saved', field);
    }
  }

  for (const field of rules.editable) {
    if (!namesField(change, field)) continue;
    if (rules.lists?.includes(field)) {
      won[field] = mergeList(field);
    } else if (change.set?.[field] === undefined) {
      throw new Refusal('invalid', 'Only a list takes additions and removals', field);
    } else {
      const value = parse(field, change.set[field]);
      if (claim(field)) won[field] = value;
      else if (!isEqual(value, record[field])) lost[field] = value;
    }
  }
  return { won, lost, stamps };
}
