import { setImmediate } from 'node:timers/promises';

export function chunksOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** School-wide work in slices, letting other requests in between. Not for use inside a write. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  size: number,
  work: (slice: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (const slice of chunksOf(items, size)) {
    results.push(await work(slice));
    await setImmediate();
  }
  return results.flat();
}

export function groupBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
