/** An order that a pan does not change: the native map removes and adds a child that moves. */
export function sortById<Item extends {id: string}>(items: Item[]): Item[] {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}
