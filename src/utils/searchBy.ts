import { matcherFor } from '@domain/text/search';
import { joinLists } from './joinLists';
import { perStretch } from './perStretch';

/** Makes a search over the `searchText` of each item. An empty query finds them all. */
export function searchBy<Item extends object>(textOf: (item: Item) => string) {
  // Laid out side by side, as finding each text again would cost a keystroke more than reading it.
  const withTexts = perStretch((items: readonly Item[]) => ({ items, texts: items.map(textOf) }));

  const where = (all: readonly Item[], passes: (text: string) => boolean) =>
    joinLists(
      Array.from(withTexts(all), ({ items, texts }) =>
        items.filter((_item, index) => passes(texts[index] ?? '')),
      ),
    );

  const search = (all: readonly Item[], query: string) =>
    query.trim() ? where(all, matcherFor(query)) : all;

  return Object.assign(search, { where, withTexts });
}
