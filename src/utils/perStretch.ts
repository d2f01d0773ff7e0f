import once from 'lodash/once.js';
import { perRecord } from './perRecord';

const LONGEST = 500;
// Shorter ones are cut again with their new neighbours, or a growing list would end up in crumbs.
const SHORTEST_KEPT = LONGEST / 2;

interface Stretch<Item, Result> {
  records: readonly Item[];
  result(): Result;
}

/**
 * Works through a long list a stretch at a time, yielding each stretch's result. In the list's next
 * version, only the stretches around a change are worked out again.
 */
export function perStretch<Item extends object, Result>(
  derive: (records: readonly Item[]) => Result,
) {
  let keptByFirstRecord: WeakMap<Item, Stretch<Item, Result>> | undefined;

  function keptAt(list: readonly Item[], start: number) {
    const kept = keptByFirstRecord?.get(list[start] as Item);
    return kept?.records.every((record, offset) => record === list[start + offset])
      ? kept
      : undefined;
  }

  function newAt(list: readonly Item[], start: number) {
    const limit = Math.min(list.length, start + LONGEST);
    let end = start + 1;
    while (end < limit && !keptAt(list, end)) end++;
    return stretchOf(list.slice(start, end));
  }

  const stretchOf = (records: readonly Item[]) => ({
    records,
    result: once(() => derive(records)),
  });

  const cut = perRecord((list: readonly Item[]) => {
    const stretches = [];
    const kept = new WeakMap<Item, Stretch<Item, Result>>();
    for (let start = 0; start < list.length;) {
      const stretch = keptAt(list, start) ?? newAt(list, start);
      stretches.push(stretch);
      if (stretch.records.length >= SHORTEST_KEPT) kept.set(list[start] as Item, stretch);
      start += stretch.records.length;
    }
    keptByFirstRecord = kept;
    return stretches;
  });

  return function* (list: readonly Item[]) {
    for (const stretch of cut(list)) yield stretch.result();
  };
}
