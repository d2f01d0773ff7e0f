import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { joinLists } from './joinLists';

/** Groups what people typed, whatever its letter case, with the commonest first. */
export function groupByWording<Item>(all: readonly Item[], wordsOf: (item: Item) => string) {
  // By exact spelling first, so that each is lowered once however many items share it.
  const spellings = Object.entries(groupBy(all, wordsOf));
  const groups = Object.values(groupBy(spellings, ([words]) => words.toLowerCase())).map((alike) =>
    joinLists(alike.map(([, items]) => items)),
  );
  return sortBy(groups, ({ length }) => -length).map((items) => ({
    label: items.slice(0, 1).map(wordsOf).join(),
    items,
  }));
}
