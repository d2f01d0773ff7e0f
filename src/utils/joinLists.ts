/** As `flat`, which copies item by item and is many times slower on long lists. */
export const joinLists = <Item>(lists: readonly (readonly Item[])[]) =>
  ([] as Item[]).concat(...lists);
