/** Inserts `item` into the sorted `list`, which keeps only its first `limit` items. */
export function insertBounded<Item>(
  list: Item[],
  item: Item,
  limit: number,
  compare: (first: Item, second: Item) => number,
): void {
  const index = list.findLastIndex((existing) => compare(existing, item) <= 0) + 1;
  if (index >= limit) return;
  list.splice(index, 0, item);
  if (list.length > limit) list.pop();
}

export function compareIds(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
