import FlatQueue from 'flatqueue';

/** The `count` items with the lowest cost, lowest first. Cheaper than sorting a long list. */
export function findSmallest<Item>(
  items: Iterable<Item>,
  count: number,
  getCost: (item: Item) => number,
): Item[] {
  const queue = new FlatQueue<Item>();
  for (const item of items) queue.push(item, getCost(item));
  return Array.from({ length: count }, () => queue.pop()).filter((item) => item !== undefined);
}
