import { matcherFor } from '@domain/text/search';

/** Makes a search over the `searchText` of each item. An empty query finds them all. */
export function searchBy<Item>(textOf: (item: Item) => string) {
  return (items: readonly Item[], query: string) => {
    if (!query.trim()) return items;
    const matches = matcherFor(query);
    return items.filter((item) => matches(textOf(item)));
  };
}
