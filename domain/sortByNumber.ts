/** Returns a copy in ascending, stable order. Calls `getNumber` once for each item. */
export function sortByNumber<Item>(
  items: Item[],
  getNumber: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({item, sortKey: getNumber(item)}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({item}) => item);
}
