import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

/** Groups what people typed, whatever its letter case, with the commonest first. */
export function groupByWording<Item>(all: readonly Item[], wordsOf: (item: Item) => string) {
  const groups = Object.values(groupBy(all, (item) => wordsOf(item).toLowerCase()));
  return sortBy(groups, ({ length }) => -length).map((items) => ({
    label: items.slice(0, 1).map(wordsOf).join(),
    items,
  }));
}
