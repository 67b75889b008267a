/** The item with the lowest cost, or null when none costs less than `maxCost`. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
  maxCost = Infinity,
): Item | null {
  let bestItem: Item | null = null;
  let bestCost = maxCost;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < bestCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}
