/**
 * An order that a pan does not change. Clusters depend on the order of their
 * input, and the native map removes and adds a child that changes its index.
 */
export function sortById<Item extends {id: string}>(items: Item[]): Item[] {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}
